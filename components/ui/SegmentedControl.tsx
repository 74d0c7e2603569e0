import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DIMMED_OPACITY, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import type { Option } from "./options";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;
const MAX_EQUAL_SEGMENT_COUNT = 3;

export interface SegmentedControlProps<Value> {
	label: string;
	options: Option<Value>[];
	value: Value;
	onChange: (value: Value) => void;
}

/**
 * Switches between the views of a screen. For an input, use `SegmentedField`, which has a
 * caption.
 */
export function SegmentedControl<Value>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactElement {
	const colors = useColors();
	// More segments than that are sized by their labels, so that the longest one fits.
	const minWidth =
		options.length <= MAX_EQUAL_SEGMENT_COUNT
			? (`${90 / options.length}%` as const)
			: MIN_TOUCH_SIZE;
	return (
		<Row
			role="radiogroup"
			aria-label={label}
			align="stretch"
			canWrap
			style={[styles.track, { backgroundColor: colors.sunken }]}
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={String(option.value)}
						role="radio"
						aria-checked={isSelected}
						disabled={option.isDisabled}
						onPress={() => onChange(option.value)}
						style={[styles.segment, { minWidth }]}
					>
						<View
							style={[
								styles.thumb,
								isSelected && { backgroundColor: colors.raised, boxShadow: SHADOWS.card },
								option.isDisabled && styles.disabled,
							]}
						>
							<AppText
								variant="detail"
								weight={isSelected ? "semibold" : "medium"}
								color={isSelected ? "heading" : "muted"}
								align="center"
							>
								{option.label}
							</AppText>
						</View>
					</Touchable>
				);
			})}
		</Row>
	);
}

const styles = StyleSheet.create({
	track: { borderRadius: RADII.card },
	segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
	thumb: {
		flexGrow: 1,
		justifyContent: "center",
		paddingVertical: SPACING.xs,
		borderRadius: RADII.card - TRACK_PADDING,
	},
	disabled: { opacity: DIMMED_OPACITY },
});
