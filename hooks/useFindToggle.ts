import type { Item } from "@/data/types/catalogue";
import { getLocalDate } from "@/engine/common/calendarDates";
import { getEntry, getToggledEntry } from "@/engine/grail/grailEntries";
import { setGrailEntry } from "@/stores/grailStore";
import { useServices } from "./useServices";
import { useStores } from "./useStores";

/**
 * Returns a function that marks an item as found or missing. Unchecking always offers Undo, which
 * restores the date. `showsUndoOnCheck` is for lists from which a checked row disappears.
 */
export function useFindToggle(showsUndoOnCheck = false): (item: Item) => void {
	const { clock, haptics } = useServices();
	const { grail, toasts } = useStores();

	return (item) => {
		const previousEntry = getEntry(grail.getState().entries, item.id);
		const entry = getToggledEntry(previousEntry, getLocalDate(clock.getCurrentTime()));
		haptics.playLightImpact();
		setGrailEntry(grail, entry);

		if (!entry.found || showsUndoOnCheck) {
			toasts.getState().showSuccess(`${item.name} marked as ${entry.found ? "found" : "missing"}`, {
				label: "Undo",
				onPress: () => setGrailEntry(grail, previousEntry),
			});
		}
	};
}
