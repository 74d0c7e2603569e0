import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import * as z from "zod/v3";
import type { TerrorZoneRules } from "@/data/types/drops";
import { DIFFICULTIES } from "@/data/types/game";
import type { GameTables } from "../tables/gameTables";

const difficultySchema = z.object({
	defaults: z.object({
		boost_level: z.number(),
		bound_incl_min: z.number(),
		bound_incl_max: z.number(),
		herald_tiers: z
			.array(z.object({ herald_treasure_class_level_boost: z.number().default(0) }))
			.default([]),
	}),
});

const gameSchema = z.object({
	normal: difficultySchema,
	nightmare: difficultySchema,
	hell: difficultySchema,
});

const configurationSchema = z.object({
	game_difficulties: z.object({ expansion: gameSchema, rotw: gameSchema }),
	zones: z.array(z.object({ levels: z.array(z.object({ level_id: z.number() })) })),
});

const fileSchema = z.object({ desecrated_zones: z.tuple([configurationSchema]).rest(z.unknown()) });

export function buildTerrorZones(gameTables: GameTables): TerrorZoneRules[] {
	const [configuration] = fileSchema.parse(gameTables.readJson("desecratedzones")).desecrated_zones;
	const game = configuration.game_difficulties[gameTables.ruleset === "lod" ? "expansion" : "rotw"];
	const areaIds = configuration.zones.flatMap((zone) => zone.levels.map((level) => level.level_id));

	return DIFFICULTIES.map((difficulty) => {
		const { defaults } = game[difficulty];
		return {
			difficulty,
			areaIds: sortBy(uniq(areaIds)),
			levelBonus: defaults.boost_level,
			levelRange: { min: defaults.bound_incl_min, max: defaults.bound_incl_max },
			heraldUpgradeBonuses: defaults.herald_tiers.map(
				(tier) => tier.herald_treasure_class_level_boost,
			),
		};
	});
}
