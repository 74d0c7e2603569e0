import type { Difficulty } from "./game";

export const DAMAGE_TYPES = ["physical", "magic", "fire", "lightning", "cold", "poison"] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

export interface Area {
	id: string;
	name: string;
	act: number;
	levels: Record<Difficulty, number>;
	/** The area opens only in Hell, so its other two levels have no use. */
	hellOnly: boolean;
	/** Damage types that some randomly spawned ordinary monster is immune to in Hell. */
	hellImmunities: DamageType[];
}
