import type { DamageType } from "@/data/types/areas";

const ACT_NUMERALS = ["I", "II", "III", "IV", "V"];

export const DAMAGE_TYPE_LABELS: Record<DamageType, string> = {
	physical: "Physical",
	magic: "Magic",
	fire: "Fire",
	lightning: "Lightning",
	cold: "Cold",
	poison: "Poison",
};

export function formatAct(act: number): string {
	return `Act ${ACT_NUMERALS[act - 1] ?? act}`;
}
