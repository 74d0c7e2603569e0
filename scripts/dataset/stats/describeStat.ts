import type { NumberRange } from "@/data/types/game";
import stringOverrides from "../facts/string-overrides.json";
import { getClassRow } from "../tables/classRows";
import type { GameTables } from "../tables/gameTables";
import { getSkillName, getSkillRow } from "../tables/skillRows";
import { getNumber, getText, hasCell, type TableRow } from "../tables/tableRow";
import { fillTemplate } from "./fillTemplate";
import { createRange, mapRange, type Stat } from "./stat";

const SKILL_TABS_PER_CLASS = 3;
const CHANCE_TO_CAST_OVERRIDES: Record<string, string> = stringOverrides.chanceToCastLines;

export interface StatDescription {
	/** Output of `fillTemplate`. */
	markedText: string;
	/** The figure that the text shows, or null when it shows none or several. */
	value: NumberRange | null;
}

function getTemplate(gameTables: GameTables, statRow: TableRow, stat: Stat): string {
	if (stat.name === "item_maxdamage_percent") {
		return gameTables.getString("strModEnhancedDamage");
	}
	return gameTables.getString(getText(statRow, stat.value.max < 0 ? "descstrneg" : "descstrpos"));
}

function describeValue(template: string, value: NumberRange, ...names: string[]): StatDescription {
	const markedText = fillTemplate(template, value, ...names);
	return { markedText, value: markedText === template ? null : value };
}

function describePerLevelValue(template: string, statRow: TableRow, stat: Stat): StatDescription {
	const divisor = 2 ** getNumber(statRow, "op param");
	const valuePerLevel = mapRange(stat.value, (value) => value / divisor);
	return describeValue(`${template} (Per Character Level)`, valuePerLevel);
}

function describeClassSkills(gameTables: GameTables, stat: Stat): StatDescription {
	const templateKey = stat.hasRandomParameter
		? "ChronicleRandomClassSkillLevel"
		: getText(getClassRow(gameTables, stat.parameter ?? 0), "StrAllSkills");
	return describeValue(gameTables.getString(templateKey), stat.value);
}

function describeSkillTab(gameTables: GameTables, { value, parameter = 0 }: Stat): StatDescription {
	const classRow = getClassRow(gameTables, Math.floor(parameter / SKILL_TABS_PER_CLASS));
	const tabNumber = (parameter % SKILL_TABS_PER_CLASS) + 1;
	const template = gameTables.getString(getText(classRow, `StrSkillTab${tabNumber}`));
	const restriction = gameTables.getString(getText(classRow, "StrClassOnly"));
	return describeValue(`${template} ${restriction}`, value);
}

function describeClassSkill(gameTables: GameTables, template: string, stat: Stat): StatDescription {
	const skillId = stat.parameter ?? 0;
	const classRow = getClassRow(gameTables, getText(getSkillRow(gameTables, skillId), "charclass"));
	const restriction = gameTables.getString(getText(classRow, "StrClassOnly"));
	if (stat.hasRandomParameter) {
		const randomSkillTemplate = gameTables.getString("ChronicleItemModifierClassSkillRandom");
		return describeValue(randomSkillTemplate, stat.value, getText(classRow, "class"), restriction);
	}
	return describeValue(template, stat.value, getSkillName(gameTables, skillId), restriction);
}

/** Returns null for a stat that has no line of its own. */
export function describeStat(gameTables: GameTables, stat: Stat): StatDescription | null {
	const statRow = gameTables.getRow("itemstatcost", "Stat", stat.name);
	if (!hasCell(statRow, "descfunc")) {
		return null;
	}
	const { value, parameter = 0, skillLevel = createRange(0) } = stat;
	const template = getTemplate(gameTables, statRow, stat);
	const functionId = getNumber(statRow, "descfunc");

	switch (functionId) {
		// value is a fraction of 128.
		case 5:
			return describeValue(
				template,
				mapRange(value, (fraction) => Math.floor((fraction * 100) / 128)),
			);
		// value is durability per 100 seconds.
		case 11: {
			const seconds = mapRange(value, (rate) => Math.round(100 / rate));
			return {
				markedText: fillTemplate(gameTables.getString("ModStre9u"), "1", seconds),
				value: null,
			};
		}
		case 12:
			return describeValue(value.max === 1 ? template : `${template} %+d`, value);
		case 13:
			return describeClassSkills(gameTables, stat);
		case 14:
			return describeSkillTab(gameTables, stat);
		case 15: {
			const markedText =
				CHANCE_TO_CAST_OVERRIDES[parameter] ??
				fillTemplate(template, value, skillLevel, getSkillName(gameTables, parameter));
			return { markedText, value: null };
		}
		// An aura (16) or a skill for any class (28).
		case 16:
		case 28:
			return describeValue(template, value, getSkillName(gameTables, parameter));
		case 19:
			return hasCell(statRow, "descstr2")
				? describePerLevelValue(template, statRow, stat)
				: describeValue(template, value);
		case 23: {
			const monsterRow = gameTables.getRow("monstats", "*hcIdx", parameter);
			return describeValue(template, value, gameTables.getString(getText(monsterRow, "NameStr")));
		}
		// value is the charge count.
		case 24: {
			const skillName = getSkillName(gameTables, parameter);
			return {
				markedText: fillTemplate(template, skillLevel, skillName, value, value),
				value: null,
			};
		}
		case 27:
			return describeClassSkill(gameTables, template, stat);
		// The template's wording carries the sign.
		case 29:
			return { markedText: fillTemplate(template, mapRange(value, Math.abs)), value };
		default:
			throw new RangeError(`Unknown descfunc ${functionId} in stat "${stat.name}"`);
	}
}
