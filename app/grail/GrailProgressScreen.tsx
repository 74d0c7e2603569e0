import upperFirst from "lodash/upperFirst";
import type { ReactElement } from "react";
import { ItemTile } from "@/components/game/items/ItemTile";
import { ProgressMeter } from "@/components/game/items/ProgressMeter";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ExpandableRowGroup } from "@/components/ui/ExpandableRowGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { QUALITY_LABELS, TIER_LABELS } from "@/data/labels";
import { ITEM_KINDS, TIERS } from "@/data/types/catalogue";
import { formatRelativeDate } from "@/engine/common/calendarDates";
import { getFindHistory } from "@/engine/grail/findHistory";
import { listGrailItems } from "@/engine/grail/grailProgress";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useGrailStore } from "@/hooks/useStores";
import { useToday } from "@/hooks/useToday";
import { FindHistoryPanel } from "./FindHistoryPanel";

export function GrailProgressScreen({ navigation }: ScreenProps<"GrailProgress">): ReactElement {
	const items = listGrailItems(useDataset());
	const entries = useGrailStore((state) => state.entries);
	const today = useToday();
	const history = getFindHistory(items, entries, today);

	if (history.foundCount === 0) {
		return (
			<ScrollScreen>
				<EmptyState
					icon="chalice"
					title="No finds yet"
					message="Your first find starts the chart."
					action={{ label: "See where to farm", onPress: () => navigation.push("FarmPlanner") }}
				/>
			</ScrollScreen>
		);
	}

	return (
		<ScrollScreen>
			<FindHistoryPanel history={history} />
			{ITEM_KINDS.map((kind) => (
				<Section key={kind} title={`${QUALITY_LABELS[kind]} items by tier`}>
					<Card>
						{TIERS.map((tier) => (
							<ProgressMeter
								key={tier}
								label={TIER_LABELS[tier]}
								color={kind === "set" ? "set" : "accent"}
								items={items.filter((item) => item.kind === kind && item.tier === tier)}
							/>
						))}
					</Card>
				</Section>
			))}
			{history.datedFinds.length > 0 && (
				<Section title="Recent finds">
					<ExpandableRowGroup
						rows={history.datedFinds}
						renderRow={({ item, foundAt }) => (
							<ListRow
								key={item.id}
								leading={<ItemTile item={item} size="sm" />}
								title={item.name}
								titleColor={item.kind}
								value={upperFirst(formatRelativeDate(foundAt, today))}
								trailing={null}
								onPress={() => navigation.push("ItemDetail", { itemId: item.id })}
							/>
						)}
					/>
				</Section>
			)}
		</ScrollScreen>
	);
}
