import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/hooks/useServices";
import { useStores, useToastStore } from "@/hooks/useStores";
import { serializeRecoveryValues } from "@/stores/backupActions";
import { useFileTransfer } from "./useFileTransfer";

export function RecoveryRow(): ReactElement {
	const { storage } = useServices();
	const stores = useStores();
	const { shareText } = useFileTransfer();
	const showError = useToastStore((state) => state.showError);

	function exportRecoveryValues(): void {
		serializeRecoveryValues(stores, storage).then(
			(text) => shareText("grailstone-unreadable-data.json", text),
			() => showError("Couldn't read the saved copy. Try again."),
		);
	}

	return (
		<ListRow
			leading={<IconTile icon={LifeBuoy} color="orange" />}
			title="Export unreadable data"
			subtitle="A copy of saved data that couldn't be opened"
			onPress={exportRecoveryValues}
		/>
	);
}
