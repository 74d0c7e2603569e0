import type { CalendarDate } from "../common/calendarDates";

export const MAX_NOTE_LENGTH = 200;

export interface GrailEntry {
	itemId: string;
	found: boolean;
	/** The local date of the find; null when it is unknown or the item is not found. */
	foundAt: CalendarDate | null;
	note: string;
}

/** Keyed by item id. An item without an entry is missing. */
export type GrailEntries = Record<string, GrailEntry>;

export function isItemFound(entries: GrailEntries, itemId: string): boolean {
	return entries[itemId]?.found ?? false;
}

export function countFinds(entries: GrailEntries): number {
	return Object.values(entries).filter((entry) => entry.found).length;
}

export function getEntry(entries: GrailEntries, itemId: string): GrailEntry {
	return entries[itemId] ?? { itemId, found: false, foundAt: null, note: "" };
}

/** Returns the entry with the opposite found state. The note is kept either way. */
export function getToggledEntry(entry: GrailEntry, today: CalendarDate): GrailEntry {
	return { ...entry, found: !entry.found, foundAt: entry.found ? null : today };
}

/** Counts code points, not UTF-16 code units, so that an emoji is one character. */
export function getNoteLength(note: string): number {
	return Array.from(note).length;
}

export function truncateNote(note: string): string {
	return Array.from(note).slice(0, MAX_NOTE_LENGTH).join("");
}
