import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon, type IconSource } from "./Icon";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	icon?: IconSource;
	isSelected: boolean;
	/** Shows a cross, for an active filter that a press removes. */
	isRemovable?: boolean;
	onPress: () => void;
}

export function Chip({ label, icon, isSelected, isRemovable, onPress }: ChipProps): ReactElement {
	const colors = useColors();
	const textColor = isSelected ? "onAccent" : "body";
	const stateStyle = isSelected
		? { backgroundColor: colors.accent, borderColor: colors.accent }
		: { backgroundColor: colors.card, borderColor: colors.border };
	return (
		<Touchable
			role="checkbox"
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.touchTarget}
		>
			<Row gap="xs" style={[styles.chip, stateStyle]}>
				{icon && <Icon source={icon} color={textColor} size={ICON_SIZES.sm} />}
				<AppText variant="detail" weight={isSelected ? "bold" : "medium"} color={textColor}>
					{label}
				</AppText>
				{isRemovable && <Icon source={X} color={textColor} size={ICON_SIZES.sm} />}
			</Row>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
	chip: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADII.pill, borderWidth: 1 },
});
