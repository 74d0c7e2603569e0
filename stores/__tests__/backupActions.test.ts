import fc from "fast-check";
import { parseBackup, serializeBackup } from "@/engine/backup/backupFile";
import { backupContentArbitrary } from "@/test/backupArbitraries";
import backupV1 from "@/test/fixtures/backup-v1.json";
import { HARLEQUIN_CREST, STONE_OF_JORDAN } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { launchStores, launchStoresAfterFailedRead } from "@/test/launchStores";
import {
	createMemoryStorage,
	createStoredValue,
	readStoredData,
	type MemoryStorage,
} from "@/test/memoryStorage";
import {
	findUnreadableCollections,
	getBackupContent,
	resetAllData,
	restoreBackupContent,
} from "../backupActions";
import { setGrailEntry } from "../grailStore";

const STORED_FIND = createFind(HARLEQUIN_CREST);
const RESTORED_FIND = createFind(STONE_OF_JORDAN);
const RESTORED_CONTENT = {
	runeCounts: {},
	grailEntries: createEntries(RESTORED_FIND),
	favouriteIds: [],
	settings: {},
};
const ROTW_SETTINGS = createStoredValue({
	ruleset: "rotw",
	appearance: "dark",
	lastExportedAt: null,
});
const BACKUP_TEXT = JSON.stringify(backupV1);

function createStorageWithFind() {
	return createMemoryStorage({ grail: createStoredValue([STORED_FIND]) });
}

/** Restores `text` if it is valid. Returns its content, or null when it is rejected. */
async function restoreText(storage: MemoryStorage, text: string) {
	const result = parseBackup(text);
	if (result.status !== "valid") {
		return null;
	}
	await restoreBackupContent(await launchStores(storage), result.content);
	return result.content;
}

it("brings any state back through backup, restore and a restart", async () => {
	await fc.assert(
		fc.asyncProperty(backupContentArbitrary, async (content) => {
			const storage = createStorageWithFind();

			await restoreText(storage, serializeBackup(content, new Date(0)));

			expect(getBackupContent(await launchStores(storage))).toEqual(content);
		}),
		{ seed: 5, numRuns: 100, endOnFailure: true },
	);
});

it("either restores any text whole, or rejects it with the grail unchanged", async () => {
	const corruptedBackupArbitrary = fc
		.tuple(fc.nat(BACKUP_TEXT.length), fc.nat(4), fc.string({ maxLength: 3 }))
		.map(
			([index, removedCount, insertedText]) =>
				BACKUP_TEXT.slice(0, index) + insertedText + BACKUP_TEXT.slice(index + removedCount),
		);

	await fc.assert(
		fc.asyncProperty(
			fc.oneof(fc.string({ unit: "binary" }), fc.json(), corruptedBackupArbitrary),
			async (text) => {
				const storage = createStorageWithFind();

				const restoredContent = await restoreText(storage, text);

				const { grail } = await launchStores(storage);
				expect(grail.getState().entries).toEqual(
					restoredContent?.grailEntries ?? createEntries(STORED_FIND),
				);
			},
		),
		{ seed: 6, numRuns: 1500 },
	);
});

describe("restoreBackupContent", () => {
	it("does not merge a read that is in flight", async () => {
		const storage = createStorageWithFind();
		const stores = await launchStoresAfterFailedRead(storage);
		void stores.grail.verifyReadable();
		await Promise.resolve();

		await restoreBackupContent(stores, RESTORED_CONTENT);

		expect(readStoredData(storage, "grail")).toEqual([RESTORED_FIND]);
	});

	it("keeps the current game when the backup's ruleset is null", async () => {
		const stores = await launchStores(createMemoryStorage({ settings: ROTW_SETTINGS }));

		await restoreBackupContent(stores, { ...RESTORED_CONTENT, settings: { ruleset: null } });

		expect(stores.settings.getState().ruleset).toBe("rotw");
	});

	it("overwrites an unread value without merging it", async () => {
		const storage = createStorageWithFind();

		await restoreBackupContent(await launchStoresAfterFailedRead(storage), RESTORED_CONTENT);

		expect(readStoredData(storage, "grail")).toEqual([RESTORED_FIND]);
	});

	it("replaces the state in memory even when the writes fail", async () => {
		const storage = createStorageWithFind();
		const stores = await launchStores(storage);
		storage.failsWrites = true;

		await restoreBackupContent(stores, RESTORED_CONTENT);

		expect(stores.grail.getState().entries).toEqual(RESTORED_CONTENT.grailEntries);
	});
});

describe("findUnreadableCollections", () => {
	it("loads settings that a second read can open", async () => {
		const stores = await launchStoresAfterFailedRead(
			createMemoryStorage({ settings: ROTW_SETTINGS }),
		);

		await findUnreadableCollections(stores);

		expect(getBackupContent(stores).settings.ruleset).toBe("rotw");
	});

	it("accepts a grail once a write has replaced its malformed value", async () => {
		const stores = await launchStores(createMemoryStorage({ grail: "{" }));

		setGrailEntry(stores.grail, RESTORED_FIND);

		expect(await findUnreadableCollections(stores)).toEqual([]);
	});

	it("sets hasRecoveryValues after it copies a malformed value", async () => {
		const stores = await launchStores(createMemoryStorage({ grail: "{" }));

		await findUnreadableCollections(stores);

		expect(stores.recovery.getState().hasRecoveryValues).toBe(true);
	});

	it("does not copy the same value twice", async () => {
		const storage = createMemoryStorage({ grail: "{", "grail.recovery": "{" });

		await findUnreadableCollections(await launchStores(storage));

		expect(storage.values.get("grail.recovery")).toBe("{");
	});

	it("loads a grail that a second read can open", async () => {
		const stores = await launchStoresAfterFailedRead(createStorageWithFind());

		await findUnreadableCollections(stores);

		expect(getBackupContent(stores).grailEntries).toEqual(createEntries(STORED_FIND));
	});

	it("reports every collection while reads fail", async () => {
		const storage = createStorageWithFind();
		storage.failsReads = true;

		expect(await findUnreadableCollections(await launchStores(storage))).toEqual([
			"grail",
			"rune stash",
			"favourites",
		]);
	});

	it("reports a malformed grail on every call", async () => {
		const stores = await launchStores(createMemoryStorage({ grail: "{" }));
		await findUnreadableCollections(stores);

		expect(await findUnreadableCollections(stores)).toEqual(["grail"]);
	});
});

it("removes the recovery values on a reset", async () => {
	const storage = createMemoryStorage({ "grail.recovery": "damaged" });

	await resetAllData(await launchStores(storage), storage);

	expect(storage.values.has("grail.recovery")).toBe(false);
});

it("clears hasRecoveryValues on a reset", async () => {
	const storage = createMemoryStorage({ "grail.recovery": "damaged" });
	const stores = await launchStores(storage);

	await resetAllData(stores, storage);

	expect(stores.recovery.getState().hasRecoveryValues).toBe(false);
});

it("erases an unread grail on a reset", async () => {
	const storage = createStorageWithFind();

	await resetAllData(await launchStoresAfterFailedRead(storage), storage);

	expect(readStoredData(storage, "grail")).toEqual([]);
});
