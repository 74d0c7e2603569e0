import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_EXPANSION = 30;

interface ExpandableRowGroupProps<Row> {
	rows: Row[];
	/** The element needs a `key`. */
	renderRow: (row: Row) => ReactElement;
}

/** A `RowGroup` for a long list inside a scrolling screen. It mounts more rows on request. */
export function ExpandableRowGroup<Row>({
	rows,
	renderRow,
}: ExpandableRowGroupProps<Row>): ReactElement {
	const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
	const hiddenCount = rows.length - visibleCount;
	return (
		<RowGroup>
			{rows.slice(0, visibleCount).map(renderRow)}
			{hiddenCount > 0 && (
				<ListRow
					title={`Show ${Math.min(hiddenCount, ROWS_PER_EXPANSION)} more`}
					titleColor="accentText"
					trailing={<Icon source={ChevronDown} color="accentText" />}
					onPress={() => setVisibleCount(visibleCount + ROWS_PER_EXPANSION)}
				/>
			)}
		</RowGroup>
	);
}
