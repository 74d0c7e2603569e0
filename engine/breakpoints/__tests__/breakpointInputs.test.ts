import { breakpointInputsSchema, DEFAULT_BREAKPOINT_INPUTS } from "../breakpointInputs";

it("fills in every field after the five required ones", () => {
	const storedData = {
		classId: "paladin",
		skill: "attack",
		weaponCode: "7cr",
		ias: 500,
		skillIas: 0,
	};

	expect(breakpointInputsSchema.parse(storedData)).toEqual({
		...DEFAULT_BREAKPOINT_INPUTS,
		ias: 500,
	});
});

it.each([
	{ ias: -1 },
	{ ias: 501 },
	{ ias: 1.5 },
	{ skillIas: 301 },
	{ speedMod: -101 },
	{ weaponIas: 501 },
	{ offhandIas: -1 },
	{ effectLevels: { fanaticism: 61 } },
	{ fcr: 1000 },
])("rejects %j", (changes) => {
	expect(
		breakpointInputsSchema.safeParse({ ...DEFAULT_BREAKPOINT_INPUTS, ...changes }).success,
	).toBe(false);
});
