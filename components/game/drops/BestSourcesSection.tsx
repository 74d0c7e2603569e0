import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Note";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { describeRankedSources } from "@/engine/drops/rankings/describeRankedSources";
import { getTopSources } from "@/engine/drops/rankings/findItemSources";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useDropSettings } from "@/hooks/useDropSettings";
import { RANKING_PROGRESS_LABEL, useItemSources } from "@/hooks/useItemSources";
import { ChanceFigures } from "./ChanceFigures";
import { MonsterTile } from "./MonsterTile";
import { StoredDropSettingsRow } from "./StoredDropSettingsRow";

const SOURCE_COUNT = 3;

interface BestSourcesSectionProps {
	itemId: string;
}

function TopSources({ itemId }: BestSourcesSectionProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const { result, progress } = useItemSources(itemId, useDropSettings());

	if (result === null) {
		return <TaskProgress label={RANKING_PROGRESS_LABEL} progress={progress} />;
	}
	if (result.unavailableReason !== undefined) {
		return (
			<Card>
				<Note text={result.unavailableReason} />
			</Card>
		);
	}
	return (
		<RowGroup>
			{getTopSources(result.ranking, SOURCE_COUNT).map((row, index) => {
				const [{ inputs, title, subtitle }] = describeRankedSources(dataset, row);
				return (
					<ListRow
						key={index}
						leading={<MonsterTile monsterId={inputs.monsterId} />}
						title={title}
						subtitle={subtitle}
						value={<ChanceFigures chance={row.chance} />}
						trailing={null}
						onPress={() => navigation.push("DropCalculator", { inputs: { ...inputs, itemId } })}
					/>
				);
			})}
			<ListRow
				title="All sources"
				titleColor="accentText"
				onPress={() =>
					navigation.push("DropCalculator", { inputs: { itemId }, view: "bestSources" })
				}
			/>
		</RowGroup>
	);
}

export function BestSourcesSection({ itemId }: BestSourcesSectionProps): ReactElement {
	return (
		<Section title="Best sources" detail="Per kill">
			<TopSources itemId={itemId} />
			<RowGroup>
				<StoredDropSettingsRow />
			</RowGroup>
		</Section>
	);
}
