import type { ReactElement } from "react";
import { listGrailItems } from "@/engine/grail/grailProgress";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useProgress } from "@/hooks/useProgress";
import { CalculatorCard } from "./CalculatorCard";

export function FarmPlannerCard(): ReactElement {
	const navigation = useAppNavigation();
	const { foundCount, totalCount } = useProgress(listGrailItems(useDataset()));
	return (
		<CalculatorCard
			icon="chalice"
			color="teal"
			title="Farm planner"
			question="Who drops what I still need?"
			inputSummary={`${foundCount} found`}
			resultSummary={
				foundCount === totalCount ? "grail complete" : `${totalCount - foundCount} still missing`
			}
			onPress={() => navigation.push("FarmPlanner")}
		/>
	);
}
