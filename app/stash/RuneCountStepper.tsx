import type { ReactElement } from "react";
import { FilledStepper } from "@/components/ui/FilledStepper";
import type { Rune } from "@/data/types/catalogue";
import { RUNE_COUNT_RANGE } from "@/engine/runewords/runeCounts";
import { useStashStore, useStores } from "@/hooks/useStores";
import { setRuneCount } from "@/stores/stashStore";

interface RuneCountStepperProps {
	rune: Rune;
}

export function RuneCountStepper({ rune }: RuneCountStepperProps): ReactElement {
	const { stash } = useStores();
	const count = useStashStore((state) => state.counts[rune.code] ?? 0);
	return (
		<FilledStepper
			label={rune.name}
			value={count}
			range={RUNE_COUNT_RANGE}
			onChange={(nextCount) => setRuneCount(stash, rune.code, nextCount)}
		/>
	);
}
