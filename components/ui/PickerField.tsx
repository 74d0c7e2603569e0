import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Field } from "./Field";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

interface PickerFieldProps {
	label: string;
	valueText: string;
	leading?: ReactNode;
	/** For a picker that opens under the field. */
	isExpanded?: boolean;
	onPress: () => void;
}

/** A field whose value is chosen with a picker. */
export function PickerField({
	label,
	valueText,
	leading,
	isExpanded,
	onPress,
}: PickerFieldProps): ReactElement {
	return (
		<Field label={label}>
			<Touchable aria-label={`${label}: ${valueText}`} aria-expanded={isExpanded} onPress={onPress}>
				<FieldFrame>
					<Row gap="sm" isFlexible style={styles.content}>
						{leading}
						<Column isFlexible>
							<AppText variant="label">{valueText}</AppText>
						</Column>
						<Icon source={ChevronDown} color="muted" />
					</Row>
				</FieldFrame>
			</Touchable>
		</Field>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
