import compact from "lodash/compact";
import { formatCount } from "../common/formatNumbers";
import type { ApplicableSettings } from "./sourceOptions";
import type { DropSettings } from "./types";

/** Returns a line such as "300% MF · 3 players". Settings that do not apply are omitted. */
export function describeDropSettings(
	settings: DropSettings,
	applicable: ApplicableSettings,
): string {
	const { magicFind, players, partyNear, ladder, questDrop, terrorCharacterLevel, heraldTier } =
		settings;
	const isTerrorized = applicable.terrorZone && terrorCharacterLevel !== null;
	return compact([
		`${magicFind}% MF`,
		formatCount(players, "player"),
		partyNear > 1 && `party of ${partyNear}`,
		isTerrorized && `terror zone at level ${terrorCharacterLevel}`,
		isTerrorized && applicable.heraldTier && heraldTier !== null && `herald tier ${heraldTier}`,
		applicable.questDrop && questDrop && "quest drop",
		applicable.ladder && !ladder && "non-ladder",
	]).join(" · ");
}
