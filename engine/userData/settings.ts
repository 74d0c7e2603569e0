import * as z from "zod/v3";
import { RULESETS, type Ruleset } from "@/data/types/game";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const DEFAULT_RULESET: Ruleset = "lod";

export const settingsSchema = z.object({
	/** Null until the player has chosen a game. */
	ruleset: z.enum(RULESETS).nullable(),
	appearance: z.enum(APPEARANCES),
	lastExportedAt: z.string().datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
	ruleset: null,
	appearance: "system",
	lastExportedAt: null,
};
