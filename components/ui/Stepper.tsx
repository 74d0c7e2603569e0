import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/tokens";
import { useServices } from "@/hooks/useServices";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";
import { StepButton } from "./StepButton";

export interface StepperProps {
	label: string;
	value: number;
	range: { min: number; max: number };
	onChange: (value: number) => void;
}

/** A value between two buttons, without a background. Each button covers half of the width. */
export function Stepper({ label, value, range, onChange }: StepperProps): ReactElement {
	const { haptics } = useServices();

	function stepValue(delta: number): void {
		haptics.playLightImpact();
		onChange(value + delta);
	}

	return (
		<Column role="group" aria-label={label} justify="center" style={styles.stepper}>
			<AppText variant="label" weight="bold" align="center" isTabular testID={`${label} value`}>
				{value}
			</AppText>
			<Row align="stretch" style={StyleSheet.absoluteFill}>
				<StepButton
					icon={Minus}
					label={`Decrease ${label}`}
					value={value}
					iconAlignment="flex-start"
					isDisabled={value <= range.min}
					onStep={() => stepValue(-1)}
				/>
				<StepButton
					icon={Plus}
					label={`Increase ${label}`}
					value={value}
					iconAlignment="flex-end"
					isDisabled={value >= range.max}
					onStep={() => stepValue(1)}
				/>
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	stepper: { flexGrow: 1, minWidth: 2 * MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
