import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import type { RateTable } from "@/data/types/breakpoints";
import { getRateStepIndex } from "@/engine/breakpoints/rateTables";
import { formatCount } from "@/engine/common/formatNumbers";
import { StepGrid } from "./StepGrid";

interface RateTableStepsProps {
	title: string;
	table: RateTable;
	/** Whether other tables of the same kind are shown, so that this one needs a caption. */
	hasVariants: boolean;
	/** The player's own percentage. Null marks no step. */
	percent: number | null;
	onSelect: (percent: number) => void;
}

function describeNextStep(table: RateTable, percent: number): string {
	const nextStep = table.steps[getRateStepIndex(table, percent) + 1];
	return nextStep
		? `+${nextStep.percent - percent}% more for ${formatCount(nextStep.frames, "frame")}`
		: "You have the last step";
}

export function RateTableSteps({
	title,
	table,
	hasVariants,
	percent,
	onSelect,
}: RateTableStepsProps): ReactElement {
	// A class's only table has no label, and gains a variant only in a wereform.
	const variantLabel = table.label ?? "Human";
	return (
		<Column gap="xs">
			{hasVariants && (
				<AppText variant="detail" weight="medium" color="body">
					{variantLabel}
				</AppText>
			)}
			<StepGrid
				label={hasVariants ? `${title}: ${variantLabel}` : title}
				steps={table.steps.map((step) => ({ percent: step.percent, frames: [step.frames] }))}
				currentIndex={percent === null ? null : getRateStepIndex(table, percent)}
				onSelect={onSelect}
			/>
			{percent !== null && <AppText variant="caption">{describeNextStep(table, percent)}</AppText>}
		</Column>
	);
}
