import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Stepper } from "@/components/ui/Stepper";
import { RADII } from "@/constants/tokens";
import type { Rune } from "@/data/types/catalogue";
import { RUNE_COUNT_RANGE } from "@/engine/runewords/runeCounts";
import { useColors } from "@/hooks/useColors";
import { useStashStore, useStores } from "@/hooks/useStores";
import { setRuneCount } from "@/stores/stashStore";

interface RuneCountStepperProps {
	rune: Rune;
}

export function RuneCountStepper({ rune }: RuneCountStepperProps): ReactElement {
	const colors = useColors();
	const { stash } = useStores();
	const count = useStashStore((state) => state.counts[rune.code] ?? 0);
	return (
		<View style={[styles.track, { backgroundColor: colors.sunken }]}>
			<Stepper
				label={rune.name}
				value={count}
				range={RUNE_COUNT_RANGE}
				onChange={(nextCount) => setRuneCount(stash, rune.code, nextCount)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: { borderRadius: RADII.tile },
});
