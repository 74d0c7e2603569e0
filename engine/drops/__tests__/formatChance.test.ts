import { formatOdds, formatPercentage } from "../formatChance";

it.each([
	{ chance: 1 / 6579998, expected: "1 in 6,579,998" },
	{ chance: 0.417, expected: "1 in 2.4" },
	{ chance: 0.96, expected: "1 in 1.04" },
	{ chance: 0, expected: "Never" },
])("formats the odds $expected", ({ chance, expected }) => {
	expect(formatOdds(chance)).toBe(expected);
});

it.each([
	{ chance: 1, expected: "100%" },
	{ chance: 0.001453, expected: "0.145%" },
	{ chance: 1.5e-9, expected: "0.000000150%" },
])("formats the percentage $expected", ({ chance, expected }) => {
	expect(formatPercentage(chance)).toBe(expected);
});
