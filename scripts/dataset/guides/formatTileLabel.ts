import recipeFacts from "../facts/cube-recipes.json";

// Four ingredients and a result with lines of this length fit side by side on most phones.
const MAX_LINE_LENGTH = 10;
const RUNE_SUFFIX = / Rune$/;

const SHORT_LABELS: Record<string, string> = recipeFacts.shortLabels;

/** Shortens `name` and breaks it into lines. A word longer than a line stays whole. */
export function formatTileLabel(name: string): string {
	const shortName = SHORT_LABELS[name] ?? name.replace(RUNE_SUFFIX, "");
	const lines: string[] = [];
	for (const word of shortName.split(" ")) {
		const lastLine = lines.at(-1);
		if (lastLine !== undefined && `${lastLine} ${word}`.length <= MAX_LINE_LENGTH) {
			lines[lines.length - 1] = `${lastLine} ${word}`;
		} else {
			lines.push(word);
		}
	}
	return lines.join("\n");
}
