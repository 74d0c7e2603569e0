import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { NoMatchingSources } from "@/components/game/drops/NoMatchingSources";
import { RankingList } from "@/components/game/drops/RankingList";
import { SourceFilterFields } from "@/components/game/drops/SourceFilterFields";
import { StoredDropSettingsRow } from "@/components/game/drops/StoredDropSettingsRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Note } from "@/components/ui/Note";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Column } from "@/components/ui/Stack";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { SCREEN_MARGIN } from "@/constants/tokens";
import type { SourceDescription } from "@/engine/drops/rankings/describeRankedSources";
import { DEFAULT_SOURCE_FILTERS, filterRanking } from "@/engine/drops/rankings/filterRanking";
import { planFarming } from "@/engine/drops/rankings/planFarming";
import { listGrailItems, listMissingItemIds } from "@/engine/grail/grailProgress";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useDropSettings } from "@/hooks/useDropSettings";
import { useIncrementalTask } from "@/hooks/useIncrementalTask";
import { useGrailStore } from "@/hooks/useStores";
import { BestSourcePanel } from "./BestSourcePanel";
import { UnavailableItemsRow } from "./UnavailableItemsRow";

export function FarmPlannerScreen({ navigation }: ScreenProps<"FarmPlanner">): ReactElement {
	const dataset = useDataset();
	const settings = useDropSettings();
	const missingItemIds = useGrailStore(
		useShallow(({ entries }) => listMissingItemIds(dataset, entries)),
	);
	const [filters, setFilters] = useState(DEFAULT_SOURCE_FILTERS);
	const {
		result,
		latestResult: plan,
		progress,
	} = useIncrementalTask(
		useCallback(
			() => planFarming(dataset, missingItemIds, settings),
			[dataset, missingItemIds, settings],
		),
	);

	function openMissingLoot({ inputs }: SourceDescription): void {
		navigation.push("DropCalculator", { inputs, view: "lootTable", isMissingOnly: true });
	}

	if (missingItemIds.length === 0) {
		return (
			<ScrollScreen>
				<EmptyState
					icon="chalice"
					color="success"
					title="Nothing left to farm"
					message="You have found every unique and set item. The grail is yours."
					action={{ label: "See your progress", onPress: () => navigation.push("GrailProgress") }}
				/>
			</ScrollScreen>
		);
	}

	const progressCard = (
		<TaskProgress label="Comparing every monster with your grail…" progress={progress} />
	);
	if (plan === null) {
		return <ScrollScreen>{progressCard}</ScrollScreen>;
	}

	const rows = filterRanking(plan.ranking, filters);
	const isGrailEmpty = missingItemIds.length === listGrailItems(dataset).length;

	return (
		<>
			<RankingList
				rows={rows}
				onSelect={openMissingLoot}
				header={
					<Column gap="md">
						{rows[0] && (
							<BestSourcePanel
								row={rows[0]}
								missingItemIds={missingItemIds}
								onSelect={openMissingLoot}
							/>
						)}
						<RowGroup>
							<StoredDropSettingsRow />
							{plan.unavailableItems.length > 0 && (
								<UnavailableItemsRow unavailableItems={plan.unavailableItems} />
							)}
						</RowGroup>
						{isGrailEmpty && (
							<Note text="Your grail is empty, so every item counts. Tick off your finds in the Grail tab to make this plan your own." />
						)}
						<Note text="Chances are per kill, not per hour: a quicker run can beat a better chance." />
						<SourceFilterFields ranking={plan.ranking} filters={filters} onChange={setFilters} />
					</Column>
				}
				emptyState={
					plan.ranking.length > 0 ? <NoMatchingSources onChangeFilters={setFilters} /> : undefined
				}
			/>
			{result === null && <Column style={styles.progress}>{progressCard}</Column>}
		</>
	);
}

const styles = StyleSheet.create({
	progress: {
		position: "absolute",
		left: SCREEN_MARGIN,
		right: SCREEN_MARGIN,
		bottom: SCREEN_MARGIN,
	},
});
