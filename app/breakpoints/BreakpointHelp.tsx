import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

const TOPICS = [
	{
		title: "Frames and breakpoints",
		text: "The game runs at 25 frames a second, and every action takes a whole number of them. More speed does nothing until it reaches the next breakpoint. Tap a step to try it.",
	},
	{
		title: "Base speed",
		text: "The weapon's own speed modifier. Lower is faster. Choosing a weapon fills it in.",
	},
	{
		title: "Item speed",
		text: "The Increased Attack Speed on your gear, jewels and runes. Each point is worth a little less than the one before.",
	},
	{
		title: "Skill bonus",
		text: "Speed from auras and skills, minus slows. It counts in full. Frenzy and Maul are taken as fully charged.",
	},
	{
		title: "Patterns",
		text: "Zeal, Fury, Strafe, Fend and Dragon Talon show each hit. 5/5/9 is two hits of 5 frames, then one of 9. 4×8 is eight hits of 4 frames.",
	},
];

export function BreakpointHelp(): ReactElement {
	return (
		<RowGroup>
			{TOPICS.map(({ title, text }) => (
				<ListRow key={title} title={title} subtitle={text} />
			))}
		</RowGroup>
	);
}
