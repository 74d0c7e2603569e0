import range from "lodash/range";
import type { Dataset } from "@/data/types/dataset";
import { calculateDropChance } from "./calculateDropChance";
import { getDropSettings, type DropInputs } from "./dropInputs";

export const CURVE_MAX_MAGIC_FIND = 1000;
export const MAGIC_FIND_INCREMENT = 50;

export interface MagicFindPoint {
	magicFind: number;
	chance: number;
}

interface MagicFindCurve {
	/** From 0 to `CURVE_MAX_MAGIC_FIND`. */
	points: MagicFindPoint[];
	currentPoint: MagicFindPoint;
	/** At `MAGIC_FIND_INCREMENT` more than the current magic find. */
	incrementedPoint: MagicFindPoint;
}

export function getMagicFindCurve(dataset: Dataset, inputs: DropInputs): MagicFindCurve {
	const calculatePoint = (magicFind: number): MagicFindPoint => ({
		magicFind,
		chance: calculateDropChance(dataset, inputs, [inputs.itemId], {
			...getDropSettings(inputs),
			magicFind,
		}),
	});
	return {
		points: range(0, CURVE_MAX_MAGIC_FIND + 1, MAGIC_FIND_INCREMENT).map(calculatePoint),
		currentPoint: calculatePoint(inputs.mf),
		incrementedPoint: calculatePoint(inputs.mf + MAGIC_FIND_INCREMENT),
	};
}
