import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { createCountedSection, SectionedList } from "@/components/ui/SectionedList";
import type { StashResults } from "@/engine/runewords/getStashResults";
import { StashResultRow, type StashResultRowProps } from "./StashResultRow";

interface StashResultListProps {
	results: StashResults;
	onAddRunes: () => void;
}

export function StashResultList({ results, onAddRunes }: StashResultListProps): ReactElement {
	return (
		<SectionedList<StashResultRowProps>
			layout="grouped"
			sections={[
				createCountedSection(
					"Can make now",
					results.makeable.map((runeword) => ({ runeword })),
				),
				createCountedSection("Missing one rune", results.missingOne),
				createCountedSection("Can make by cubing", results.makeableByCubing),
			]}
			getRowKey={({ runeword }) => runeword.id}
			renderRow={(row) => <StashResultRow {...row} />}
			emptyState={
				<EmptyState
					icon="rune"
					title="No runewords within reach yet"
					message="Add the runes you own to see what you can make, and what is one rune away."
					action={{ label: "Add runes", onPress: onAddRunes }}
				/>
			}
		/>
	);
}
