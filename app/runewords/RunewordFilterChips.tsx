import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { getRune } from "@/data/lookups/catalogue";
import type { RunewordFilters } from "@/engine/runewords/filterRunewords";
import { BASE_FILTER_LABELS } from "@/engine/runewords/runewordBases";
import { useDataset } from "@/hooks/useDataset";

interface RunewordFilterChipsProps {
	filters: RunewordFilters;
	onChange: (filters: RunewordFilters) => void;
}

/** The active filters of the sheet, each removable, followed by the toggles. */
export function RunewordFilterChips({ filters, onChange }: RunewordFilterChipsProps): ReactElement {
	const dataset = useDataset();
	const {
		baseCategory,
		sockets,
		runeCode,
		maxLevel,
		isMakeableOnly,
		isFavouritesOnly,
		isLadderOnly,
	} = filters;

	function renderActiveFilter(label: string, field: keyof RunewordFilters): ReactElement {
		return (
			<Chip
				label={label}
				isSelected
				isRemovable
				onPress={() => onChange({ ...filters, [field]: null })}
			/>
		);
	}

	return (
		<ChipScroller>
			{baseCategory !== null &&
				renderActiveFilter(BASE_FILTER_LABELS[baseCategory], "baseCategory")}
			{sockets !== null && renderActiveFilter(`${sockets} sockets`, "sockets")}
			{runeCode !== null &&
				renderActiveFilter(`With ${getRune(dataset, runeCode).name}`, "runeCode")}
			{maxLevel !== null && renderActiveFilter(`Up to level ${maxLevel}`, "maxLevel")}
			<Chip
				label="Makeable only"
				isSelected={isMakeableOnly}
				onPress={() => onChange({ ...filters, isMakeableOnly: !isMakeableOnly })}
			/>
			<Chip
				label="Favourites"
				icon={Star}
				isSelected={isFavouritesOnly}
				onPress={() => onChange({ ...filters, isFavouritesOnly: !isFavouritesOnly })}
			/>
			<Chip
				label="Ladder only"
				isSelected={isLadderOnly}
				onPress={() => onChange({ ...filters, isLadderOnly: !isLadderOnly })}
			/>
		</ChipScroller>
	);
}
