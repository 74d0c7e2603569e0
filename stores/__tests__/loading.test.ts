import mapValues from "lodash/mapValues";
import storageV1 from "@/test/fixtures/storage-v1.json";
import { COLD_RUPTURE, EL, HARLEQUIN_CREST, LATENT_COLD_RUPTURE, SPIRIT } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { launchStores, launchStoresAfterFailedRead, waitForWrites } from "@/test/launchStores";
import { createMemoryStorage, createStoredValue } from "@/test/memoryStorage";

jest.useFakeTimers();

it.each([
	{ key: "stash", expected: storageV1.stash.data },
	{ key: "grail", expected: { entries: createEntries(...storageV1.grail.data) } },
	{ key: "favourites", expected: { runewordIds: storageV1.favourites.data } },
	{ key: "dropInputs", expected: storageV1.dropInputs.data },
	{ key: "breakpointInputs", expected: storageV1.breakpointInputs.data },
	{ key: "settings", expected: storageV1.settings.data },
] as const)("opens the version 1 value of $key", async ({ key, expected }) => {
	const stores = await launchStores(
		createMemoryStorage(mapValues(storageV1, (value) => JSON.stringify(value))),
	);

	expect(stores[key].getState()).toEqual(expected);
});

it("shows no toast on a fresh install", async () => {
	const stores = await launchStores(createMemoryStorage());

	expect(stores.toasts.getState().toast).toBeNull();
});

it("writes nothing at start-up", async () => {
	const storage = createMemoryStorage({ grail: "{" });

	await launchStores(storage);
	await waitForWrites();

	expect([...storage.values]).toEqual([["grail", "{"]]);
});

it.each([
	{ name: "malformed JSON", value: "[{" },
	{ name: "a wrong shape", value: createStoredValue({ entries: 5 }) },
	{
		name: "a newer schemaVersion",
		value: JSON.stringify({ schemaVersion: 2, data: [createFind(HARLEQUIN_CREST)] }),
	},
])("starts empty with a toast after $name", async ({ value }) => {
	const stores = await launchStores(createMemoryStorage({ grail: value }));

	expect(stores.grail.getState().entries).toEqual({});
	expect(stores.toasts.getState().toast?.message).toContain("Couldn't read your saved grail");
});

it("shows an error toast after a failed read", async () => {
	const stores = await launchStoresAfterFailedRead(createMemoryStorage());

	expect(stores.toasts.getState().toast?.kind).toBe("error");
});

it("loads the other keys when one is malformed", async () => {
	const stores = await launchStores(
		createMemoryStorage({ grail: "{", favourites: createStoredValue([SPIRIT]) }),
	);

	expect(stores.favourites.getState().runewordIds).toEqual([SPIRIT]);
});

it.each([
	{ key: "stash", data: { counts: { [EL]: 1, r99: 1 } }, expected: { counts: { [EL]: 1 } } },
	{ key: "favourites", data: [SPIRIT, "runeword-9999"], expected: { runewordIds: [SPIRIT] } },
	{ key: "grail", data: [createFind("unique-9999")], expected: { entries: {} } },
] as const)("drops an id of $key that neither game has", async ({ key, data, expected }) => {
	const stores = await launchStores(createMemoryStorage({ [key]: createStoredValue(data) }));

	expect(stores[key].getState()).toEqual(expected);
});

it("keeps the finds that only one game has", async () => {
	const finds = [createFind(COLD_RUPTURE), createFind(LATENT_COLD_RUPTURE)];

	const stores = await launchStores(createMemoryStorage({ grail: createStoredValue(finds) }));

	expect(stores.grail.getState().entries).toEqual(createEntries(...finds));
});
