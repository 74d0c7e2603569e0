import * as z from "zod/v3";
import { createIntegerSchema } from "../common/numberRanges";
import { getNoteLength, MAX_NOTE_LENGTH } from "../grail/grailEntries";
import { RUNE_COUNT_RANGE } from "../runewords/runeCounts";

// Stored values and backup files share these shapes.

const CALENDAR_DATE_LENGTH = "YYYY-MM-DD".length;

/** An ISO 8601 timestamp. A space may stand for the "T". */
export const timestampSchema = z
	.string()
	.transform((text) => text.replace(" ", "T"))
	.pipe(z.string().datetime({ offset: true, local: true }));

/** Accepts a full timestamp as its date part. */
const calendarDateSchema = z
	.union([z.string().date(), timestampSchema])
	.transform((text) => text.slice(0, CALENDAR_DATE_LENGTH));

export const stashSchema = z.object({ counts: z.record(createIntegerSchema(RUNE_COUNT_RANGE)) });

export const grailSchema = z.array(
	z.object({
		itemId: z.string(),
		found: z.boolean(),
		foundAt: calendarDateSchema.nullable(),
		note: z
			.string()
			.refine(
				(note) => getNoteLength(note) <= MAX_NOTE_LENGTH,
				`Note must have at most ${MAX_NOTE_LENGTH} characters`,
			),
	}),
);

export const favouritesSchema = z.array(z.string());
