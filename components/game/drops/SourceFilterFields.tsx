import xor from "lodash/xor";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { createOptions } from "@/components/ui/options";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { Column } from "@/components/ui/Stack";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { DIFFICULTIES } from "@/data/types/game";
import type { SourceFilters } from "@/engine/drops/rankings/filterRanking";
import type { RankedSources } from "@/engine/drops/rankings/rankDropSources";
import { SOURCE_KINDS } from "@/engine/drops/rankings/sourceGroups";

const KIND_OPTIONS = createOptions(SOURCE_KINDS, {
	boss: "Bosses",
	superUnique: "Super uniques",
	herald: "Heralds",
	pack: "Packs",
	normal: "Normal monsters",
});
const DIFFICULTY_OPTIONS = [
	{ value: null, label: "Any" },
	...createOptions(DIFFICULTIES, DIFFICULTY_LABELS),
];

interface SourceFilterFieldsProps {
	/** Unfiltered. The Heralds filter appears only when it has a herald. */
	ranking: RankedSources[];
	filters: SourceFilters;
	onChange: (filters: SourceFilters) => void;
}

export function SourceFilterFields({
	ranking,
	filters,
	onChange,
}: SourceFilterFieldsProps): ReactElement {
	const hasHeralds = ranking.some(({ groups }) => groups[0].kind === "herald");
	const kindOptions = KIND_OPTIONS.filter(({ value }) => hasHeralds || value !== "herald");
	return (
		<Column gap="xs">
			<SegmentedField
				label="Difficulty"
				options={DIFFICULTY_OPTIONS}
				value={filters.difficulty}
				onChange={(difficulty) => onChange({ ...filters, difficulty })}
			/>
			<ChipScroller>
				{kindOptions.map(({ value, label }) => (
					<Chip
						key={value}
						label={label}
						isSelected={filters.kinds.includes(value)}
						onPress={() => onChange({ ...filters, kinds: xor(filters.kinds, [value]) })}
					/>
				))}
				<Chip
					label="Events"
					isSelected={filters.includesEvents}
					onPress={() => onChange({ ...filters, includesEvents: !filters.includesEvents })}
				/>
			</ChipScroller>
		</Column>
	);
}
