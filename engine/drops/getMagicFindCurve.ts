import range from "lodash/range";
import round from "lodash/round";
import type { Dataset } from "@/data/types/dataset";
import { calculateInputChance } from "./calculateDropChance";
import type { DropInputs } from "./dropInputs";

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
	/** The relative change from `currentPoint` to `incrementedPoint`, to one decimal. */
	gainPercent: number;
}

export function getMagicFindCurve(dataset: Dataset, inputs: DropInputs): MagicFindCurve {
	const calculatePoint = (magicFind: number): MagicFindPoint => ({
		magicFind,
		chance: calculateInputChance(dataset, { ...inputs, mf: magicFind }),
	});
	const currentPoint = calculatePoint(inputs.mf);
	const incrementedPoint = calculatePoint(inputs.mf + MAGIC_FIND_INCREMENT);
	return {
		points: range(0, CURVE_MAX_MAGIC_FIND + 1, MAGIC_FIND_INCREMENT).map(calculatePoint),
		currentPoint,
		incrementedPoint,
		gainPercent: round(100 * (incrementedPoint.chance / currentPoint.chance - 1), 1),
	};
}
