import * as z from "zod/v3";

/** An item that another tracker marks as found, under that tracker's name for it. */
export interface TrackerFind {
	name: string;
	note: string;
}

// In a d2-holy-grail file an entry is identified by its depth, because an untouched entry is `{}`.
const UNIQUE_ENTRY_DEPTH = 4;
const SET_ENTRY_DEPTH = 2;

const FACET_GROUP = "rainbow facet (jewel)";
const FACET_TRIGGERS = new Map([
	["die", "Death"],
	["level up", "Level-Up"],
]);

const groupSchema = z.record(z.unknown());

const entrySchema = z.object({
	wasFound: z.union([z.boolean(), z.number()]),
	note: z.string().catch(""),
});

const treeSchema = z
	.object({ uniques: groupSchema.optional(), sets: groupSchema.optional() })
	.refine(({ uniques, sets }) => uniques !== undefined || sets !== undefined);

/** The second form is the file that d2-holy-grail saves after a sync conflict. */
const webTrackerSchema = z.union([
	treeSchema,
	z.object({ grailData: treeSchema }).transform(({ grailData }) => grailData),
]);

const desktopTrackerSchema = z.object({ items: groupSchema, ethItems: groupSchema.optional() });

/** A Rainbow Facet's key is only its element; its trigger is the group above. */
function getEntryName(path: string[]): string {
	const key = path.at(-1) ?? "";
	if (path.at(-3) !== FACET_GROUP) {
		return key;
	}
	const element = key === "Light" ? "Lightning" : key;
	return `Rainbow Facet (${element}, ${FACET_TRIGGERS.get(path.at(-2) ?? "") ?? "unknown kind"})`;
}

function listTreeFinds(node: unknown, entryDepth: number, path: string[]): TrackerFind[] {
	if (path.length < entryDepth) {
		const children = Object.entries(groupSchema.safeParse(node).data ?? {});
		return children.flatMap(([key, child]) => listTreeFinds(child, entryDepth, [...path, key]));
	}
	const entry = entrySchema.safeParse(node).data;
	return entry && Number(entry.wasFound) > 0
		? [{ name: getEntryName(path), note: entry.note }]
		: [];
}

/** Reads a file of d2-holy-grail or d2rHolyGrail. Returns null when `json` is neither. */
export function readTrackerFinds(json: unknown): TrackerFind[] | null {
	const tree = webTrackerSchema.safeParse(json).data;
	if (tree !== undefined) {
		return [
			...listTreeFinds(tree.uniques, UNIQUE_ENTRY_DEPTH, []),
			...listTreeFinds(tree.sets, SET_ENTRY_DEPTH, []),
		];
	}
	const itemLists = desktopTrackerSchema.safeParse(json).data;
	if (itemLists !== undefined) {
		return Object.keys({ ...itemLists.items, ...itemLists.ethItems }).map((name) => ({
			name,
			note: "",
		}));
	}
	return null;
}
