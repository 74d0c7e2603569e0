import { BER, EL, HARLEQUIN_CREST, SPIRIT, STONE_OF_JORDAN } from "@/test/gameIds";
import { createFind } from "@/test/grailFixtures";
import { launchStores, launchStoresAfterFailedRead, waitForWrites } from "@/test/launchStores";
import { createMemoryStorage, createStoredValue, readStoredData } from "@/test/memoryStorage";
import { toggleFavourite } from "../favouritesStore";
import { setGrailEntry } from "../grailStore";
import { setRuneCount } from "../stashStore";

jest.useFakeTimers();

const OLD_FIND = createFind(HARLEQUIN_CREST);
const NEW_FIND = createFind(STONE_OF_JORDAN);

it("writes a change at once, with its schemaVersion", async () => {
	const storage = createMemoryStorage();
	const stores = await launchStores(storage);

	setGrailEntry(stores.grail, NEW_FIND);
	await waitForWrites();

	expect(storage.values.get("grail")).toBe(JSON.stringify({ schemaVersion: 1, data: [NEW_FIND] }));
});

it("never lets a slow earlier write land last", async () => {
	const storage = createMemoryStorage();
	const stores = await launchStores(storage);
	storage.writeDelaysMs = [500, 1];

	setGrailEntry(stores.grail, OLD_FIND);
	await jest.advanceTimersByTimeAsync(10);
	setGrailEntry(stores.grail, NEW_FIND);
	await waitForWrites();

	expect(readStoredData(storage, "grail")).toEqual([OLD_FIND, NEW_FIND]);
});

it("writes the removal of a favourite", async () => {
	const storage = createMemoryStorage({ favourites: createStoredValue([SPIRIT]) });
	const stores = await launchStores(storage);

	toggleFavourite(stores.favourites, SPIRIT);
	await waitForWrites();

	expect(readStoredData(storage, "favourites")).toEqual([]);
});

describe("after a failed write", () => {
	async function failOneWrite() {
		const storage = createMemoryStorage();
		const stores = await launchStores(storage);
		storage.failsWrites = true;
		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();
		storage.failsWrites = false;
		return { storage, stores };
	}

	it("keeps the change in memory", async () => {
		const { stores } = await failOneWrite();

		expect(stores.grail.getState().entries[STONE_OF_JORDAN]).toEqual(NEW_FIND);
	});

	it("shows an error toast", async () => {
		const { stores } = await failOneWrite();

		expect(stores.toasts.getState().toast?.message).toContain("Couldn't save your grail");
	});

	it("retries on the next change to any key", async () => {
		const { storage, stores } = await failOneWrite();

		setRuneCount(stores.stash, EL, 1);
		await waitForWrites();

		expect(readStoredData(storage, "grail")).toEqual([NEW_FIND]);
	});
});

describe("after a failed read", () => {
	it("merges a new find with the stored ones", async () => {
		const storage = createMemoryStorage({ grail: createStoredValue([OLD_FIND]) });
		const stores = await launchStoresAfterFailedRead(storage);

		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();

		expect(readStoredData(storage, "grail")).toEqual([OLD_FIND, NEW_FIND]);
	});

	it.each([
		{ key: "grail", expected: { ...OLD_FIND, foundAt: "2027-01-09" } },
		{ key: "grail.recovery", expected: OLD_FIND },
	])(
		"has the find of $expected.foundAt in $key when a stored item is ticked again",
		async ({ key, expected }) => {
			const storage = createMemoryStorage({ grail: createStoredValue([OLD_FIND]) });
			const stores = await launchStoresAfterFailedRead(storage);

			setGrailEntry(stores.grail, { ...OLD_FIND, foundAt: "2027-01-09" });
			await waitForWrites();

			expect(readStoredData(storage, key)).toEqual([expected]);
		},
	);

	it("makes no recovery copy for a merge without a conflict", async () => {
		const storage = createMemoryStorage({ grail: createStoredValue([OLD_FIND]) });
		const stores = await launchStoresAfterFailedRead(storage);

		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();

		expect([...storage.values.keys()]).toEqual(["grail"]);
	});

	it("lets a new rune count win over the stored one", async () => {
		const storage = createMemoryStorage({
			stash: createStoredValue({ counts: { [EL]: 5, [BER]: 2 } }),
		});
		const stores = await launchStoresAfterFailedRead(storage);

		setRuneCount(stores.stash, EL, 1);
		await waitForWrites();

		expect(readStoredData(storage, "stash")).toEqual({ counts: { [EL]: 1, [BER]: 2 } });
	});

	it("merges a new favourite with the stored ones", async () => {
		const storage = createMemoryStorage({ favourites: createStoredValue([SPIRIT]) });
		const stores = await launchStoresAfterFailedRead(storage);

		toggleFavourite(stores.favourites, "runeword-1");
		await waitForWrites();

		expect(readStoredData(storage, "favourites")).toEqual([SPIRIT, "runeword-1"]);
	});

	it("replaces the stored settings", async () => {
		const storage = createMemoryStorage({
			settings: createStoredValue({ ruleset: "rotw", appearance: "light", lastExportedAt: null }),
		});
		const stores = await launchStoresAfterFailedRead(storage);

		stores.settings.setState({ appearance: "dark" });
		await waitForWrites();

		expect(readStoredData(storage, "settings")).toEqual({
			ruleset: null,
			appearance: "dark",
			lastExportedAt: null,
		});
	});

	it("treats a second failed read as a failed write", async () => {
		const storage = createMemoryStorage({ grail: createStoredValue([OLD_FIND]) });
		storage.failsReads = true;
		const stores = await launchStores(storage);

		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();

		expect(readStoredData(storage, "grail")).toEqual([OLD_FIND]);
		expect(stores.toasts.getState().toast?.message).toContain("Couldn't save your grail");
	});
});

describe("with a value that cannot be parsed", () => {
	it.each(['{"schemaVersion":1,"data":[{"it', '{"schemaVersion":2,"data":[]}'])(
		"copies %s to the recovery key, then writes",
		async (value) => {
			const storage = createMemoryStorage({ grail: value });
			const stores = await launchStores(storage);

			setGrailEntry(stores.grail, NEW_FIND);
			await waitForWrites();

			expect(Object.fromEntries(storage.values)).toEqual({
				"grail.recovery": value,
				grail: createStoredValue([NEW_FIND]),
			});
		},
	);

	it("keeps the value when the copy fails", async () => {
		const storage = createMemoryStorage({ grail: "damaged" });
		const stores = await launchStores(storage);
		jest.spyOn(storage, "set").mockRejectedValueOnce(new Error("Disk full"));

		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();

		expect(storage.values.get("grail")).toBe("damaged");
	});

	it("keeps an earlier recovery value", async () => {
		const storage = createMemoryStorage({ grail: "second", "grail.recovery": "first" });
		const stores = await launchStores(storage);

		setGrailEntry(stores.grail, NEW_FIND);
		await waitForWrites();

		expect(storage.values.get("grail.recovery")).toBe("first\nsecond");
	});
});
