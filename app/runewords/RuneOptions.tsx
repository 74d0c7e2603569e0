import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useDataset } from "@/hooks/useDataset";

// A touch target, plus its share of the card's padding.
const MIN_OPTION_WIDTH = MIN_TOUCH_SIZE + SPACING.xs;

interface RuneOptionsProps {
	selectedCode: string | null;
	onSelect: (runeCode: string | null) => void;
}

/** Every rune in game order, after an option for any rune. */
export function RuneOptions({ selectedCode, onSelect }: RuneOptionsProps): ReactElement {
	const colors = useColors();
	const { runes } = useDataset();
	const columnCount = useColumnCount(MIN_OPTION_WIDTH, 7);

	return (
		<Card>
			<Grid columnCount={columnCount}>
				{[null, ...runes].map((rune) => {
					const code = rune?.code ?? null;
					const isSelected = code === selectedCode;
					return (
						<Touchable
							key={code}
							role="radio"
							aria-checked={isSelected}
							onPress={() => onSelect(code)}
							style={[styles.option, isSelected && { backgroundColor: colors.accent }]}
						>
							{rune && <RuneStone rune={rune} />}
							<AppText variant="caption" weight="semibold" color={isSelected ? "onAccent" : "body"}>
								{rune?.name ?? "Any"}
							</AppText>
						</Touchable>
					);
				})}
			</Grid>
		</Card>
	);
}

const styles = StyleSheet.create({
	option: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: SPACING.xs,
		borderRadius: RADII.tile,
	},
});
