import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import type { StatLine } from "@/data/types/catalogue";

interface StatListProps {
	stats: StatLine[];
	isCentered?: boolean;
}

function highlightRolls({ text, rollSpans = [] }: StatLine): ReactNode[] {
	const parts: ReactNode[] = [];
	let plainStartIndex = 0;
	for (const [startIndex, endIndex] of rollSpans) {
		parts.push(
			text.slice(plainStartIndex, startIndex),
			<AppText key={startIndex} variant="detail" weight="bold" color="accentText">
				{text.slice(startIndex, endIndex)}
			</AppText>,
		);
		plainStartIndex = endIndex;
	}
	return [...parts, text.slice(plainStartIndex)];
}

/** Bonuses, with each randomly rolled range in bold. */
export function StatList({ stats, isCentered }: StatListProps): ReactElement {
	return (
		<Column gap="xs">
			{stats.map((stat, index) => (
				<AppText
					key={index}
					variant="detail"
					color="magic"
					align={isCentered ? "center" : undefined}
				>
					{highlightRolls(stat)}
				</AppText>
			))}
		</Column>
	);
}
