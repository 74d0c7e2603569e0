import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";

interface NumberTileProps {
	value: number;
	isHighlighted?: boolean;
}

/** A rank or a step number. */
export function NumberTile({ value, isHighlighted }: NumberTileProps): ReactElement {
	const colors = useColors();
	return (
		<View style={[styles.tile, { backgroundColor: isHighlighted ? colors.accent : colors.sunken }]}>
			<AppText
				variant="detail"
				weight="bold"
				color={isHighlighted ? "onAccent" : "body"}
				align="center"
			>
				{value}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { minWidth: 28, padding: SPACING.xs, borderRadius: 10 },
});
