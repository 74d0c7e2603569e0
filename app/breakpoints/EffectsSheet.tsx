import partition from "lodash/partition";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Sheet, type SheetControl } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import { isSkillIasTyped, listAvailableEffects } from "@/engine/breakpoints/speedEffects";
import { useDataset } from "@/hooks/useDataset";
import { EffectSection } from "./EffectSection";
import { formatBonus } from "./formatBonus";
import type { BreakpointFormProps } from "./useBreakpointForm";

interface EffectsSheetProps extends BreakpointFormProps {
	control: SheetControl;
}

export function EffectsSheet({ form, control }: EffectsSheetProps): ReactElement {
	const dataset = useDataset();
	const { validInputs, errors } = form;
	const [buffs, slows] = partition(
		listAvailableEffects(dataset, validInputs),
		({ sign }) => sign > 0,
	);
	return (
		<Sheet control={control} title="Auras, buffs and slows">
			<SheetBody
				actions={
					<Button
						label={`Done · skill bonus ${formatBonus(validInputs.skillIas)}`}
						isDisabled={errors.effectLevels !== undefined}
						isFlexible
						onPress={control.onClose}
					/>
				}
			>
				{isSkillIasTyped(validInputs) && (
					<Note text="A choice here replaces the skill bonus that you typed." />
				)}
				<EffectSection form={form} title="Faster" effects={buffs} />
				<EffectSection form={form} title="Slower" effects={slows} />
			</SheetBody>
		</Sheet>
	);
}
