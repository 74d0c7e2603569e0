import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useServices } from "@/hooks/useServices";
import { useStores, useToastStore } from "@/hooks/useStores";
import { resetAllData } from "@/stores/backupActions";

export function ResetRow(): ReactElement {
	const { storage } = useServices();
	const stores = useStores();
	const navigation = useAppNavigation();
	const sheet = useDisclosure();
	const showError = useToastStore((state) => state.showError);
	const showSuccess = useToastStore((state) => state.showSuccess);

	async function resetData(): Promise<void> {
		// Closes the screens of the other tabs, whose calculators would save their old drafts again.
		navigation.getParent()?.reset({ routes: [{ name: "MoreTab" }] });
		try {
			if (await resetAllData(stores, storage)) {
				showSuccess("All data has been reset.");
			}
		} catch {
			showError("Couldn't erase everything on this phone. Try again.");
		}
	}

	return (
		<>
			<ListRow
				leading={<IconTile icon={Trash2} color="error" />}
				title="Reset all data"
				titleColor="error"
				onPress={sheet.onOpen}
			/>
			<ConfirmationSheet
				control={sheet}
				title="Reset all data?"
				message="This erases your grail, rune stash, favourites and settings from this phone. Only a backup can bring them back."
				confirmLabel="Erase everything"
				isDestructive
				onConfirm={() => void resetData()}
			/>
		</>
	);
}
