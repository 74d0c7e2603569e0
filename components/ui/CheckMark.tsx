import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ICON_SIZES } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Icon } from "./Icon";

interface CheckMarkProps {
	isChecked: boolean;
}

/** The box of a checkbox. The control around it has the role and the state. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
	const colors = useColors();
	const stateStyle = isChecked
		? { backgroundColor: colors.accent, borderColor: colors.accent }
		: { borderColor: colors.muted };
	return (
		<View style={[styles.box, stateStyle]}>
			{isChecked && <Icon source={Check} color="onAccent" size={ICON_SIZES.md} />}
		</View>
	);
}

const styles = StyleSheet.create({
	box: {
		width: 28,
		height: 28,
		borderRadius: 10,
		borderWidth: 2,
		alignItems: "center",
		justifyContent: "center",
	},
});
