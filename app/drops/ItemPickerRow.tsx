import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { getDropItem, searchDropItems } from "@/engine/drops/dropItems";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { getDropItemRowContent } from "./getDropItemRowContent";
import type { DropFormProps } from "./useDropForm";

export function ItemPickerRow({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	const { itemId } = form.draft;
	return (
		<>
			<ListRow
				{...getDropItemRowContent(dataset, getDropItem(dataset, itemId))}
				fieldLabel="Item"
				onPress={picker.onOpen}
			/>
			<PickerSheet
				control={picker}
				title="Choose an item"
				searchPlaceholder="Unique, set, rune, gem or base"
				getSections={(searchText) => [{ key: "items", rows: searchDropItems(dataset, searchText) }]}
				getRowKey={({ id }) => id}
				getRowContent={(dropItem) => getDropItemRowContent(dataset, dropItem)}
				selectedKey={itemId}
				onSelect={({ id }) => form.updateInputs({ itemId: id })}
			/>
		</>
	);
}
