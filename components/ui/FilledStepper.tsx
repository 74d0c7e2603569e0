import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Stepper, type StepperProps } from "./Stepper";

/** A `Stepper` on a sunken track, for use inside a card. */
export function FilledStepper(props: StepperProps): ReactElement {
	const colors = useColors();
	return (
		<View style={[styles.track, { backgroundColor: colors.sunken }]}>
			<Stepper {...props} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { borderRadius: RADII.tile },
});
