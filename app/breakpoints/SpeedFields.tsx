import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { NumberField } from "@/components/ui/NumberField";
import { Column } from "@/components/ui/Stack";
import { getBaseSpeed } from "@/engine/breakpoints/attackSetup";
import { changeSkillIas } from "@/engine/breakpoints/inputChanges";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useDataset } from "@/hooks/useDataset";
import type { BreakpointFormProps } from "./useBreakpointForm";

const MIN_FIELD_WIDTH = 88;

interface IasFieldProps extends BreakpointFormProps {
	label: string;
	field: "ias" | "weaponIas" | "offhandIas";
}

function IasField({
	form: { draft, errors, updateInputs },
	label,
	field,
}: IasFieldProps): ReactElement {
	return (
		<NumberField
			label={label}
			unit="%"
			value={draft[field]}
			isInvalid={errors[field] !== undefined}
			onChange={(value) => updateInputs({ [field]: value ?? NaN })}
		/>
	);
}

export function SpeedFields({ form }: BreakpointFormProps): ReactElement {
	const dataset = useDataset();
	const { draft, errors, updateInputs } = form;
	const columnCount = useColumnCount(MIN_FIELD_WIDTH, 3);
	const hasTwoWeapons = draft.offhandCode !== null;

	return (
		<Column gap="sm">
			<Grid columnCount={columnCount}>
				<NumberField
					label="Base speed"
					isSigned
					value={draft.speedMod ?? getBaseSpeed(dataset, draft.weaponCode)}
					isInvalid={errors.speedMod !== undefined}
					onChange={(speedMod) => updateInputs({ speedMod: speedMod ?? NaN })}
				/>
				<IasField form={form} label="Item speed" field="ias" />
				<NumberField
					label="Skill bonus"
					isSigned
					value={draft.skillIas}
					isInvalid={errors.skillIas !== undefined}
					onChange={(skillIas) => updateInputs(changeSkillIas(draft, skillIas ?? NaN))}
				/>
			</Grid>
			<FieldErrorList messages={[errors.speedMod, errors.ias, errors.skillIas]} />
			{hasTwoWeapons && (
				<Grid columnCount={Math.min(columnCount, 2)}>
					<IasField form={form} label="Main hand speed" field="weaponIas" />
					<IasField form={form} label="Off hand speed" field="offhandIas" />
				</Grid>
			)}
			<FieldErrorList messages={[errors.weaponIas, errors.offhandIas]} />
			<AppText variant="caption">
				{hasTwoWeapons
					? "Enter each weapon's Increased Attack Speed under its hand, and the rest of your gear's as item speed."
					: "Item speed is all your Increased Attack Speed, weapon included."}
			</AppText>
		</Column>
	);
}
