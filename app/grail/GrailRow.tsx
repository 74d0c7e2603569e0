import noop from "lodash/noop";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { ItemTile } from "@/components/game/items/ItemTile";
import { Card } from "@/components/ui/Card";
import { CheckMark } from "@/components/ui/CheckMark";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Column } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/tokens";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { Item } from "@/data/types/catalogue";
import { formatRelativeDate, type CalendarDate } from "@/engine/common/calendarDates";
import type { GrailEntry } from "@/engine/grail/grailEntries";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useGrailStore } from "@/hooks/useStores";
import { useToday } from "@/hooks/useToday";

interface GrailRowProps {
	item: Item;
	onToggle: (item: Item) => void;
	onEdit: (item: Item) => void;
}

function describeFind({ foundAt, note }: GrailEntry, today: CalendarDate): string {
	const dateText = foundAt === null ? "Found" : `Found ${formatRelativeDate(foundAt, today)}`;
	return note === "" ? dateText : `${dateText} · has a note`;
}

/** Subscribes to its own entry, so that a tick does not render the list. */
export function GrailRow({ item, onToggle, onEdit }: GrailRowProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const today = useToday();
	const entry = useGrailStore(({ entries }) => entries[item.id]);
	const isFound = entry?.found ?? false;
	const editGesture = Gesture.LongPress()
		.enabled(isFound)
		.runOnJS(true)
		.withTestId(`Edit ${item.name}`)
		.onStart(() => onEdit(item));

	return (
		<Card isFlush style={styles.card}>
			<GestureDetector gesture={editGesture} touchAction="pan-y">
				<Column isFlexible collapsable={false} style={styles.link}>
					<ListRow
						leading={<ItemTile item={item} />}
						title={item.name}
						titleColor={item.kind}
						subtitle={
							entry?.found ? describeFind(entry, today) : getBaseItem(dataset, item.baseCode).name
						}
						trailing={null}
						onPress={() => navigation.push("ItemDetail", { itemId: item.id })}
						// The empty handler keeps the release of a long press from also opening the item.
						onLongPress={isFound ? noop : undefined}
					/>
				</Column>
			</GestureDetector>
			{isFound && (
				<IconButton
					icon={Pencil}
					label={`Edit ${item.name}`}
					color="muted"
					onPress={() => onEdit(item)}
				/>
			)}
			<Touchable
				role="checkbox"
				aria-label={item.name}
				aria-checked={isFound}
				onPress={() => onToggle(item)}
				style={styles.checkbox}
			>
				<CheckMark isChecked={isFound} />
			</Touchable>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center" },
	link: { marginRight: -SPACING.md },
	checkbox: {
		alignSelf: "stretch",
		justifyContent: "center",
		paddingLeft: SPACING.xs,
		paddingRight: SPACING.md,
	},
});
