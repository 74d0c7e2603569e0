import { createLookup } from "./createLookup";

export const { get: getMonster } = createLookup(
	"monster",
	(dataset) => dataset.monsters,
	(monster) => monster.id,
);

export const { find: findTreasureClass, get: getTreasureClass } = createLookup(
	"treasure class",
	(dataset) => dataset.treasureClasses,
	(treasureClass) => treasureClass.id,
);

export const { get: getTerrorZoneRules } = createLookup(
	"terror zone difficulty",
	(dataset) => dataset.terrorZones,
	(rules) => rules.difficulty,
);

export const { get: getItemDropRule } = createLookup(
	"item drop rule",
	(dataset) => dataset.itemDropRules,
	(rule) => rule.itemId,
);

export const { find: findMiscItem } = createLookup(
	"miscellaneous item",
	(dataset) => dataset.miscItems,
	(miscItem) => miscItem.code,
);
