import { useCallback, type ReactElement } from "react";
import { MonsterTile } from "@/components/game/drops/MonsterTile";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { PanelHeadline } from "@/components/ui/PanelHeadline";
import { Column, Row } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { TrailingFigure } from "@/components/ui/TrailingFigure";
import { formatCount } from "@/engine/common/formatNumbers";
import { formatOdds } from "@/engine/drops/formatChance";
import {
	describeRankedSources,
	type SourceDescription,
} from "@/engine/drops/rankings/describeRankedSources";
import type { RankedSources } from "@/engine/drops/rankings/rankDropSources";
import { rankGroupLoot } from "@/engine/drops/rankings/rankLoot";
import { useDataset } from "@/hooks/useDataset";
import { useDropSettings } from "@/hooks/useDropSettings";
import { useIncrementalTask } from "@/hooks/useIncrementalTask";

interface BestSourcePanelProps {
	row: RankedSources;
	missingItemIds: string[];
	onSelect: (source: SourceDescription) => void;
}

export function BestSourcePanel({
	row,
	missingItemIds,
	onSelect,
}: BestSourcePanelProps): ReactElement {
	const dataset = useDataset();
	const settings = useDropSettings();
	const [source] = describeRankedSources(dataset, row);
	const { inputs, title, subtitle } = source;
	const { result: loot } = useIncrementalTask(
		useCallback(
			() => rankGroupLoot(dataset, row.groups[0], missingItemIds, settings),
			[dataset, row, missingItemIds, settings],
		),
	);

	return (
		<Touchable onPress={() => onSelect(source)}>
			<Panel>
				<Row gap="md">
					<MonsterTile monsterId={inputs.monsterId} size="lg" />
					<Column isFlexible>
						<AppText variant="caption">
							Best for your {formatCount(missingItemIds.length, "missing item")}
						</AppText>
						<AppText role="heading" variant="headline" color="unique">
							{title}
						</AppText>
						<AppText variant="caption" color="body">
							{subtitle}
						</AppText>
					</Column>
				</Row>
				<Divider />
				<PanelHeadline value={formatOdds(row.chance)} caption="kills gives a new item">
					{loot && (
						<TrailingFigure value={formatCount(loot.length, "item")} caption="it can drop" />
					)}
				</PanelHeadline>
			</Panel>
		</Touchable>
	);
}
