import clamp from "lodash/clamp";
import type { NumberRange } from "@/data/types/game";
import type { GameTables } from "../tables/gameTables";
import { getSkillRow } from "../tables/skillRows";
import { getNumber, type TableRow } from "../tables/tableRow";
import type { Property } from "./properties";
import { createRange, ETHEREAL_STAT, mapRange, type Stat } from "./stat";

const MAX_ITEM_LEVEL = 99;
const MAX_SCALED_SKILL_LEVEL = 20;

/** The limits that the item places on its properties. */
export interface ItemLimits {
	maxSockets: number;
	minItemLevel: number;
}

/** The `func#`, `stat#` and `val#` cells of one column number in a `properties` row. */
interface PropertyFunction {
	functionId: number;
	statName: string;
	constant: number;
}

function getScaledSkillLevels(skillRow: TableRow, minItemLevel: number): NumberRange {
	const requiredLevel = getNumber(skillRow, "reqlevel");
	return mapRange(createRange(minItemLevel, MAX_ITEM_LEVEL), (itemLevel) =>
		clamp(Math.trunc((itemLevel - requiredLevel) / 4) + 1, 1, MAX_SCALED_SKILL_LEVEL),
	);
}

export function applyPropertyFunction(
	gameTables: GameTables,
	{ functionId, statName: name, constant }: PropertyFunction,
	{ code, param, min, max }: Property,
	limits: ItemLimits,
): Stat {
	const value = createRange(min, max);
	const getSkillId = (): number => getNumber(getSkillRow(gameTables, param), "*Id");

	switch (functionId) {
		case 1:
		case 2:
		case 3:
		case 8:
		case 13:
			return { name, value };
		case 5:
			return { name: "mindamage", value };
		case 6:
			return { name: "maxdamage", value };
		case 7:
			return { name: "item_maxdamage_percent", value };
		// param is a skill tab (10) or a monster (24).
		case 10:
		case 24:
			return { name, value, parameter: Number(param) };
		// Chance to cast: min is the chance, max the skill level (0 scales with the item level).
		case 11: {
			const skillLevel =
				max === 0
					? getScaledSkillLevels(getSkillRow(gameTables, param), limits.minItemLevel)
					: createRange(max);
			return { name, value: createRange(min), parameter: getSkillId(), skillLevel };
		}
		// A random skill: min to max is the range of skill ids, param the bonus.
		case 12:
			return { name, value: createRange(Number(param)), parameter: min, hasRandomParameter: true };
		case 14: {
			const sockets = max === 0 ? createRange(Number(param)) : value;
			return { name, value: mapRange(sockets, (count) => Math.min(count, limits.maxSockets)) };
		}
		// The lower (15) and upper (16) end of a damage pair.
		case 15:
			return { name, value: createRange(min) };
		case 16:
			return { name, value: createRange(max) };
		case 17:
			return { name, value: Number(param) === 0 ? value : createRange(Number(param)) };
		// Charges: min is the charge count, max the skill level.
		case 19:
			return {
				name,
				value: createRange(min),
				parameter: getSkillId(),
				skillLevel: createRange(max),
			};
		case 20:
			return { name: "item_indesctructible", value: createRange(1) };
		// Class skills: constant is the class id.
		case 21:
			return { name, value, parameter: constant };
		case 22:
			return { name, value, parameter: getSkillId() };
		case 23:
			return { name: ETHEREAL_STAT, value: createRange(1) };
		// Skills of a random class: min to max is the range of class ids, constant the bonus.
		case 36:
			return { name, value: createRange(constant), parameter: min, hasRandomParameter: true };
		default:
			throw new RangeError(`Unknown function ${functionId} in property "${code}"`);
	}
}
