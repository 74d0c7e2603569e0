import compact from "lodash/compact";
import { formatCount } from "../common/formatNumbers";
import type { ApplicableSettings } from "./applicableSettings";
import type { DropSettings } from "./types";

/** Returns a line such as "300% MF · 3 players". Settings that do not apply are omitted. */
export function describeDropSettings(
	settings: DropSettings,
	applicableSettings: ApplicableSettings,
): string {
	const { magicFind, players, partyNear, ladder, questDrop, terrorCharacterLevel, heraldTier } =
		settings;
	const isTerrorized = applicableSettings.terrorZone && terrorCharacterLevel !== null;
	return compact([
		`${magicFind}% MF`,
		formatCount(players, "player"),
		partyNear > 1 && `party of ${partyNear}`,
		isTerrorized && `terror zone at level ${terrorCharacterLevel}`,
		isTerrorized &&
			applicableSettings.heraldTier &&
			heraldTier !== null &&
			`herald tier ${heraldTier}`,
		applicableSettings.questDrop && questDrop && "quest drop",
		applicableSettings.ladder && !ladder && "non-ladder",
	]).join(" · ");
}
