import sortBy from "lodash/sortBy";
import * as z from "zod/v3";
import { DATASET_VERSION } from "@/data/datasetVersion";
import { parseJson } from "../common/parseJson";
import type { GrailEntries } from "../grail/grailEntries";
import type { RuneCounts } from "../runewords/runeCounts";
import {
	favouritesSchema,
	grailSchema,
	stashSchema,
	timestampSchema,
} from "../userData/collectionSchemas";
import {
	countUnknownIds,
	filterKnownRunes,
	filterKnownRunewords,
	indexKnownEntries,
} from "../userData/knownIds";
import { settingsSchema, type Settings } from "../userData/settings";
import { readTrackerFinds } from "./readTrackerFinds";

export const BACKUP_SCHEMA_VERSION = 1;

/** The user data that a backup holds. */
export interface BackupContent {
	runeCounts: RuneCounts;
	grailEntries: GrailEntries;
	favouriteIds: string[];
	settings: Partial<Pick<Settings, "ruleset" | "appearance">>;
}

export interface ParsedBackup {
	status: "valid";
	content: BackupContent;
	exportedAt: Date;
	skippedIdCount: number;
}

export type BackupRejection =
	| { status: "malformedJson" | "notBackup" | "trackerFile" }
	| { status: "unsupportedVersion"; schemaVersion: number }
	| { status: "invalidField"; path: string; message: string };

const versionSchema = z.object({ schemaVersion: z.number() });

const backupSchema = z.object({
	datasetVersion: z.string(),
	exportedAt: timestampSchema.pipe(z.coerce.date()),
	stash: stashSchema,
	grail: grailSchema,
	favourites: favouritesSchema,
	settings: settingsSchema.pick({ ruleset: true, appearance: true }).partial().nullish(),
});

export function serializeBackup(content: BackupContent, exportedAt: Date): string {
	const backup = {
		schemaVersion: BACKUP_SCHEMA_VERSION,
		datasetVersion: DATASET_VERSION,
		exportedAt: exportedAt.toISOString(),
		stash: { counts: content.runeCounts },
		grail: sortBy(Object.values(content.grailEntries), ({ itemId }) => itemId),
		favourites: content.favouriteIds,
		settings: content.settings,
	};
	return `${JSON.stringify(backup, null, 2)}\n`;
}

/** Validates the whole file. Unknown fields are ignored; unknown ids are skipped and counted. */
export function parseBackup(text: string): ParsedBackup | BackupRejection {
	const json = parseJson(text);
	if (json === undefined) {
		return { status: "malformedJson" };
	}
	const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
	if (schemaVersion === undefined) {
		return { status: readTrackerFinds(json) === null ? "notBackup" : "trackerFile" };
	}
	if (schemaVersion !== BACKUP_SCHEMA_VERSION) {
		return { status: "unsupportedVersion", schemaVersion };
	}
	const result = backupSchema.safeParse(json);
	if (!result.success) {
		const [issue] = result.error.issues;
		return {
			status: "invalidField",
			path: issue?.path.join(".") ?? "",
			message: issue?.message ?? "",
		};
	}

	const { exportedAt, stash, grail, favourites, settings } = result.data;
	return {
		status: "valid",
		content: {
			runeCounts: filterKnownRunes(stash.counts),
			grailEntries: indexKnownEntries(grail),
			favouriteIds: filterKnownRunewords(favourites),
			settings: settings ?? {},
		},
		exportedAt,
		skippedIdCount: countUnknownIds(stash.counts, grail, favourites),
	};
}
