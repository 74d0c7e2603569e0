import type { ReactElement } from "react";
import {
	createCountedSection,
	SectionedList,
	type SectionedListProps,
} from "@/components/ui/SectionedList";
import type { Runeword } from "@/data/types/catalogue";
import { RunewordCard } from "./RunewordCard";

interface RunewordListProps extends Pick<
	SectionedListProps<Runeword>,
	"header" | "emptyState" | "scrollResetKey"
> {
	runewords: Runeword[];
	/** A heading above the cards, shown with their count. */
	title?: string;
}

export function RunewordList({ runewords, title, ...listProps }: RunewordListProps): ReactElement {
	return (
		<SectionedList
			{...listProps}
			layout="cards"
			sections={[
				title === undefined
					? { key: "runewords", rows: runewords }
					: createCountedSection(title, runewords),
			]}
			getRowKey={(runeword) => runeword.id}
			renderRow={(runeword) => <RunewordCard runeword={runeword} />}
		/>
	);
}
