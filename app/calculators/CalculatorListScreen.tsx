import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { RULESET_LABELS } from "@/data/labels";
import { useDataset } from "@/hooks/useDataset";
import { BreakpointsCard } from "./BreakpointsCard";
import { DropCalculatorCard } from "./DropCalculatorCard";
import { FarmPlannerCard } from "./FarmPlannerCard";
import { StashCard } from "./StashCard";

export function CalculatorListScreen(): ReactElement {
	const { ruleset } = useDataset();
	return (
		<ScrollScreen>
			<StashCard />
			<DropCalculatorCard />
			<BreakpointsCard />
			<FarmPlannerCard />
			<AppText variant="caption" align="center">
				Figures are for {RULESET_LABELS[ruleset]}.
			</AppText>
		</ScrollScreen>
	);
}
