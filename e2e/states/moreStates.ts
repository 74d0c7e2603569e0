import { readFileSync } from "node:fs";
import { openScreen, openTab, pickFile, pressButton } from "../actions";
import type { ScreenState } from "./screenState";

export const MORE_STATES: ScreenState[] = [
	{
		name: "more",
		navigate: (page) => openTab(page, "More"),
	},
	{
		name: "more-game",
		navigate: (page) => openScreen(page, "More", "Game"),
	},
	{
		name: "more-appearance",
		navigate: (page) => openScreen(page, "More", "Appearance"),
	},
	{
		name: "more-reset",
		navigate: (page) => openScreen(page, "More", "Reset all data"),
	},
	{
		name: "more-restore",
		navigate: async (page) => {
			await openTab(page, "More");
			await pickFile(page, "Restore", readFileSync("test/fixtures/backup-v1.json", "utf8"));
		},
	},
	{
		name: "more-restore-rejected",
		navigate: async (page) => {
			await openTab(page, "More");
			await pickFile(page, "Restore", "not json");
		},
	},
	{
		name: "more-import",
		navigate: async (page) => {
			await openTab(page, "More");
			await pickFile(
				page,
				"Import",
				readFileSync("test/reference/cases/d2-holy-grail-export.json", "utf8"),
			);
		},
	},
	{
		name: "more-recovery",
		scenario: "malformed",
		navigate: (page) => openScreen(page, "More", "Backup"),
	},
	{
		name: "about",
		navigate: (page) => openScreen(page, "More", "About"),
	},
	{
		name: "storage-read-failure",
		scenario: "failing-reads",
	},
	{
		name: "storage-write-failure",
		scenario: "failing-writes",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await pressButton(page, "Increase El");
		},
	},
	{
		name: "render-error",
		scenario: "render-error",
		navigate: (page) => openTab(page, "Grail"),
	},
];
