import type { ReactElement } from "react";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { createOptions } from "@/components/ui/options";
import { SLOT_LABELS, TIER_LABELS } from "@/data/labels";
import { SLOTS, TIERS } from "@/data/types/catalogue";
import type { ItemFilters } from "@/engine/items/filterItems";
import type { ValidatedInputs } from "@/hooks/useValidatedInputs";
import { LevelFilterField } from "./LevelFilterField";

const SLOT_OPTIONS = createOptions(SLOTS, SLOT_LABELS);
const TIER_OPTIONS = createOptions(TIERS, TIER_LABELS);

interface ItemFilterFieldsProps {
	form: ValidatedInputs<ItemFilters>;
}

export function ItemFilterFields({ form }: ItemFilterFieldsProps): ReactElement {
	const { draft, errors, updateInputs } = form;
	return (
		<>
			<ChipSelect
				label="Slot"
				options={SLOT_OPTIONS}
				value={draft.slot}
				onChange={(slot) => updateInputs({ slot })}
			/>
			<ChipSelect
				label="Tier"
				options={TIER_OPTIONS}
				value={draft.tier}
				onChange={(tier) => updateInputs({ tier })}
			/>
			<Grid columnCount={2}>
				<LevelFilterField
					bound="min"
					value={draft.minLevel}
					error={errors.minLevel}
					onChange={(minLevel) => updateInputs({ minLevel })}
				/>
				<LevelFilterField
					bound="max"
					value={draft.maxLevel}
					error={errors.maxLevel}
					onChange={(maxLevel) => updateInputs({ maxLevel })}
				/>
			</Grid>
			<FieldErrorList messages={[errors.minLevel, errors.maxLevel]} />
		</>
	);
}
