import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement } from "react";
import { FindEditorSheet } from "@/components/game/items/FindEditorSheet";
import { ItemFilterFields } from "@/components/game/items/ItemFilterFields";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { FilterButton } from "@/components/ui/FilterButton";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { IconButton } from "@/components/ui/IconButton";
import { createOptions, type Option } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { SectionedList } from "@/components/ui/SectionedList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stack";
import { Toolbar } from "@/components/ui/Toolbar";
import { QUALITY_LABELS } from "@/data/labels";
import { ITEM_KINDS, type Item, type ItemKind } from "@/data/types/catalogue";
import { formatCount } from "@/engine/common/formatNumbers";
import { filterGrailSections, type GrailStatus } from "@/engine/grail/grailSections";
import { NO_ITEM_FILTERS, validateItemFilters } from "@/engine/items/filterItems";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFindToggle } from "@/hooks/useFindToggle";
import { useSearchText } from "@/hooks/useSearchText";
import { useGrailStore } from "@/hooks/useStores";
import { useValidatedInputs } from "@/hooks/useValidatedInputs";
import { GrailEmptyState } from "./GrailEmptyState";
import { GrailRow } from "./GrailRow";
import { GrailSectionHeader } from "./GrailSectionHeader";
import { GrailSummaryPanel } from "./GrailSummaryPanel";

const STATUS_OPTIONS: Option<GrailStatus>[] = [
	{ value: "all", label: "All" },
	{ value: "found", label: "Found" },
	{ value: "missing", label: "Missing" },
];
const KIND_OPTIONS = createOptions<ItemKind>(ITEM_KINDS, QUALITY_LABELS);
const NO_ENTRIES = {};

export function GrailScreen(): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const search = useSearchText();
	const filterForm = useValidatedInputs(NO_ITEM_FILTERS, validateItemFilters);
	const filterSheet = useDisclosure();
	const [status, setStatus] = useState<GrailStatus>("all");
	const [kind, setKind] = useState<ItemKind | null>(null);
	const [editedItem, setEditedItem] = useState<Item | null>(null);
	const toggleFind = useFindToggle(status === "missing");
	// The rows under "all" do not depend on the entries, so a tick there does not render this screen.
	const entries = useGrailStore((state) => (status === "all" ? NO_ENTRIES : state.entries));

	const query = { status, kind, searchText: search.debouncedText, filters: filterForm.validInputs };
	const sections = filterGrailSections(dataset, entries, query).map(
		({ section, matchingItems }) => ({
			key: section.title,
			header: <GrailSectionHeader section={section} />,
			rows: matchingItems,
		}),
	);

	function clearFilters(): void {
		search.setText("");
		setKind(null);
		filterForm.updateInputs(NO_ITEM_FILTERS);
	}

	function showAllItems(): void {
		clearFilters();
		setStatus("all");
	}

	return (
		<>
			<HeaderAction>
				<IconButton
					icon={ChartLine}
					label="Progress"
					onPress={() => navigation.push("GrailProgress")}
				/>
			</HeaderAction>
			<Toolbar>
				<SearchBar placeholder="Find an item" search={search}>
					<FilterButton filters={{ ...query.filters, kind }} onPress={filterSheet.onOpen} />
				</SearchBar>
			</Toolbar>
			<SectionedList
				layout="cards"
				sections={sections}
				getRowKey={(item) => item.id}
				renderRow={(item) => <GrailRow item={item} onToggle={toggleFind} onEdit={setEditedItem} />}
				scrollResetKey={query}
				header={
					<Column gap="sm">
						{/* While searching, the panel would push the results behind the keyboard. */}
						{query.searchText === "" && <GrailSummaryPanel />}
						<SegmentedControl
							label="Show"
							options={STATUS_OPTIONS}
							value={status}
							onChange={setStatus}
						/>
					</Column>
				}
				emptyState={<GrailEmptyState status={status} onShowAll={showAllItems} />}
			/>
			<FilterSheet
				control={filterSheet}
				resultText={formatCount(sections.flatMap(({ rows }) => rows).length, "item")}
				onClear={clearFilters}
			>
				<ChipSelect label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
				<ItemFilterFields form={filterForm} />
			</FilterSheet>
			{editedItem && <FindEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
		</>
	);
}
