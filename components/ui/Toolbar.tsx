import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import { Column } from "./Stack";

interface ToolbarProps {
	children: ReactNode;
}

/** Controls that stay above a scrolling list. */
export function Toolbar({ children }: ToolbarProps): ReactElement {
	return (
		<Column gap="sm" style={styles.toolbar}>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({
	toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
