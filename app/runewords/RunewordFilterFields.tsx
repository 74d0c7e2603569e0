import type { ReactElement } from "react";
import { LevelFilterField } from "@/components/game/items/LevelFilterField";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { CheckboxRow } from "@/components/ui/CheckboxRow";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { createOptions } from "@/components/ui/options";
import { PickerField } from "@/components/ui/PickerField";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { getRune } from "@/data/lookups/catalogue";
import type { RunewordFilters } from "@/engine/runewords/filterRunewords";
import { BASE_FILTER_LABELS, listBaseFilters } from "@/engine/runewords/runewordBases";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { ValidatedInputs } from "@/hooks/useValidatedInputs";
import { RuneOptions } from "./RuneOptions";

const SOCKET_OPTIONS = [
	{ value: null, label: "Any" },
	...[2, 3, 4, 5, 6].map((count) => ({ value: count, label: String(count) })),
];

interface RunewordFilterFieldsProps {
	form: ValidatedInputs<RunewordFilters>;
}

export function RunewordFilterFields({ form }: RunewordFilterFieldsProps): ReactElement {
	const dataset = useDataset();
	const { draft, errors, updateInputs } = form;
	const runePicker = useDisclosure();
	const selectedRune = draft.runeCode === null ? null : getRune(dataset, draft.runeCode);

	function selectRune(runeCode: string | null): void {
		runePicker.onClose();
		updateInputs({ runeCode });
	}

	return (
		<>
			<SegmentedField
				label="Sockets"
				options={SOCKET_OPTIONS}
				value={draft.sockets}
				onChange={(sockets) => updateInputs({ sockets })}
			/>
			<Grid columnCount={2}>
				<PickerField
					label="Contains rune"
					valueText={selectedRune?.name ?? "Any"}
					leading={selectedRune && <RuneStone rune={selectedRune} />}
					isExpanded={runePicker.isOpen}
					onPress={runePicker.onToggle}
				/>
				<LevelFilterField
					bound="max"
					value={draft.maxLevel}
					error={errors.maxLevel}
					onChange={(maxLevel) => updateInputs({ maxLevel })}
				/>
			</Grid>
			<FieldErrorList messages={[errors.maxLevel]} />
			{runePicker.isOpen && <RuneOptions selectedCode={draft.runeCode} onSelect={selectRune} />}
			<RowGroup>
				<CheckboxRow
					label="Makeable only"
					isChecked={draft.isMakeableOnly}
					onChange={(isMakeableOnly) => updateInputs({ isMakeableOnly })}
				/>
				<CheckboxRow
					label="Ladder only"
					isChecked={draft.isLadderOnly}
					onChange={(isLadderOnly) => updateInputs({ isLadderOnly })}
				/>
			</RowGroup>
			<ChipSelect
				label="Base"
				options={createOptions(listBaseFilters(dataset), BASE_FILTER_LABELS)}
				value={draft.baseCategory}
				onChange={(baseCategory) => updateInputs({ baseCategory })}
			/>
		</>
	);
}
