import type { StatLine } from "@/data/types/catalogue";
import type { NumberRange } from "@/data/types/game";

// Until `createStatLine` converts them to spans, rolled ranges are enclosed in these characters.
const ROLL_START = "«";
const ROLL_END = "»";

const PLACEHOLDER_PATTERN = /%%|%\+?[dis\d]/g;

type TemplateArgument = NumberRange | string;

function formatRange(
	{ min, max }: NumberRange,
	isSigned: boolean,
	isBesideHyphen: boolean,
): string {
	const plusSign = isSigned && min >= 0 ? "+" : "";
	if (min === max) {
		return `${plusSign}${min}`;
	}
	if (max <= 0) {
		return `-(${ROLL_START}${Math.abs(max)}-${Math.abs(min)}${ROLL_END})`;
	}
	const roll = `${ROLL_START}${min}-${max}${ROLL_END}`;
	return isBesideHyphen ? `(${roll})` : `${plusSign}${roll}`;
}

/** Substitutes `templateArguments`, in order, for the printf-style placeholders of `template`. */
export function fillTemplate(template: string, ...templateArguments: TemplateArgument[]): string {
	const remainingArguments = [...templateArguments];
	return template.replace(PLACEHOLDER_PATTERN, (placeholder: string, offset: number) => {
		if (placeholder === "%%") {
			return "%";
		}
		const argument = remainingArguments.shift();
		if (argument === undefined) {
			throw new RangeError(
				`Template "${template}" has more than ${templateArguments.length} placeholders`,
			);
		}
		if (typeof argument === "string") {
			return argument;
		}
		const isBesideHyphen =
			template[offset - 1] === "-" || template[offset + placeholder.length] === "-";
		return formatRange(argument, placeholder.includes("+"), isBesideHyphen);
	});
}

/** Converts the output of `fillTemplate` to a stat line. `value` is null for a line without one. */
export function createStatLine(markedText: string, value: NumberRange | null): StatLine {
	const rollSpans: [number, number][] = [];
	let text = "";
	let rollStartIndex = 0;

	for (const character of markedText) {
		if (character === ROLL_START) {
			rollStartIndex = text.length;
		} else if (character === ROLL_END) {
			rollSpans.push([rollStartIndex, text.length]);
		} else {
			text += character;
		}
	}
	const line = { text, min: value?.min ?? null, max: value?.max ?? null };
	return rollSpans.length > 0 ? { ...line, rollSpans } : line;
}
