import type { ReactElement } from "react";
import { getAttackSetup } from "@/engine/breakpoints/attackSetup";
import { createFrameCalculator } from "@/engine/breakpoints/createFrameCalculator";
import { formatFrames } from "@/engine/breakpoints/formatFrames";
import { resolveBreakpointInputs } from "@/engine/breakpoints/resolveBreakpointInputs";
import { getWeaponName } from "@/engine/breakpoints/weaponOptions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useStoredBreakpointInputs } from "@/hooks/useStores";
import { CalculatorCard } from "./CalculatorCard";

export function BreakpointsCard(): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const inputs = resolveBreakpointInputs(dataset, useStoredBreakpointInputs());
	const setup = getAttackSetup(dataset, inputs);
	const calculateFrames = createFrameCalculator(dataset, setup);
	return (
		<CalculatorCard
			icon="crossedSwords"
			color="red"
			title="Breakpoints"
			question="How much speed do I need?"
			inputSummary={`${setup.characterClass.name}, ${getWeaponName(dataset, inputs.weaponCode)}`}
			resultSummary={formatFrames(calculateFrames(inputs.ias))}
			onPress={() => navigation.push("Breakpoints")}
		/>
	);
}
