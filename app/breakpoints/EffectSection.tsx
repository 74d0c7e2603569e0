import partition from "lodash/partition";
import type { ReactElement } from "react";
import { CheckboxRow } from "@/components/ui/CheckboxRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { SpeedEffect } from "@/data/types/breakpoints";
import { changeEffectLevel } from "@/engine/breakpoints/inputChanges";
import { calculateEffectIas, FIXED_EFFECT_LEVEL } from "@/engine/breakpoints/speedEffects";
import { useDataset } from "@/hooks/useDataset";
import { EffectLevelFields } from "./EffectLevelFields";
import { formatBonus } from "./formatBonus";
import type { BreakpointFormProps } from "./useBreakpointForm";

interface EffectSectionProps extends BreakpointFormProps {
	title: string;
	effects: SpeedEffect[];
}

/** A field for each effect that has levels, then a checkbox for each of the others. */
export function EffectSection({ form, title, effects }: EffectSectionProps): ReactElement {
	const dataset = useDataset();
	const { draft, updateInputs } = form;
	const [fixedEffects, levelledEffects] = partition(effects, ({ formula }) => formula === "fixed");
	return (
		<Section title={title}>
			<EffectLevelFields form={form} effects={levelledEffects} />
			{fixedEffects.length > 0 && (
				<RowGroup>
					{fixedEffects.map((effect) => (
						<CheckboxRow
							key={effect.id}
							label={`${effect.name} (${formatBonus(calculateEffectIas(effect, FIXED_EFFECT_LEVEL))})`}
							isChecked={effect.id in draft.effectLevels}
							onChange={(isChecked) =>
								updateInputs(
									changeEffectLevel(
										dataset,
										draft,
										effect.id,
										isChecked ? FIXED_EFFECT_LEVEL : null,
									),
								)
							}
						/>
					))}
				</RowGroup>
			)}
		</Section>
	);
}
