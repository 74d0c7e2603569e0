import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readDropCondition } from "../drops/readDropCondition";
import { buildStatLines } from "../stats/buildStatLines";
import { openGameTables } from "../tables/gameTables";

const TABLES = {
	"allstrings-eng": {},
	propertygroups: {},
	skills: {},
	properties: {
		0: { code: "hp", func1: 1, stat1: "maxhp" },
		1: { code: "future", func1: 99 },
		2: { code: "skill", func1: 22, stat1: "item_singleskill" },
	},
	itemstatcost: { 0: { Stat: "maxhp", descfunc: 19, descstrpos: "ModStr1u" } },
};

const jsonDirectory = mkdtempSync(path.join(tmpdir(), "game-tables-"));

beforeAll(() => {
	for (const [tableName, table] of Object.entries(TABLES)) {
		writeFileSync(path.join(jsonDirectory, `${tableName}.json`), JSON.stringify(table));
	}
});

afterAll(() => rmSync(jsonDirectory, { recursive: true }));

it.each([
	{ code: "absent", expectedMessage: 'Unknown property "absent"' },
	{ code: "future", expectedMessage: 'Unknown function 99 in property "future"' },
	{ code: "skill", expectedMessage: 'Unknown skill "Teleport"' },
	{ code: "hp", expectedMessage: 'no string with key "ModStr1u"' },
])("fails with $expectedMessage", ({ code, expectedMessage }) => {
	const gameTables = openGameTables(jsonDirectory, "rotw");

	expect(() => buildStatLines(gameTables, [{ code, param: "Teleport", min: 1, max: 1 }])).toThrow(
		expectedMessage,
	);
});

it("fails on an unknown drop condition", () => {
	const row = {
		tableName: "treasureclassex",
		key: "0",
		cells: { ConditionCalc: "cond('FullMoon')" },
	};

	expect(() => readDropCondition(row, "ConditionCalc")).toThrow("Unknown drop condition");
});
