import type { ReactElement } from "react";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { NumberField } from "@/components/ui/NumberField";
import { createOptions } from "@/components/ui/options";
import { SLOT_LABELS, TIER_LABELS } from "@/data/labels";
import { SLOTS, TIERS } from "@/data/types/catalogue";
import type { ItemFilters } from "@/engine/items/filterItems";
import type { ValidatedInputs } from "@/hooks/useValidatedInputs";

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
				<NumberField
					label="Min required level"
					placeholder="Any"
					value={draft.minLevel}
					isInvalid={errors.minLevel !== undefined}
					onChange={(minLevel) => updateInputs({ minLevel })}
				/>
				<NumberField
					label="Max required level"
					placeholder="Any"
					value={draft.maxLevel}
					isInvalid={errors.maxLevel !== undefined}
					onChange={(maxLevel) => updateInputs({ maxLevel })}
				/>
			</Grid>
			<FieldErrorList messages={[errors.minLevel, errors.maxLevel]} />
		</>
	);
}
