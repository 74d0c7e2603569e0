import type { ReactElement } from "react";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { ListRow } from "@/components/ui/ListRow";
import { TrailingFigure } from "@/components/ui/TrailingFigure";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { getRune } from "@/data/lookups/catalogue";
import { formatCount } from "@/engine/common/formatNumbers";
import { getKillCount } from "@/engine/drops/calculateDropChance";
import { describeRankedSources } from "@/engine/drops/rankings/describeRankedSources";
import { getTopSources } from "@/engine/drops/rankings/findItemSources";
import type { RuneQuantity } from "@/engine/runewords/runeCounts";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useDropSettings } from "@/hooks/useDropSettings";
import { RANKING_PROGRESS_LABEL, useItemSources } from "@/hooks/useItemSources";

interface MissingRuneRowProps {
	missingRune: RuneQuantity;
}

/** A missing rune with its best source, and the kills for a 50% chance of one. */
export function MissingRuneRow({
	missingRune: { code, count },
}: MissingRuneRowProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const { result } = useItemSources(code, useDropSettings());
	const rune = getRune(dataset, code);
	const [bestRow] = getTopSources(result?.ranking ?? [], 1);
	const runeProps = {
		leading: <RuneStone rune={rune} size="md" />,
		title: count === 1 ? rune.name : `First of ${count} ${rune.name}`,
	};

	if (bestRow === undefined) {
		return (
			<ListRow {...runeProps} subtitle={result?.unavailableReason ?? RANKING_PROGRESS_LABEL} />
		);
	}
	const [{ inputs, title }] = describeRankedSources(dataset, bestRow);
	return (
		<ListRow
			{...runeProps}
			subtitle={`${title}, ${DIFFICULTY_LABELS[inputs.difficulty]}`}
			value={
				<TrailingFigure
					value={formatCount(getKillCount(bestRow.chance, 0.5), "kill")}
					caption="for a 50% chance"
				/>
			}
			trailing={null}
			onPress={() => navigation.push("DropCalculator", { inputs: { ...inputs, itemId: code } })}
		/>
	);
}
