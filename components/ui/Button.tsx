import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FIELD_HEIGHT, RADII, SPACING, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { CheckMark } from "./CheckMark";
import { Icon, type IconSource } from "./Icon";
import { Touchable } from "./Touchable";

const BUTTON_COLORS = {
	primary: { fill: "accent", border: "accent", text: "onAccent" },
	secondary: { fill: "card", border: "border", text: "heading" },
	destructive: { fill: "error", border: "error", text: "card" },
	disabled: { fill: "sunken", border: "sunken", text: "muted" },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
	label: string;
	variant?: "primary" | "secondary" | "destructive";
	icon?: IconSource;
	/** When set, the button is a checkbox. */
	isChecked?: boolean;
	isDisabled?: boolean;
	/** Shares the free width of a `Row`. */
	isFlexible?: boolean;
	onPress: () => void;
}

export function Button({
	label,
	variant = "primary",
	icon,
	isChecked,
	isDisabled,
	isFlexible,
	onPress,
}: ButtonProps): ReactElement {
	const colors = useColors();
	const { fill, border, text } = BUTTON_COLORS[isDisabled ? "disabled" : variant];
	return (
		<Touchable
			role={isChecked === undefined ? "button" : "checkbox"}
			aria-checked={isChecked}
			disabled={isDisabled}
			onPress={onPress}
			style={[
				styles.button,
				isFlexible && styles.flexible,
				{ backgroundColor: colors[fill], borderColor: colors[border] },
			]}
		>
			{isChecked !== undefined && <CheckMark isChecked={isChecked} />}
			{icon && <Icon source={icon} color={text} />}
			<AppText variant="label" color={text} align="center">
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		minHeight: FIELD_HEIGHT,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.button,
		borderWidth: 1,
	},
	flexible: { flexGrow: 1, flexShrink: 1 },
});
