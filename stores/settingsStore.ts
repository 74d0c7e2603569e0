import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/engine/userData/settings";
import type { StorageFormat } from "./persistence/storageFormat";

export const SETTINGS_FORMAT: StorageFormat<Settings> = {
	key: "settings",
	label: "settings",
	emptyState: DEFAULT_SETTINGS,
	schema: settingsSchema,
	getData: (state) => state,
};
