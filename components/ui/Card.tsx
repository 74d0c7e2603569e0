import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SHADOWS, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Touchable } from "./Touchable";

interface CardProps {
	/** Removes the padding, for content such as `ListRow` that has its own. */
	isFlush?: boolean;
	onPress?: () => void;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

export function Card({ isFlush, onPress, style, children }: CardProps): ReactElement {
	const colors = useColors();
	const cardStyle = [
		styles.card,
		!isFlush && styles.padded,
		{ backgroundColor: colors.card },
		style,
	];
	if (onPress) {
		return (
			<Touchable onPress={onPress} style={cardStyle}>
				{children}
			</Touchable>
		);
	}
	return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
	card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
	padded: { padding: SPACING.md, gap: SPACING.md },
});
