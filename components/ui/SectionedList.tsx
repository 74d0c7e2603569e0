import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Divider } from "./Divider";
import { SectionHeader } from "./SectionHeader";

export interface ListSection<Row> {
	key: string;
	header?: ReactElement;
	rows: Row[];
}

/** Creates a section whose header shows `title` and the number of rows. */
export function createCountedSection<Row>(title: string, rows: Row[]): ListSection<Row> {
	return { key: title, header: <SectionHeader title={title} detail={rows.length} />, rows };
}

export interface SectionedListProps<Row> {
	/** A section without rows is not shown. */
	sections: ListSection<Row>[];
	/** "cards" spaces rows that draw their own card. "grouped" draws one card around each section. */
	layout: "cards" | "grouped";
	/** Rows are recycled, so a row component must not keep state. */
	renderRow: (row: Row, index: number) => ReactElement;
	getRowKey: (row: Row, index: number) => string;
	/** The list returns to its top when this changes. Pass the search text, filters and sort. */
	scrollResetKey?: unknown;
	header?: ReactElement;
	footer?: ReactElement;
	emptyState?: ReactElement;
}

type ListEntry<Row> =
	| { type: "header"; key: string; element: ReactElement }
	| { type: "row"; key: string; row: Row; index: number; isLast: boolean };

function flattenSection<Row>(
	{ key, header, rows }: ListSection<Row>,
	getRowKey: (row: Row, index: number) => string,
): ListEntry<Row>[] {
	const rowEntries = rows.map((row, index): ListEntry<Row> => ({
		type: "row",
		key: `${key}/${getRowKey(row, index)}`,
		row,
		index,
		isLast: index === rows.length - 1,
	}));
	return header && rows.length > 0
		? [{ type: "header", key, element: header }, ...rowEntries]
		: rowEntries;
}

/** A virtualized list that fills a screen or a sheet. */
export function SectionedList<Row>({
	sections,
	layout,
	renderRow,
	getRowKey,
	scrollResetKey,
	header,
	footer,
	emptyState,
}: SectionedListProps<Row>): ReactElement {
	const colors = useColors();
	const listRef = useRef<FlashListRef<ListEntry<Row>>>(null);
	const serializedResetKey = JSON.stringify(scrollResetKey);

	useScrollToTop(listRef);
	useEffect(
		() => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
		[serializedResetKey],
	);

	function renderEntry(entry: ListEntry<Row>): ReactElement {
		if (entry.type === "header") {
			return entry.element;
		}
		if (layout === "cards") {
			return <View style={styles.card}>{renderRow(entry.row, entry.index)}</View>;
		}
		return (
			<View
				style={[
					{ backgroundColor: colors.card },
					entry.index === 0 && styles.firstGroupedRow,
					entry.isLast && styles.lastGroupedRow,
				]}
			>
				{entry.index > 0 && <Divider isInset />}
				{renderRow(entry.row, entry.index)}
			</View>
		);
	}

	return (
		<FlashList
			ref={listRef}
			data={sections.flatMap((section) => flattenSection(section, getRowKey))}
			renderItem={({ item }) => renderEntry(item)}
			keyExtractor={(entry) => entry.key}
			getItemType={(entry) => entry.type}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.header}
			ListFooterComponent={footer}
			ListEmptyComponent={emptyState}
			// Otherwise clearing a search scrolls to the row that it matched.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={() => Keyboard.dismiss()}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
	header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
	card: { paddingBottom: SPACING.sm },
	firstGroupedRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
	lastGroupedRow: {
		borderBottomLeftRadius: RADII.card,
		borderBottomRightRadius: RADII.card,
		marginBottom: SPACING.md,
	},
});
