import clamp from "lodash/clamp";
import { useWindowDimensions } from "react-native";
import { SCREEN_MARGIN, SPACING } from "@/constants/tokens";

/** Returns how many columns fit the screen. `minColumnWidth` grows with the system text size. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
	const { width, fontScale } = useWindowDimensions();
	const availableWidth = width - 2 * SCREEN_MARGIN + SPACING.sm;
	const columnWidth = minColumnWidth * Math.max(1, fontScale) + SPACING.sm;
	return clamp(Math.floor(availableWidth / columnWidth), 1, maxColumnCount);
}
