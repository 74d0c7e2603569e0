import { screen } from "@testing-library/react-native";
import mapValues from "lodash/mapValues";
import { createPickedFile } from "../createTestServices";
import backupV1 from "../fixtures/backup-v1.json";
import { BER, HARLEQUIN_CREST, SPIRIT } from "../gameIds";
import { createFind } from "../grailFixtures";
import {
	createMemoryStorage,
	createStoredValue,
	readStoredData,
	type MemoryStorage,
} from "../memoryStorage";
import trackerFile from "../reference/cases/d2-holy-grail-export.json";
import { renderApp, renderAppWithData } from "../renderApp";
import { openScreen, openTab, pressButton } from "../userActions";

const FIND = createFind(HARLEQUIN_CREST, { note: "Mine" });
const COLLECTION = { grail: [FIND], stash: { counts: { [BER]: 2 } }, favourites: [SPIRIT] };

function readCollection(storage: MemoryStorage) {
	return mapValues(COLLECTION, (_data, key) => readStoredData(storage, key));
}

/** Opens More on a stored collection. The file picker returns `pickedText`, or is cancelled. */
async function openMore(pickedText?: string) {
	const services = await renderAppWithData(COLLECTION);
	services.files.pickFile.mockResolvedValue(
		pickedText === undefined ? null : createPickedFile(pickedText),
	);
	await openTab("More");
	return services;
}

async function launchAfterFailedRead() {
	const storage = createMemoryStorage({ grail: createStoredValue([FIND]) });
	storage.failsReads = true;
	const services = await renderApp({ storage });
	storage.failsReads = false;
	return services;
}

async function resetAllData() {
	await pressButton("Reset all data");
	await pressButton("Erase everything");
}

async function restoreBackup() {
	await pressButton("Restore");
	await pressButton("Restore backup");
}

it("erases the collection on Reset all data", async () => {
	const { storage } = await openMore();

	await resetAllData();

	expect(readCollection(storage)).toEqual({ grail: [], stash: { counts: {} }, favourites: [] });
});

it("closes an open calculator on Reset all data", async () => {
	await renderApp();
	await openScreen("Calculators", "Drop calculator");
	await openTab("More");

	await resetAllData();
	await openTab("Calculators");

	expect(screen.getByText("How likely is it, and where?")).toBeOnTheScreen();
});

it("brings everything back after export, reset and restore (acceptance 10)", async () => {
	const { storage, files } = await openMore();
	await pressButton("Backup");
	await resetAllData();
	files.pickFile.mockResolvedValue(createPickedFile(files.shareJsonFile.mock.lastCall?.[1] ?? ""));

	await restoreBackup();

	expect(readCollection(storage)).toEqual(COLLECTION);
});

describe("Backup", () => {
	it("records when it last exported", async () => {
		await openMore();

		await pressButton("Backup");

		expect(screen.getByText("Last exported today")).toBeOnTheScreen();
	});

	it("shows an error and records no export when sharing fails", async () => {
		const { files } = await openMore();
		files.shareJsonFile.mockRejectedValue(new Error("Disk full"));

		await pressButton("Backup");

		expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't export/);
		expect(screen.getByText("Never exported")).toBeOnTheScreen();
	});

	it("refuses to export a grail that it could not read", async () => {
		const { files } = await renderApp({ storage: createMemoryStorage({ grail: "damaged" }) });

		await openScreen("More", "Backup");

		expect(screen.getByRole("alert")).toHaveTextContent(/No backup was made/);
		expect(files.shareJsonFile).not.toHaveBeenCalled();
	});
});

describe("Restore", () => {
	it.each([
		{ name: "a non-JSON file (acceptance 11)", text: "hello", expectedMessage: /isn't valid JSON/ },
		{
			name: "another schemaVersion",
			text: JSON.stringify({ ...backupV1, schemaVersion: 2 }),
			expectedMessage: /format version 2/,
		},
		{
			name: "a wrong shape",
			text: JSON.stringify({ ...backupV1, favourites: 1 }),
			expectedMessage: /damaged at favourites/,
		},
		{
			name: "another tracker's file",
			text: JSON.stringify(trackerFile),
			expectedMessage: /Import from another tracker/,
		},
	])("rejects $name and changes nothing", async ({ text, expectedMessage }) => {
		const { storage } = await openMore(text);

		await pressButton("Restore");

		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
		expect(readCollection(storage)).toEqual(COLLECTION);
	});

	it("rejects a file over 5 MB without reading it", async () => {
		const { files } = await openMore();
		const readText = jest.fn();
		files.pickFile.mockResolvedValue({ sizeInBytes: 5 * 1024 * 1024 + 1, readText });

		await pressButton("Restore");

		expect(screen.getByRole("alert")).toHaveTextContent(/over 5 MB/);
		expect(readText).not.toHaveBeenCalled();
	});

	it("shows an error when the file cannot be read", async () => {
		const { files } = await openMore();
		files.pickFile.mockResolvedValue({
			sizeInBytes: 1,
			readText: () => Promise.reject(new Error("Denied")),
		});

		await pressButton("Restore");

		expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't read that file/);
	});

	it("does nothing when the picker is cancelled", async () => {
		await openMore();

		await pressButton("Restore");

		expect(screen.queryByRole("alert")).toBeNull();
	});

	it("compares the phone with the file before it changes anything", async () => {
		const { storage } = await openMore(JSON.stringify(backupV1));

		await pressButton("Restore");

		expect(screen.getByLabelText("Grail finds: 1 now, 2 in the backup")).toBeOnTheScreen();
		expect(readCollection(storage)).toEqual(COLLECTION);
	});

	it("counts the finds that could not be read at start-up in the comparison", async () => {
		const { files } = await launchAfterFailedRead();
		files.pickFile.mockResolvedValue(createPickedFile(JSON.stringify(backupV1)));

		await openScreen("More", "Restore");

		expect(screen.getByLabelText("Grail finds: 1 now, 2 in the backup")).toBeOnTheScreen();
	});

	it("says when the backup switches the game", async () => {
		await openMore(JSON.stringify(backupV1));

		await pressButton("Restore");

		expect(screen.getByText(/It switches the game to Reign of the Warlock/)).toBeOnTheScreen();
	});

	it("counts unknown ids in the toast", async () => {
		await openMore(JSON.stringify({ ...backupV1, grail: [createFind("unique-9999")] }));

		await restoreBackup();

		expect(screen.getByRole("alert")).toHaveTextContent("Backup restored. 1 unknown item skipped.");
	});

	it("shows an error, not a success, when a write fails", async () => {
		const { storage } = await openMore(JSON.stringify(backupV1));
		storage.failsWrites = true;

		await restoreBackup();

		expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
	});
});

describe("Import from another tracker", () => {
	it("reports what it added and skipped", async () => {
		await openMore(JSON.stringify(trackerFile));

		await pressButton("Import from another tracker");

		expect(screen.root).toHaveTextContent(/9Added1Already found1Skipped.*Ring That Does Not Exist/);
	});

	it("keeps the date and note of a find that could not be read at start-up", async () => {
		const { files, storage } = await launchAfterFailedRead();
		files.pickFile.mockResolvedValue(createPickedFile(JSON.stringify(trackerFile)));

		await openScreen("More", "Import from another tracker");

		expect(readStoredData(storage, "grail")).toEqual(
			expect.arrayContaining([FIND, createFind("set-3", { foundAt: null })]),
		);
	});

	it("points to Restore for a Grailstone backup", async () => {
		await openMore(JSON.stringify(backupV1));

		await pressButton("Import from another tracker");

		expect(screen.getByRole("alert")).toHaveTextContent(/Use “Restore”/);
	});
});

it("exports a recovery value", async () => {
	const { files } = await renderApp({
		storage: createMemoryStorage({ "grail.recovery": "damaged" }),
	});

	await openScreen("More", "Export unreadable data");

	expect(JSON.parse(files.shareJsonFile.mock.lastCall?.[1] ?? "")).toEqual({ grail: "damaged" });
});
