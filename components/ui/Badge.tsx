import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACING, TEXT_STYLES, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon, type IconSource } from "./Icon";
import { Row } from "./Stack";

const TONES = {
	neutral: { fill: "sunken", text: "muted" },
	accent: { fill: "accentSoft", text: "accentText" },
	success: { fill: "successSoft", text: "success" },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface BadgeProps {
	label: string;
	tone?: keyof typeof TONES;
	icon?: IconSource;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
	const colors = useColors();
	const { fill, text } = TONES[tone];
	return (
		<Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
			{icon && <Icon source={icon} color={text} size={TEXT_STYLES.caption.fontSize} />}
			<AppText variant="caption" weight="semibold" color={text}>
				{label}
			</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	badge: { borderRadius: RADII.pill, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
});
