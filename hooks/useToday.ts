import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getLocalDate, type CalendarDate } from "@/engine/common/calendarDates";
import { useServices } from "./useServices";

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

/**
 * Returns the local date. It is read on every render, and when the app returns to the
 * foreground.
 */
export function useToday(): CalendarDate {
	const { clock } = useServices();
	return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getCurrentTime()));
}
