import { useState, type ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionedList, type SectionedListProps } from "@/components/ui/SectionedList";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import type { SourceDescription } from "@/engine/drops/rankings/describeRankedSources";
import type { RankedSources } from "@/engine/drops/rankings/rankDropSources";
import { useDisclosure } from "@/hooks/useDisclosure";
import { MonsterTile } from "./MonsterTile";
import { RankedSourceRow } from "./RankedSourceRow";

interface RankingListProps extends Pick<
	SectionedListProps<RankedSources>,
	"header" | "emptyState"
> {
	rows: RankedSources[];
	onSelect: (source: SourceDescription) => void;
}

export function RankingList({ rows, onSelect, ...listProps }: RankingListProps): ReactElement {
	const equalSourcesSheet = useDisclosure();
	const [equalSources, setEqualSources] = useState<SourceDescription[]>([]);

	function showEqualSources(sources: SourceDescription[]): void {
		setEqualSources(sources);
		equalSourcesSheet.onOpen();
	}

	function selectEqualSource(source: SourceDescription): void {
		equalSourcesSheet.onClose();
		onSelect(source);
	}

	return (
		<>
			<SectionedList
				{...listProps}
				layout="grouped"
				sections={[{ key: "ranking", rows }]}
				getRowKey={(_row, index) => String(index)}
				renderRow={(row, index) => (
					<RankedSourceRow
						row={row}
						rank={index + 1}
						bestChance={rows[0]?.chance ?? row.chance}
						onSelect={onSelect}
						onShowEqualSources={showEqualSources}
					/>
				)}
			/>
			<Sheet control={equalSourcesSheet} title="Same chance">
				<SheetBody>
					<RowGroup>
						{equalSources.map((source, index) => (
							<ListRow
								key={index}
								leading={<MonsterTile monsterId={source.inputs.monsterId} />}
								title={source.title}
								subtitle={source.subtitle}
								onPress={() => selectEqualSource(source)}
							/>
						))}
					</RowGroup>
				</SheetBody>
			</Sheet>
		</>
	);
}
