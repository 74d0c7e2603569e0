import findLastIndex from "lodash/findLastIndex";
import partition from "lodash/partition";
import type { RateKind, RateTable } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import type { BreakpointInputs } from "./breakpointInputs";

/**
 * Lists a class's tables of one kind. The table of its wereform, which all classes share, is
 * first.
 */
export function listRateTables(
	dataset: Dataset,
	{ classId, form }: Pick<BreakpointInputs, "classId" | "form">,
	kind: RateKind,
): RateTable[] {
	const [formTables, otherTables] = partition(
		dataset.rateTables.filter((table) => table.kind === kind),
		({ variant }) => variant === form,
	);
	return [...formTables, ...otherTables.filter((table) => table.classId === classId)];
}

/** Returns the index of the last step that `percent` reaches. */
export function getRateStepIndex({ steps }: RateTable, percent: number): number {
	return findLastIndex(steps, (step) => step.percent <= percent);
}
