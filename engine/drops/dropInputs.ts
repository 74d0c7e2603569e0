import * as z from "zod/v3";
import { MONSTER_VARIANTS } from "@/data/types/drops";
import { CHARACTER_LEVEL_RANGE, DIFFICULTIES, type NumberRange } from "@/data/types/game";
import { getRangeError, hasFieldErrors, type FieldErrors } from "../common/fieldErrors";
import { formatCount } from "../common/formatNumbers";
import { createIntegerSchema, isIntegerInRange } from "../common/numberRanges";
import type { DropSettings } from "./types";

export const MAGIC_FIND_RANGE: NumberRange = { min: 0, max: 9999 };
export const PLAYER_COUNT_RANGE: NumberRange = { min: 1, max: 8 };
export const HERALD_TIER_RANGE: NumberRange = { min: 1, max: 5 };

const dropInputsShape = z.object({
	monsterId: z.string(),
	difficulty: z.enum(DIFFICULTIES),
	variant: z.enum(MONSTER_VARIANTS),
	areaId: z.number().nullable(),
	/** The id of a unique or set item, or a base code. */
	itemId: z.string(),
	mf: z.number(),
	players: z.number(),
	partyNear: z.number(),
	ladder: z.boolean(),
	questDrop: z.boolean(),
	terrorCharacterLevel: z.number().nullable(),
	heraldTier: createIntegerSchema(HERALD_TIER_RANGE).nullable(),
});

/** The drop calculator's inputs, as they are stored. */
export type DropInputs = z.infer<typeof dropInputsShape>;

/** Harlequin Crest from Hell Mephisto. */
export const DEFAULT_DROP_INPUTS: DropInputs = {
	monsterId: "mephisto",
	difficulty: "hell",
	variant: "boss",
	areaId: 102,
	itemId: "unique-248",
	mf: 0,
	players: 1,
	partyNear: 1,
	ladder: true,
	questDrop: false,
	terrorCharacterLevel: null,
	heraldTier: null,
};

function getPlayerCountError(count: number, noun: string): string | undefined {
	const { min, max } = PLAYER_COUNT_RANGE;
	return isIntegerInRange(count, PLAYER_COUNT_RANGE)
		? undefined
		: `Enter ${min} to ${max} ${noun}.`;
}

export function validateDropInputs({
	mf,
	players,
	partyNear,
	terrorCharacterLevel,
}: DropInputs): FieldErrors<DropInputs> {
	const playersError = getPlayerCountError(players, "players");
	const isPartyTooLarge = playersError === undefined && partyNear > players;
	return {
		mf: getRangeError(mf, MAGIC_FIND_RANGE, "magic find"),
		players: playersError,
		partyNear: isPartyTooLarge
			? `Party near can't be more than the ${formatCount(players, "player")} in the game.`
			: getPlayerCountError(partyNear, "party members"),
		terrorCharacterLevel: getRangeError(
			terrorCharacterLevel,
			CHARACTER_LEVEL_RANGE,
			"a character level",
		),
	};
}

export const dropInputsSchema = dropInputsShape.refine(
	(inputs) => !hasFieldErrors(validateDropInputs(inputs)),
);

export function getDropSettings(inputs: DropInputs): DropSettings {
	const { mf, players, partyNear, ladder, questDrop, terrorCharacterLevel, heraldTier } = inputs;
	return { magicFind: mf, players, partyNear, ladder, questDrop, terrorCharacterLevel, heraldTier };
}
