import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import type { BaseCategory, BaseItem, Slot, SocketLimit } from "@/data/types/catalogue";
import type { NumberRange } from "@/data/types/game";
import {
	getBaseName,
	getBaseTier,
	getTypeCodes,
	getTypeRow,
	THROWING_POTION_TYPE,
} from "../tables/baseRows";
import { getClassRow } from "../tables/classRows";
import type { GameTables } from "../tables/gameTables";
import { getFlag, getNumber, getText, hasCell, type TableRow } from "../tables/tableRow";

const SLOTS_BY_TYPE: Record<string, Slot> = {
	weap: "weapon",
	shld: "shield",
	helm: "helm",
	tors: "armor",
	glov: "gloves",
	belt: "belt",
	boot: "boots",
	amul: "amulet",
	ring: "ring",
	char: "charm",
	jewl: "jewel",
};

const CATEGORIES_BY_TYPE: Record<string, BaseCategory> = {
	tors: "bodyArmor",
	helm: "helm",
	circ: "circlet",
	phlm: "barbarianHelm",
	pelt: "pelt",
	shie: "shield",
	ashd: "paladinShield",
	head: "shrunkenHead",
	grim: "grimoire",
	glov: "gloves",
	belt: "belt",
	boot: "boots",
	swor: "sword",
	axe: "axe",
	mace: "mace",
	hamm: "hammer",
	club: "club",
	scep: "scepter",
	pole: "polearm",
	spea: "spear",
	aspe: "spear",
	knif: "dagger",
	h2h: "claw",
	h2h2: "claw",
	staf: "staff",
	wand: "wand",
	orb: "orb",
	bow: "bow",
	abow: "bow",
	xbow: "crossbow",
	jave: "javelin",
	ajav: "javelin",
	taxe: "throwingAxe",
	tkni: "throwingKnife",
	amul: "amulet",
	ring: "ring",
	scha: "charm",
	mcha: "charm",
	lcha: "charm",
	csch: "charm",
	jewl: "jewel",
	cjwl: "jewel",
};

// The bases of the Colossal jewels and of the Renewed sunder charms.
const UNIQUE_ONLY_TYPES = ["cjwl", "csch"];

function findSlot(gameTables: GameTables, row: TableRow): Slot | undefined {
	return getTypeCodes(gameTables, getText(row, "type"))
		.map((typeCode) => SLOTS_BY_TYPE[typeCode])
		.find((slot) => slot !== undefined);
}

function buildSocketLimits(row: TableRow, typeRow: TableRow): SocketLimit[] {
	const inventoryCellCount = getNumber(row, "invwidth") * getNumber(row, "invheight");
	const baseLimit = Math.min(getNumber(row, "gemsockets"), inventoryCellCount);
	const minItemLevels = [
		1,
		getNumber(typeRow, "MaxSocketsLevelThreshold1") + 1,
		getNumber(typeRow, "MaxSocketsLevelThreshold2") + 1,
	];
	const limits = minItemLevels.map((minItemLevel, index) => ({
		minItemLevel,
		sockets: Math.min(baseLimit, getNumber(typeRow, `MaxSockets${index + 1}`)),
	}));
	return uniqBy(limits, "sockets").filter(({ sockets }) => sockets > 0);
}

function readRange(row: TableRow, minColumn: string, maxColumn: string): NumberRange | undefined {
	const range = { min: getNumber(row, minColumn), max: getNumber(row, maxColumn) };
	return range.max > 0 ? range : undefined;
}

export function buildBaseItem(gameTables: GameTables, row: TableRow): BaseItem {
	const type = getText(row, "type");
	const category = CATEGORIES_BY_TYPE[type];
	const slot = findSlot(gameTables, row);
	if (category === undefined || slot === undefined) {
		throw new RangeError(`Base "${row.key}" has unknown type "${type}"`);
	}
	const typeRow = getTypeRow(gameTables, row);
	const socketLimits = buildSocketLimits(row, typeRow);

	return {
		code: getText(row, "code"),
		name: getBaseName(gameTables, row),
		type,
		category,
		slot,
		tier: getBaseTier(row),
		level: getNumber(row, "level"),
		reqLevel: getNumber(row, "levelreq"),
		reqStrength: getNumber(row, "reqstr"),
		reqDexterity: getNumber(row, "reqdex"),
		maxSockets: socketLimits.at(-1)?.sockets ?? 0,
		socketLimits,
		isUniqueOnly: UNIQUE_ONLY_TYPES.includes(type) || undefined,
		className: hasCell(typeRow, "Class")
			? getText(getClassRow(gameTables, getText(typeRow, "Class")), "class")
			: undefined,
		defense: readRange(row, "minac", "maxac"),
		// On shields and boots, mindam and maxdam hold Smite and kick damage.
		oneHandDamage: slot === "weapon" ? readRange(row, "mindam", "maxdam") : undefined,
		twoHandDamage: readRange(row, "2handmindam", "2handmaxdam"),
		throwDamage: readRange(row, "minmisdam", "maxmisdam"),
	};
}

export function buildBaseItems(gameTables: GameTables): BaseItem[] {
	const equipmentRows = [...gameTables.getRows("weapons"), ...gameTables.getRows("armor")].filter(
		(row) => getFlag(row, "spawnable") && getText(row, "type") !== THROWING_POTION_TYPE,
	);
	const accessoryRows = gameTables
		.getRows("misc")
		.filter((row) => !getFlag(row, "quest") && findSlot(gameTables, row) !== undefined);
	const baseItems = [...equipmentRows, ...accessoryRows].map((row) =>
		buildBaseItem(gameTables, row),
	);
	return sortBy(baseItems, ["level", "name", "code"]);
}
