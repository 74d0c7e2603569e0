import { useState, type ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterButton } from "@/components/ui/FilterButton";
import { FilterSheet } from "@/components/ui/FilterSheet";
import type { Option } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { SectionedList } from "@/components/ui/SectionedList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Toolbar } from "@/components/ui/Toolbar";
import {
	filterAreas,
	groupAreas,
	NO_AREA_FILTERS,
	type AreaSort,
} from "@/engine/areas/filterAreas";
import { formatCount } from "@/engine/common/formatNumbers";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useSearchText } from "@/hooks/useSearchText";
import { AreaFilterFields } from "./AreaFilterFields";
import { AreaListHeader } from "./AreaListHeader";
import { AreaRow } from "./AreaRow";
import { AreaSectionHeader } from "./AreaSectionHeader";

const SORT_OPTIONS: Option<AreaSort>[] = [
	{ value: "act", label: "By act" },
	{ value: "hellLevel", label: "By Hell level" },
];

export function AreaListScreen(): ReactElement {
	const dataset = useDataset();
	const search = useSearchText();
	const filterSheet = useDisclosure();
	const [filters, setFilters] = useState(NO_AREA_FILTERS);
	const [sort, setSort] = useState<AreaSort>("act");

	const areas = filterAreas(dataset, search.debouncedText, filters);
	const sections = groupAreas(areas, sort).map((section) => ({
		key: section.title,
		header: <AreaSectionHeader title={section.title} />,
		rows: section.areas,
	}));

	function clearFilters(): void {
		search.setText("");
		setFilters(NO_AREA_FILTERS);
	}

	return (
		<>
			<Toolbar>
				<SearchBar placeholder="Area or monster" search={search}>
					<FilterButton filters={filters} onPress={filterSheet.onOpen} />
				</SearchBar>
				<SegmentedControl label="Sort" options={SORT_OPTIONS} value={sort} onChange={setSort} />
			</Toolbar>
			<SectionedList
				layout="grouped"
				sections={sections}
				getRowKey={(area) => area.id}
				renderRow={(area) => <AreaRow area={area} showsAct={sort !== "act"} />}
				scrollResetKey={[search.debouncedText, filters, sort]}
				header={
					areas.length > 0 ? <AreaListHeader filters={filters} onChange={setFilters} /> : undefined
				}
				emptyState={
					<EmptyState
						icon="map"
						title="No areas match"
						message="Try another name, a monster such as “Pindleskin”, or fewer filters."
						action={{ label: "Clear filters", onPress: clearFilters }}
					/>
				}
			/>
			<FilterSheet
				control={filterSheet}
				resultText={formatCount(areas.length, "area")}
				onClear={clearFilters}
			>
				<AreaFilterFields filters={filters} onChange={setFilters} />
			</FilterSheet>
		</>
	);
}
