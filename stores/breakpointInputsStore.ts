import {
	breakpointInputsSchema,
	DEFAULT_BREAKPOINT_INPUTS,
	type BreakpointInputs,
} from "@/engine/breakpoints/breakpointInputs";
import type { StorageFormat } from "./persistence/storageFormat";

export const BREAKPOINT_INPUTS_FORMAT: StorageFormat<BreakpointInputs> = {
	key: "breakpointInputs",
	label: "breakpoint inputs",
	emptyState: DEFAULT_BREAKPOINT_INPUTS,
	schema: breakpointInputsSchema,
	getData: (state) => state,
};
