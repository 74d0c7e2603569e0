import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FIELD_HEIGHT, RADII } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Row } from "./Stack";

interface FieldFrameProps {
	isFocused?: boolean;
	isInvalid?: boolean;
	children: ReactNode;
}

/** The rounded outline of an input: gold while focused, red while invalid. */
export function FieldFrame({
	isFocused = false,
	isInvalid = false,
	children,
}: FieldFrameProps): ReactElement {
	const colors = useColors();
	const highlightColor = isInvalid ? colors.error : colors.accent;
	const outlineStyle =
		isFocused || isInvalid
			? { borderColor: highlightColor, boxShadow: `0 0 0 1px ${highlightColor}` }
			: { borderColor: colors.border };
	return (
		<Row style={[styles.frame, { backgroundColor: colors.card }, outlineStyle]}>{children}</Row>
	);
}

const styles = StyleSheet.create({
	frame: { minHeight: FIELD_HEIGHT, borderRadius: RADII.card, borderWidth: 1 },
});
