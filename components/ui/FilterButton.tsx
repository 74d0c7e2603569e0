import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface FilterButtonProps {
	/** A filter is active unless its value is null or false. */
	filters: object;
	onPress: () => void;
}

export function FilterButton({ filters, onPress }: FilterButtonProps): ReactElement {
	const colors = useColors();
	const activeCount = Object.values(filters).filter(
		(value) => value !== null && value !== false,
	).length;
	return (
		<Touchable
			aria-label={activeCount > 0 ? `Filters, ${activeCount} active` : "Filters"}
			onPress={onPress}
			style={[styles.button, { backgroundColor: colors.card }]}
		>
			<Icon source={SlidersHorizontal} />
			{activeCount > 0 && (
				<View style={[styles.count, { backgroundColor: colors.accent }]}>
					<AppText variant="caption" weight="bold" color="onAccent" align="center">
						{activeCount}
					</AppText>
				</View>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: 48,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.card,
		boxShadow: SHADOWS.card,
	},
	count: {
		position: "absolute",
		top: -SPACING.xs,
		right: -SPACING.xs,
		minWidth: 20,
		padding: 2,
		borderRadius: RADII.pill,
	},
});
