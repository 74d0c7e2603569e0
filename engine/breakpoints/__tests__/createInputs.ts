import { loadDataset } from "@/data/loadDataset";
import { DEFAULT_BREAKPOINT_INPUTS, type BreakpointInputs } from "../breakpointInputs";
import { resolveBreakpointInputs } from "../resolveBreakpointInputs";

export const dataset = loadDataset("rotw");

/** Resolves `changes` over a Paladin's normal attack with a Phase Blade. */
export function createInputs(changes: Partial<BreakpointInputs> = {}) {
	return resolveBreakpointInputs(dataset, { ...DEFAULT_BREAKPOINT_INPUTS, ...changes });
}
