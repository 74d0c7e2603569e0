import groupBy from "lodash/groupBy";
import type { ReactElement } from "react";
import { StatList } from "@/components/game/items/StatList";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { SLOT_LABELS } from "@/data/labels";
import { SOCKET_SLOTS, type Rune } from "@/data/types/catalogue";
import { formatList } from "@/engine/common/formatList";

interface RuneBonusesProps {
	rune: Rune;
}

/** The rune's bonuses by slot. Slots with the same bonuses share one entry. */
export function RuneBonuses({ rune }: RuneBonusesProps): ReactElement {
	const slotGroups = Object.values(
		groupBy(SOCKET_SLOTS, (slot) => JSON.stringify(rune.stats[slot])),
	);
	return (
		<>
			{slotGroups.map((slots) => (
				<Column key={slots.join()}>
					<AppText variant="caption" align="center">
						In {formatList(slots.map((slot) => SLOT_LABELS[slot].toLowerCase()))}
					</AppText>
					<StatList stats={slots[0] ? rune.stats[slots[0]] : []} isCentered />
				</Column>
			))}
		</>
	);
}
