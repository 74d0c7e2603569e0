import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

interface ListRowProps {
	leading?: ReactNode;
	title: string;
	titleColor?: ColorName;
	subtitle?: string;
	/** Shown opposite the title, or under it when the row is too narrow for both. */
	value?: string | ReactElement;
	/** Replaces the chevron that a pressable row has by default. */
	trailing?: ReactNode;
	/** Names the input that the row edits. Screen readers say it before the title. */
	fieldLabel?: string;
	role?: "button" | "checkbox" | "radio";
	isChecked?: boolean;
	isExpanded?: boolean;
	onPress?: () => void;
	onLongPress?: () => void;
}

export function ListRow({
	leading,
	title,
	titleColor,
	subtitle,
	value,
	trailing,
	fieldLabel,
	role = "button",
	isChecked,
	isExpanded,
	onPress,
	onLongPress,
}: ListRowProps): ReactElement {
	const content = (
		<>
			{leading}
			<Row gap="xs" justify="flex-end" canWrap isFlexible>
				<Column style={styles.titles}>
					<AppText variant="label" color={titleColor}>
						{title}
					</AppText>
					{subtitle !== undefined && <AppText variant="detail">{subtitle}</AppText>}
				</Column>
				{typeof value === "string" ? <AppText variant="detail">{value}</AppText> : value}
			</Row>
			{trailing === undefined && onPress ? <Icon source={ChevronRight} color="muted" /> : trailing}
		</>
	);

	if (!onPress) {
		return (
			<View accessible style={styles.row}>
				{content}
			</View>
		);
	}
	return (
		<Touchable
			role={role}
			aria-checked={isChecked}
			aria-label={fieldLabel && `${fieldLabel}: ${title}`}
			accessibilityHint={fieldLabel && subtitle}
			aria-expanded={isExpanded}
			onPress={onPress}
			onLongPress={onLongPress}
			style={styles.row}
		>
			{content}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: 52,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	titles: { flexGrow: 1, flexShrink: 1, flexBasis: "45%" },
});
