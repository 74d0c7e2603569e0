import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Stack";
import type { ItemSet } from "@/data/types/catalogue";

interface SetBonusCardProps {
	itemSet: ItemSet;
	/** The bonuses that one piece gains, when the card belongs to that piece. */
	pieceBonuses?: string[];
}

export function SetBonusCard({ itemSet, pieceBonuses = [] }: SetBonusCardProps): ReactElement {
	const groups = [
		{ title: "On this piece", bonuses: pieceBonuses },
		{ title: "Partial set", bonuses: itemSet.partialBonuses },
		{ title: "Full set", bonuses: itemSet.fullBonuses },
	].filter(({ bonuses }) => bonuses.length > 0);

	return (
		<Card>
			{groups.map(({ title, bonuses }) => (
				<Column key={title} gap="xs">
					<AppText variant="label">{title}</AppText>
					{bonuses.map((bonus) => (
						<AppText key={bonus} variant="detail" color="set">
							{bonus}
						</AppText>
					))}
				</Column>
			))}
		</Card>
	);
}
