import type { NumberRange } from "@/data/types/game";
import { isIntegerInRange } from "./numberRanges";

/** A message for the user on each invalid field. */
export type FieldErrors<Inputs> = Partial<Record<keyof Inputs, string>>;

export function hasFieldErrors<Inputs>(errors: FieldErrors<Inputs>): boolean {
	return Object.values(errors).some((message) => message !== undefined);
}

/** Returns a message such as "Enter a level from 1 to 99." An unset `value` (null) is valid. */
export function getRangeError(
	value: number | null,
	range: NumberRange,
	fieldName: string,
): string | undefined {
	if (value === null || isIntegerInRange(value, range)) {
		return undefined;
	}
	return `Enter ${fieldName} from ${range.min} to ${range.max}.`;
}
