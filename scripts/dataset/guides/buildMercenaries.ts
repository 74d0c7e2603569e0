import isEqual from "lodash/isEqual";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import uniqWith from "lodash/uniqWith";
import { DIFFICULTIES, type Difficulty } from "@/data/types/game";
import {
	MERCENARY_ACTS,
	type LevelBracket,
	type Mercenary,
	type MercenarySkill,
} from "@/data/types/mercenaries";
import attackFacts from "../facts/attack-skills.json";
import mercenaryFacts from "../facts/mercenaries.json";
import type { GameTables } from "../tables/gameTables";
import { getSkillName } from "../tables/skillRows";
import { getNumber, getText, hasCell, type TableRow } from "../tables/tableRow";

const EXPANSION_VERSION = 100;
const SKILL_COLUMN_COUNT = 6;
const AURA_MODE = 1;

// The table stores each fractional gain per level as a multiple of 1 / divisor.
const ATTRIBUTE_DIVISOR = 8;
const DAMAGE_DIVISOR = 8;
const RESISTANCE_DIVISOR = 4;
const SKILL_LEVEL_DIVISOR = 32;

type HirelingIds = Partial<Record<Difficulty, number>>;

/** Returns one row per level bracket, or none when `hirelingId` is undefined. */
function getHirelingRows(gameTables: GameTables, hirelingId: number | undefined): TableRow[] {
	if (hirelingId === undefined) {
		return [];
	}
	const rows = gameTables
		.getRows("hireling")
		.filter(
			(row) =>
				getNumber(row, "Version") === EXPANSION_VERSION && getNumber(row, "Id") === hirelingId,
		);
	if (rows.length === 0) {
		throw new RangeError(`hireling (${gameTables.ruleset}) has no row with Id ${hirelingId}`);
	}
	return rows;
}

function listSkillColumnNumbers(row: TableRow): number[] {
	return range(1, SKILL_COLUMN_COUNT + 1).filter((columnNumber) =>
		hasCell(row, `Skill${columnNumber}`),
	);
}

function readBracket(gameTables: GameTables, row: TableRow): LevelBracket {
	return {
		minLevel: getNumber(row, "Level"),
		hp: getNumber(row, "HP"),
		hpPerLevel: getNumber(row, "HP/Lvl"),
		str: getNumber(row, "Str"),
		strPerLevel: getNumber(row, "Str/Lvl") / ATTRIBUTE_DIVISOR,
		dex: getNumber(row, "Dex"),
		dexPerLevel: getNumber(row, "Dex/Lvl") / ATTRIBUTE_DIVISOR,
		defense: getNumber(row, "Defense"),
		defensePerLevel: getNumber(row, "Def/Lvl"),
		attackRating: getNumber(row, "AR"),
		attackRatingPerLevel: getNumber(row, "AR/Lvl"),
		resistance: getNumber(row, "ResistFire"),
		resistancePerLevel: getNumber(row, "ResistFire/Lvl") / RESISTANCE_DIVISOR,
		minDamage: getNumber(row, "Dmg-Min"),
		maxDamage: getNumber(row, "Dmg-Max"),
		damagePerLevel: getNumber(row, "Dmg/Lvl") / DAMAGE_DIVISOR,
		skillLevels: listSkillColumnNumbers(row).map((columnNumber) => ({
			skill: getSkillName(gameTables, getText(row, `Skill${columnNumber}`)),
			level: getNumber(row, `Level${columnNumber}`),
			gainPerLevel: getNumber(row, `LvlPerLvl${columnNumber}`) / SKILL_LEVEL_DIVISOR,
		})),
	};
}

/** Merges the brackets of every hire difficulty. Throws when two of them disagree at one level. */
function buildBrackets(gameTables: GameTables, hirelingIds: HirelingIds): LevelBracket[] {
	const rows = DIFFICULTIES.flatMap((difficulty) =>
		getHirelingRows(gameTables, hirelingIds[difficulty]),
	);
	const brackets = uniqWith(
		rows.map((row) => readBracket(gameTables, row)),
		isEqual,
	);
	if (uniqBy(brackets, "minLevel").length < brackets.length) {
		throw new RangeError(`hirelingIds ${JSON.stringify(hirelingIds)} have conflicting brackets`);
	}
	return sortBy(brackets, "minLevel");
}

function buildSkills(gameTables: GameTables, hirelingIds: HirelingIds): MercenarySkill[] {
	return DIFFICULTIES.flatMap((difficulty) => {
		const skills = getHirelingRows(gameTables, hirelingIds[difficulty]).flatMap((row) =>
			listSkillColumnNumbers(row).map((columnNumber) => ({
				difficulty,
				skill: getSkillName(gameTables, getText(row, `Skill${columnNumber}`)),
				isAura: getNumber(row, `Mode${columnNumber}`) === AURA_MODE,
			})),
		);
		return uniqBy(skills, "skill");
	});
}

export function buildMercenaries(gameTables: GameTables): Mercenary[] {
	return mercenaryFacts.classes.flatMap((classFacts) => {
		const { classId, name, vendorName, armorTypes, gearNote } = classFacts;
		const act = MERCENARY_ACTS.find((knownAct) => knownAct === classFacts.act);
		if (act === undefined) {
			throw new RangeError(`Class "${classId}" has unknown act ${classFacts.act}`);
		}
		const attackClass = attackFacts.classes.find(({ id }) => id === classId);
		if (attackClass === undefined) {
			throw new RangeError(`attack-skills.json has no class "${classId}"`);
		}

		return classFacts.mercenaries.map(({ id, type, hirelingIds }) => ({
			id,
			act,
			name,
			type,
			vendorName,
			classId,
			skills: buildSkills(gameTables, hirelingIds),
			brackets: buildBrackets(gameTables, hirelingIds),
			baseTypes: [...attackClass.weaponTypes, ...armorTypes],
			oneHandedOnly: attackClass.oneHandedOnly ?? false,
			gearNote,
		}));
	});
}
