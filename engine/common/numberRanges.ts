import * as z from "zod/v3";
import type { NumberRange } from "@/data/types/game";

export function isIntegerInRange(value: number, { min, max }: NumberRange): boolean {
	return Number.isInteger(value) && value >= min && value <= max;
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
	return z.number().int().min(min).max(max);
}
