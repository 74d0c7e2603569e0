import compact from "lodash/compact";
import uniq from "lodash/uniq";
import type { ReactElement } from "react";
import { BaseItemRow } from "@/components/game/items/BaseItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { BreakpointInputs } from "@/engine/breakpoints/breakpointInputs";
import { useDataset } from "@/hooks/useDataset";

interface WeaponLinksProps {
	inputs: BreakpointInputs;
}

/** Opens the base screen of each chosen weapon. */
export function WeaponLinks({ inputs }: WeaponLinksProps): ReactElement | null {
	const dataset = useDataset();
	const weaponCodes = uniq(compact([inputs.weaponCode, inputs.offhandCode]));
	if (weaponCodes.length === 0) {
		return null;
	}
	return (
		<Section title="Look up">
			<RowGroup>
				{weaponCodes.map((code) => (
					<BaseItemRow key={code} baseItem={getBaseItem(dataset, code)} />
				))}
			</RowGroup>
		</Section>
	);
}
