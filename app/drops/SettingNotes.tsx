import type { ReactElement } from "react";
import { Note } from "@/components/ui/Note";
import { PLAYER_COUNT_RANGE } from "@/engine/drops/dropInputs";
import type { SettingEffects } from "@/engine/drops/settingEffects";

interface SettingNotesProps {
	effects: SettingEffects;
	playerCount: number;
}

function getPlayersNote({ effects, playerCount }: SettingNotesProps): string | null {
	if (effects.players === "lowers") {
		return "More players make this drop rarer: other items use up the six that a kill can drop.";
	}
	if (effects.players === "none") {
		return "More players won't help: this drop is the same in any game size.";
	}
	const canAddPlayers = playerCount < PLAYER_COUNT_RANGE.max;
	return canAddPlayers && effects.morePlayers !== "raises"
		? "More players won't help any further."
		: null;
}

/** Says when more players or more magic find would not raise the chance. */
export function SettingNotes(props: SettingNotesProps): ReactElement {
	const playersNote = getPlayersNote(props);
	return (
		<>
			{playersNote !== null && <Note text={playersNote} />}
			{props.effects.magicFind === "none" && (
				<Note text="Magic find won't help: it plays no part in this drop." />
			)}
		</>
	);
}
