import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";

interface DividerProps {
	/** Aligns the ends with the padding of a `ListRow`. */
	isInset?: boolean;
}

export function Divider({ isInset }: DividerProps): ReactElement {
	const colors = useColors();
	return (
		<View style={[styles.divider, isInset && styles.inset, { backgroundColor: colors.divider }]} />
	);
}

const styles = StyleSheet.create({
	divider: { height: 1 },
	inset: { marginHorizontal: SPACING.md },
});
