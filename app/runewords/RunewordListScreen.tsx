import { useState, type ReactElement } from "react";
import { RunewordList } from "@/components/game/runes/RunewordList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterButton } from "@/components/ui/FilterButton";
import { FilterSheet } from "@/components/ui/FilterSheet";
import type { Option } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { SortAction } from "@/components/ui/SortAction";
import { Toolbar } from "@/components/ui/Toolbar";
import { formatCount } from "@/engine/common/formatNumbers";
import {
	filterRunewords,
	NO_RUNEWORD_FILTERS,
	validateRunewordFilters,
	type RunewordFilters,
	type RunewordSort,
} from "@/engine/runewords/filterRunewords";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useSearchText } from "@/hooks/useSearchText";
import { useFavouritesStore, useSettingsStore, useStashStore } from "@/hooks/useStores";
import { useValidatedInputs } from "@/hooks/useValidatedInputs";
import { GameChoiceCard } from "./GameChoiceCard";
import { RunewordFilterChips } from "./RunewordFilterChips";
import { RunewordFilterFields } from "./RunewordFilterFields";

const SORT_OPTIONS: Option<RunewordSort>[] = [
	{ value: "level", label: "Required level", description: "Best matches first while you search" },
	{ value: "name", label: "Name" },
];

const NO_RUNES = {};

function getEmptyHint(
	{ isFavouritesOnly, isMakeableOnly }: RunewordFilters,
	searchText: string,
): string {
	if (isFavouritesOnly) {
		return "Tap the star on a runeword to make it a favourite.";
	}
	if (isMakeableOnly) {
		return "Enter your runes under Calculators, in the rune stash.";
	}
	return searchText === ""
		? "Try fewer sockets or a higher level."
		: "Try a name, a rune, a base or a bonus such as “fcr”.";
}

export function RunewordListScreen(): ReactElement {
	const dataset = useDataset();
	const favouriteIds = useFavouritesStore((state) => state.runewordIds);
	const hasChosenGame = useSettingsStore((settings) => settings.ruleset !== null);
	const search = useSearchText();
	const filterForm = useValidatedInputs(NO_RUNEWORD_FILTERS, validateRunewordFilters);
	const filterSheet = useDisclosure();
	const [sort, setSort] = useState<RunewordSort>("level");

	const filters = filterForm.validInputs;
	// Only this filter reads the stash, so a held stepper in another tab does not filter the list.
	const runeCounts = useStashStore(({ counts }) => (filters.isMakeableOnly ? counts : NO_RUNES));
	const query = { searchText: search.debouncedText, filters, sort };
	const runewords = filterRunewords(dataset, { ...query, runeCounts, favouriteIds });

	function clearFilters(): void {
		search.setText("");
		filterForm.updateInputs(NO_RUNEWORD_FILTERS);
	}

	return (
		<>
			<SortAction options={SORT_OPTIONS} value={sort} onChange={setSort} />
			<Toolbar>
				<SearchBar placeholder="Name, rune or bonus" search={search}>
					<FilterButton filters={filters} onPress={filterSheet.onOpen} />
				</SearchBar>
				<RunewordFilterChips filters={filters} onChange={filterForm.updateInputs} />
			</Toolbar>
			<RunewordList
				runewords={runewords}
				scrollResetKey={query}
				header={hasChosenGame ? undefined : <GameChoiceCard />}
				emptyState={
					<EmptyState
						icon="rune"
						title="No runewords match these filters"
						message={getEmptyHint(filters, search.debouncedText)}
						action={{ label: "Clear filters", onPress: clearFilters }}
					/>
				}
			/>
			<FilterSheet
				control={filterSheet}
				resultText={formatCount(runewords.length, "runeword")}
				onClear={clearFilters}
			>
				<RunewordFilterFields form={filterForm} />
			</FilterSheet>
		</>
	);
}
