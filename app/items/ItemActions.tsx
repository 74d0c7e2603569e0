import Dices from "lucide-react-native/icons/dices";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { FindEditorSheet } from "@/components/game/items/FindEditorSheet";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Note";
import { RowGroup } from "@/components/ui/RowGroup";
import { Row } from "@/components/ui/Stack";
import type { Item } from "@/data/types/catalogue";
import { formatDate } from "@/engine/common/calendarDates";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFindToggle } from "@/hooks/useFindToggle";
import { useGrailStore } from "@/hooks/useStores";

interface ItemActionsProps {
	item: Item;
}

/** The Found toggle and the Drop chance button, and the date and note of a find. */
export function ItemActions({ item }: ItemActionsProps): ReactElement {
	const navigation = useAppNavigation();
	const entry = useGrailStore(({ entries }) => entries[item.id]);
	const toggleFind = useFindToggle();
	const editor = useDisclosure();

	if (!item.inGrail) {
		return (
			<>
				<Button
					label="Cube recipe"
					icon="cube"
					onPress={() => navigation.push("CubeRecipes", { searchText: item.name })}
				/>
				<Note text="This item is made in the cube. It never drops, and is not part of the grail." />
			</>
		);
	}

	return (
		<>
			<Row gap="sm" align="stretch" canWrap>
				<Button
					label="Found"
					variant="secondary"
					isChecked={entry?.found ?? false}
					isFlexible
					onPress={() => toggleFind(item)}
				/>
				<Button
					label="Drop chance"
					icon={Dices}
					isFlexible
					onPress={() => navigation.push("DropCalculator", { inputs: { itemId: item.id } })}
				/>
			</Row>
			{entry?.found && (
				<RowGroup>
					<ListRow
						title={
							entry.foundAt === null
								? "Found, date unknown"
								: `Found on ${formatDate(entry.foundAt, "short")}`
						}
						subtitle={entry.note === "" ? "Add a note" : entry.note}
						trailing={<Icon source={Pencil} />}
						onPress={editor.onOpen}
					/>
				</RowGroup>
			)}
			{editor.isOpen && <FindEditorSheet item={item} onClose={editor.onClose} />}
		</>
	);
}
