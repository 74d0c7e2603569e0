import type { ReactElement } from "react";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { NumberField } from "@/components/ui/NumberField";
import type { SpeedEffect } from "@/data/types/breakpoints";
import { getEffectLevelError } from "@/engine/breakpoints/breakpointInputs";
import { changeEffectLevel } from "@/engine/breakpoints/inputChanges";
import { calculateEffectIas } from "@/engine/breakpoints/speedEffects";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useDataset } from "@/hooks/useDataset";
import { formatBonus } from "./formatBonus";
import type { BreakpointFormProps } from "./useBreakpointForm";

const MIN_FIELD_WIDTH = 136;

interface EffectLevelFieldsProps extends BreakpointFormProps {
	effects: SpeedEffect[];
}

/** A level field for each of `effects`, which shows the bonus that its level gives. */
export function EffectLevelFields({
	form: { draft, updateInputs },
	effects,
}: EffectLevelFieldsProps): ReactElement {
	const dataset = useDataset();
	const columnCount = useColumnCount(MIN_FIELD_WIDTH, Math.min(effects.length, 2));
	const fields = effects.map((effect) => {
		const level = draft.effectLevels[effect.id] ?? null;
		return { effect, level, error: getEffectLevelError(level) };
	});

	return (
		<>
			<Grid columnCount={columnCount}>
				{fields.map(({ effect, level, error }) => (
					<NumberField
						key={effect.id}
						label={`${effect.name} ${effect.isLevelPercent ? "%" : "level"}`}
						value={level}
						placeholder={effect.required ? "Enter level" : "None"}
						unit={
							level !== null && error === undefined
								? formatBonus(calculateEffectIas(effect, level))
								: undefined
						}
						isInvalid={error !== undefined}
						onChange={(nextLevel) =>
							updateInputs(changeEffectLevel(dataset, draft, effect.id, nextLevel))
						}
					/>
				))}
			</Grid>
			<FieldErrorList messages={fields.map(({ error }) => error)} />
		</>
	);
}
