import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { Note } from "@/components/ui/Note";
import { Column } from "@/components/ui/Stack";
import { DAMAGE_TYPES } from "@/data/types/areas";
import type { AreaFilterProps } from "./AreaFilterFields";
import { IMMUNITY_NOTE, ImmunityList } from "./ImmunityList";

/** The active filters, each removable, and the legend of the immunity icons. */
export function AreaListHeader({ filters, onChange }: AreaFilterProps): ReactElement {
	const { isLevel85Only, excludedImmunity } = filters;
	return (
		<Column gap="sm">
			{(isLevel85Only || excludedImmunity !== null) && (
				<ChipScroller>
					{isLevel85Only && (
						<Chip
							label="Level 85"
							isSelected
							isRemovable
							onPress={() => onChange({ ...filters, isLevel85Only: false })}
						/>
					)}
					{excludedImmunity !== null && (
						<Chip
							label={`None immune to ${excludedImmunity}`}
							isSelected
							isRemovable
							onPress={() => onChange({ ...filters, excludedImmunity: null })}
						/>
					)}
				</ChipScroller>
			)}
			{excludedImmunity !== null && <Note text={IMMUNITY_NOTE} />}
			<ImmunityList damageTypes={DAMAGE_TYPES} />
		</Column>
	);
}
