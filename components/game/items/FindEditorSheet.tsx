import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import { Column, Row } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import { SPACING } from "@/constants/tokens";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { Item } from "@/data/types/catalogue";
import { getEntry, getNoteLength, MAX_NOTE_LENGTH } from "@/engine/grail/grailEntries";
import { useDataset } from "@/hooks/useDataset";
import { useGrailStore, useStores } from "@/hooks/useStores";
import { setGrailEntry } from "@/stores/grailStore";
import { FoundDateField } from "./FoundDateField";
import { ItemTile } from "./ItemTile";

interface FindEditorSheetProps {
	item: Item;
	onClose: () => void;
}

/** Edits the date and note of a find. It is open for as long as it is mounted. */
export function FindEditorSheet({ item, onClose }: FindEditorSheetProps): ReactElement {
	const dataset = useDataset();
	const { grail } = useStores();
	const savedEntry = getEntry(
		useGrailStore(({ entries }) => entries),
		item.id,
	);
	const [foundAt, setFoundAt] = useState(savedEntry.foundAt);
	const [note, setNote] = useState(savedEntry.note);
	const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
	const noteLength = getNoteLength(note);
	const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;

	function saveFind(): void {
		setGrailEntry(grail, { ...savedEntry, foundAt, note });
		onClose();
	}

	function requestClose(): void {
		if (foundAt === savedEntry.foundAt && note === savedEntry.note) {
			onClose();
		} else {
			setIsDiscardPromptVisible(true);
		}
	}

	return (
		<Sheet
			control={{ isOpen: true, onClose: requestClose }}
			title={isDiscardPromptVisible ? "Save your changes?" : "Edit find"}
		>
			<SheetBody
				actions={
					<>
						{isDiscardPromptVisible && (
							<Button label="Discard" variant="secondary" isFlexible onPress={onClose} />
						)}
						<Button label="Save" isDisabled={isNoteTooLong} isFlexible onPress={saveFind} />
					</>
				}
			>
				<Row gap="md">
					<ItemTile item={item} />
					<Column isFlexible>
						<AppText variant="label" color={item.kind}>
							{item.name}
						</AppText>
						<AppText variant="detail">{getBaseItem(dataset, item.baseCode).name}</AppText>
					</Column>
				</Row>
				<FoundDateField value={foundAt} onChange={setFoundAt} />
				<Column gap="xs">
					<TextField
						label="Note"
						placeholder="Where it dropped, how it rolled"
						value={note}
						isInvalid={isNoteTooLong}
						multiline
						onChangeText={setNote}
						style={styles.note}
					/>
					<AppText
						variant="caption"
						color={isNoteTooLong ? "error" : "muted"}
						align="right"
						isTabular
					>
						{noteLength}/{MAX_NOTE_LENGTH}
					</AppText>
					{isNoteTooLong && (
						<FieldErrorList messages={[`Shorten the note to ${MAX_NOTE_LENGTH} characters.`]} />
					)}
				</Column>
			</SheetBody>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	note: { minHeight: 80, marginVertical: SPACING.md, paddingVertical: 0, textAlignVertical: "top" },
});
