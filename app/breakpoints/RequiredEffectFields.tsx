import isEmpty from "lodash/isEmpty";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { listRequiredEffects } from "@/engine/breakpoints/speedEffects";
import { formatList } from "@/engine/common/formatList";
import { useDataset } from "@/hooks/useDataset";
import { EffectLevelFields } from "./EffectLevelFields";
import type { BreakpointFormProps } from "./useBreakpointForm";

/** Asks for the level of an effect that the chosen attack always has, such as Werewolf. */
export function RequiredEffectFields({ form }: BreakpointFormProps): ReactElement | null {
	const dataset = useDataset();
	const effects = listRequiredEffects(dataset, form.draft);
	if (effects.length === 0) {
		return null;
	}
	const effectNames = formatList(effects.map(({ name }) => name));
	return (
		<Column gap="sm">
			<EffectLevelFields form={form} effects={effects} />
			<AppText variant="caption">
				{isEmpty(form.draft.effectLevels)
					? `Enter your level, or count ${effectNames} in the skill bonus that you typed.`
					: `${effectNames} always adds to your skill bonus. Enter your level, with +skills.`}
			</AppText>
		</Column>
	);
}
