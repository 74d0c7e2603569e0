import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ICON_SIZES, MIN_TOUCH_SIZE, type ColorName } from "@/constants/tokens";
import { Icon, type IconSource } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
	icon: IconSource;
	label: string;
	color?: ColorName;
	/** When set, the button is a checkbox, and its icon is filled while checked. */
	isChecked?: boolean;
	onPress: () => void;
}

export function IconButton({
	icon,
	label,
	color = "accentText",
	isChecked,
	onPress,
}: IconButtonProps): ReactElement {
	return (
		<Touchable
			role={isChecked === undefined ? "button" : "checkbox"}
			aria-label={label}
			aria-checked={isChecked}
			onPress={onPress}
			style={styles.button}
		>
			<Icon
				source={icon}
				color={color}
				fillColor={isChecked ? "accent" : undefined}
				size={ICON_SIZES.lg}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minWidth: MIN_TOUCH_SIZE,
		minHeight: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
});
