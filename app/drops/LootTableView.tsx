import xor from "lodash/xor";
import { useCallback, useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { EmptyState } from "@/components/ui/EmptyState";
import type { Option } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { createCountedSection, SectionedList } from "@/components/ui/SectionedList";
import { Column } from "@/components/ui/Stack";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { Toolbar } from "@/components/ui/Toolbar";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { listDropItems, type DropItemKind } from "@/engine/drops/dropItems";
import { filterLoot } from "@/engine/drops/rankings/filterLoot";
import { rankLoot } from "@/engine/drops/rankings/rankLoot";
import { useDataset } from "@/hooks/useDataset";
import { useIncrementalTask } from "@/hooks/useIncrementalTask";
import { useSearchText } from "@/hooks/useSearchText";
import { useGrailStore } from "@/hooks/useStores";
import { LootRow } from "./LootRow";
import { LootSourceCard } from "./LootSourceCard";
import type { DropFormProps } from "./useDropForm";

const KIND_OPTIONS: Option<DropItemKind>[] = [
	{ value: "unique", label: "Uniques" },
	{ value: "set", label: "Sets" },
	{ value: "rune", label: "Runes" },
	{ value: "base", label: "Bases" },
	{ value: "misc", label: "Other" },
];
const DEFAULT_KINDS: DropItemKind[] = ["unique", "set", "rune"];

interface LootTableViewProps extends DropFormProps {
	isInitiallyMissingOnly: boolean;
}

export function LootTableView({ form, isInitiallyMissingOnly }: LootTableViewProps): ReactElement {
	const dataset = useDataset();
	const entries = useGrailStore((state) => state.entries);
	const search = useSearchText();
	const [kinds, setKinds] = useState(DEFAULT_KINDS);
	const [isMissingOnly, setIsMissingOnly] = useState(isInitiallyMissingOnly);
	const { validInputs } = form;

	const { result: loot, progress } = useIncrementalTask(
		useCallback(() => {
			const itemIds = listDropItems(dataset).map(({ id }) => id);
			return rankLoot(dataset, validInputs, itemIds, getDropSettings(validInputs));
		}, [dataset, validInputs]),
	);
	const filters = { searchText: search.debouncedText, kinds, isMissingOnly };

	function clearFilters(): void {
		search.setText("");
		setKinds(KIND_OPTIONS.map(({ value }) => value));
		setIsMissingOnly(false);
	}

	return (
		<>
			<Toolbar>
				<SearchBar placeholder="Find an item" search={search} />
			</Toolbar>
			<SectionedList
				layout="grouped"
				sections={[
					createCountedSection(
						isMissingOnly ? "Missing items it drops" : "Possible drops",
						filterLoot(dataset, loot ?? [], entries, filters),
					),
				]}
				getRowKey={({ itemId }) => itemId}
				renderRow={(row) => <LootRow loot={row} />}
				scrollResetKey={filters}
				header={
					<Column gap="sm">
						<LootSourceCard form={form} isCollapsed={search.debouncedText !== ""} />
						<ChipScroller>
							<Chip
								label="Missing only"
								isSelected={isMissingOnly}
								onPress={() => setIsMissingOnly(!isMissingOnly)}
							/>
							{KIND_OPTIONS.map(({ value, label }) => (
								<Chip
									key={value}
									label={label}
									isSelected={kinds.includes(value)}
									onPress={() => setKinds(xor(kinds, [value]))}
								/>
							))}
						</ChipScroller>
					</Column>
				}
				emptyState={
					loot === null ? (
						<TaskProgress label="Working out every drop…" progress={progress} />
					) : (
						<EmptyState
							icon="anyItem"
							title="No drops match"
							message="This monster drops nothing that fits your search and filters."
							action={{ label: "Show everything", onPress: clearFilters }}
						/>
					)
				}
			/>
		</>
	);
}
