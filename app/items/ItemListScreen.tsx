import partition from "lodash/partition";
import { useState, type ReactElement } from "react";
import { BaseItemRow } from "@/components/game/items/BaseItemRow";
import { ItemFilterFields } from "@/components/game/items/ItemFilterFields";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterButton } from "@/components/ui/FilterButton";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { createOptions, type Option } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { createCountedSection, SectionedList } from "@/components/ui/SectionedList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SortAction } from "@/components/ui/SortAction";
import { Toolbar } from "@/components/ui/Toolbar";
import { QUALITY_LABELS } from "@/data/labels";
import { ITEM_KINDS, type BaseItem, type Item, type ItemKind } from "@/data/types/catalogue";
import { formatCount } from "@/engine/common/formatNumbers";
import {
	filterItems,
	NO_ITEM_FILTERS,
	filterBaseItems,
	sortItems,
	validateItemFilters,
	type ItemSort,
} from "@/engine/items/filterItems";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useSearchText } from "@/hooks/useSearchText";
import { useValidatedInputs } from "@/hooks/useValidatedInputs";
import { ItemRow } from "./ItemRow";

const KIND_OPTIONS = createOptions<ItemKind>(ITEM_KINDS, QUALITY_LABELS);
const SORT_OPTIONS: Option<ItemSort>[] = [
	{ value: "name", label: "Name", description: "Best matches first while you search" },
	{ value: "levelAscending", label: "Lowest level first" },
	{ value: "levelDescending", label: "Highest level first" },
];

export function ItemListScreen(): ReactElement {
	const dataset = useDataset();
	const search = useSearchText();
	const filterForm = useValidatedInputs(NO_ITEM_FILTERS, validateItemFilters);
	const filterSheet = useDisclosure();
	const [kind, setKind] = useState<ItemKind>("unique");
	const [sort, setSort] = useState<ItemSort>("name");

	const searchText = search.debouncedText;
	const filters = filterForm.validInputs;
	const [items, otherKindItems] = partition(
		sortItems(filterItems(dataset, searchText, filters), sort),
		(item) => item.kind === kind,
	);
	const sections = [createCountedSection<Item | BaseItem>(`${QUALITY_LABELS[kind]} items`, items)];
	if (searchText !== "") {
		sections.push(
			createCountedSection("Base items", filterBaseItems(dataset, searchText, filters)),
			createCountedSection(kind === "unique" ? "Also in sets" : "Also in uniques", otherKindItems),
		);
	}

	function clearFilters(): void {
		search.setText("");
		filterForm.updateInputs(NO_ITEM_FILTERS);
	}

	return (
		<>
			<SortAction options={SORT_OPTIONS} value={sort} onChange={setSort} />
			<Toolbar>
				<SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
				<SearchBar placeholder="Name, base or bonus" search={search}>
					<FilterButton filters={filters} onPress={filterSheet.onOpen} />
				</SearchBar>
			</Toolbar>
			<SectionedList
				layout="cards"
				sections={sections}
				getRowKey={(row) => ("id" in row ? row.id : row.code)}
				renderRow={(row) => (
					<Card isFlush>
						{"id" in row ? <ItemRow item={row} /> : <BaseItemRow baseItem={row} tileSize="md" />}
					</Card>
				)}
				scrollResetKey={[kind, searchText, filters, sort]}
				emptyState={
					<EmptyState
						icon="anyItem"
						title="No items match"
						message="Try another name, a base such as “shako”, or a wider level range."
						action={{ label: "Clear filters", onPress: clearFilters }}
					/>
				}
			/>
			<FilterSheet
				control={filterSheet}
				resultText={formatCount(items.length, "item")}
				onClear={clearFilters}
			>
				<ItemFilterFields form={filterForm} />
			</FilterSheet>
		</>
	);
}
