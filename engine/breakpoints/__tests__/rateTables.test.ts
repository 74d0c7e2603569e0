import type { FormId } from "@/data/types/breakpoints";
import { listRateTables } from "../rateTables";
import { dataset } from "./createInputs";

it.each<[string, FormId, string[]]>([
	["sorceress", "human", ["default", "lightning"]],
	["sorceress", "werebear", ["werebear", "default", "lightning"]],
	["druid", "werewolf", ["werewolf", "default", "werebear"]],
	["mercenary-act2", "human", []],
])("lists the cast rate variants of %s in %s form", (classId, form, expectedVariants) => {
	const tables = listRateTables(dataset, { classId, form }, "fcr");

	expect(tables.map(({ variant }) => variant)).toEqual(expectedVariants);
});
