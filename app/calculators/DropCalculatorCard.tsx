import type { ReactElement } from "react";
import { getMonster } from "@/data/lookups/drops";
import { calculateInputChance } from "@/engine/drops/calculateDropChance";
import { getDropItem } from "@/engine/drops/dropItems";
import { formatOdds } from "@/engine/drops/formatChance";
import { resolveDropInputs } from "@/engine/drops/resolveDropInputs";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useStoredDropInputs } from "@/hooks/useStores";
import { CalculatorCard } from "./CalculatorCard";

export function DropCalculatorCard(): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const inputs = resolveDropInputs(dataset, useStoredDropInputs());
	const chance = calculateInputChance(dataset, inputs);
	return (
		<CalculatorCard
			icon="dice"
			color="blue"
			title="Drop calculator"
			question="How likely is it, and where?"
			inputSummary={`${getDropItem(dataset, inputs.itemId).name} from ${getMonster(dataset, inputs.monsterId).name}`}
			resultSummary={formatOdds(chance)}
			onPress={() => navigation.push("DropCalculator")}
		/>
	);
}
