import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
	label: string;
	onPress: () => void;
}

export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
	return (
		<Touchable onPress={onPress} style={styles.button}>
			<AppText variant="detail" weight="semibold" color="accentText" align="center">
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: SPACING.md },
});
