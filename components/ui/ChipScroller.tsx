import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_MARGIN, SPACING } from "@/constants/tokens";

interface ChipScrollerProps {
	children: ReactNode;
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: ChipScrollerProps): ReactElement {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
	content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
});
