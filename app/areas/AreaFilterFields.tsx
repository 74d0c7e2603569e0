import type { ReactElement } from "react";
import { CheckboxRow } from "@/components/ui/CheckboxRow";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { Note } from "@/components/ui/Note";
import { createOptions } from "@/components/ui/options";
import { RowGroup } from "@/components/ui/RowGroup";
import { DAMAGE_TYPES } from "@/data/types/areas";
import { DAMAGE_TYPE_LABELS } from "@/engine/areas/areaLabels";
import type { AreaFilters } from "@/engine/areas/filterAreas";
import { IMMUNITY_NOTE } from "./ImmunityList";

const DAMAGE_TYPE_OPTIONS = createOptions(DAMAGE_TYPES, DAMAGE_TYPE_LABELS);

export interface AreaFilterProps {
	filters: AreaFilters;
	onChange: (filters: AreaFilters) => void;
}

export function AreaFilterFields({ filters, onChange }: AreaFilterProps): ReactElement {
	return (
		<>
			<RowGroup>
				<CheckboxRow
					label="Level 85 only"
					description="High enough in Hell for every base item to drop"
					isChecked={filters.isLevel85Only}
					onChange={(isLevel85Only) => onChange({ ...filters, isLevel85Only })}
				/>
			</RowGroup>
			<ChipSelect
				label="None immune to my element"
				options={DAMAGE_TYPE_OPTIONS}
				value={filters.excludedImmunity}
				onChange={(excludedImmunity) => onChange({ ...filters, excludedImmunity })}
			/>
			<Note text={`This covers ordinary monsters in Hell. ${IMMUNITY_NOTE}`} />
		</>
	);
}
