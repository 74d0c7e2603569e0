import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import type { Rune } from "@/data/types/catalogue";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useColors } from "@/hooks/useColors";
import { useStashStore } from "@/hooks/useStores";
import { RuneCountStepper } from "./RuneCountStepper";

interface RuneCardProps {
	rune: Rune;
}

export function RuneCard({ rune }: RuneCardProps): ReactElement {
	const colors = useColors();
	const navigation = useAppNavigation();
	const isOwned = useStashStore((state) => (state.counts[rune.code] ?? 0) > 0);
	return (
		<Card isFlush style={[styles.card, { borderColor: isOwned ? colors.accent : colors.card }]}>
			<Touchable
				onPress={() => navigation.push("RuneDetail", { runeCode: rune.code })}
				style={styles.link}
			>
				<RuneStone rune={rune} isDimmed={!isOwned} />
				<AppText variant="label">{rune.name}</AppText>
			</Touchable>
			<RuneCountStepper rune={rune} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACING.xs, paddingTop: 0, borderWidth: 1.5 },
	link: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: SPACING.sm,
	},
});
