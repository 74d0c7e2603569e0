import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useSearchText } from "@/hooks/useSearchText";
import { EmptyState } from "./EmptyState";
import { OptionRow, type OptionRowContent } from "./OptionRow";
import { SearchBar } from "./SearchBar";
import { SectionedList, type ListSection } from "./SectionedList";
import { Sheet, type SheetControl } from "./Sheet";
import { Toolbar } from "./Toolbar";

interface PickerSheetProps<Row> {
	control: SheetControl;
	title: string;
	searchPlaceholder: string;
	/** Called only while the sheet is open. */
	getSections: (searchText: string) => ListSection<Row>[];
	getRowKey: (row: Row) => string;
	getRowContent: (row: Row) => OptionRowContent;
	selectedKey: string | null;
	onSelect: (row: Row) => void;
}

function PickerList<Row>({
	control,
	searchPlaceholder,
	getSections,
	getRowKey,
	getRowContent,
	selectedKey,
	onSelect,
}: PickerSheetProps<Row>): ReactElement {
	const search = useSearchText();

	function selectRow(row: Row): void {
		control.onClose();
		onSelect(row);
	}

	return (
		<>
			<Toolbar>
				<SearchBar placeholder={searchPlaceholder} search={search} />
			</Toolbar>
			<SectionedList
				layout="grouped"
				sections={getSections(search.debouncedText)}
				getRowKey={getRowKey}
				renderRow={(row) => (
					<OptionRow
						{...getRowContent(row)}
						isSelected={getRowKey(row) === selectedKey}
						onPress={() => selectRow(row)}
					/>
				)}
				scrollResetKey={search.debouncedText}
				emptyState={
					<EmptyState
						icon={SearchX}
						title="Nothing matches"
						message="Check the spelling, or type less of the name."
					/>
				}
			/>
		</>
	);
}

/** Chooses one row from a long, searchable list. */
export function PickerSheet<Row>(props: PickerSheetProps<Row>): ReactElement {
	return (
		<Sheet control={props.control} title={props.title} isTall>
			<PickerList {...props} />
		</Sheet>
	);
}
