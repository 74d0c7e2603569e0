import * as z from "zod/v3";

export const breakpointInputsSchema = z.object({
	classId: z.string(),
	skill: z.string(),
	weaponCode: z.string().nullable(),
	ias: z.number().int().min(0).max(500),
	skillIas: z.number().int(),
});

export type BreakpointInputs = z.infer<typeof breakpointInputsSchema>;

export const DEFAULT_BREAKPOINT_INPUTS: BreakpointInputs = {
	classId: "paladin",
	skill: "attack",
	weaponCode: "7cr",
	ias: 0,
	skillIas: 0,
};
