import { createStatLine, fillTemplate } from "../stats/fillTemplate";
import { createRange } from "../stats/stat";

it.each([
	{
		template: "%+d%% Enhanced Damage",
		values: [createRange(200, 250)],
		expected: { text: "+200-250% Enhanced Damage", rollSpans: [[1, 8]] },
	},
	{
		template: "Cold Resist %+d%%",
		values: [createRange(-90, -70)],
		expected: { text: "Cold Resist -(70-90)%", rollSpans: [[14, 19]] },
	},
	{
		template: "Adds %d-%d damage",
		values: [createRange(8), createRange(15, 25)],
		expected: { text: "Adds 8-(15-25) damage", rollSpans: [[8, 13]] },
	},
	{
		template: "Adds %d-%d damage",
		values: [createRange(1), createRange(50)],
		expected: { text: "Adds 1-50 damage" },
	},
])("marks only the rolled ranges of $expected.text", ({ template, values, expected }) => {
	expect(createStatLine(fillTemplate(template, ...values), null)).toEqual({
		...expected,
		min: null,
		max: null,
	});
});
