import range from "lodash/range";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { ChipWrap } from "@/components/ui/ChipWrap";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { NumberField } from "@/components/ui/NumberField";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { Column } from "@/components/ui/Stack";
import { StepperField } from "@/components/ui/StepperField";
import type { ApplicableSettings } from "@/engine/drops/applicableSettings";
import { HERALD_TIER_RANGE, PLAYER_COUNT_RANGE, type DropInputs } from "@/engine/drops/dropInputs";
import { useColumnCount } from "@/hooks/useColumnCount";
import type { ValidatedInputs } from "@/hooks/useValidatedInputs";

const MIN_FIELD_WIDTH = 100;
const DEFAULT_CHARACTER_LEVEL = 90;

const HERALD_TIER_OPTIONS = [
	{ value: null, label: "None" },
	...range(HERALD_TIER_RANGE.min, HERALD_TIER_RANGE.max + 1).map((tier) => ({
		value: tier,
		label: String(tier),
	})),
];

interface DropSettingsFieldsProps {
	form: ValidatedInputs<DropInputs>;
	applicableSettings: ApplicableSettings;
}

export function DropSettingsFields({
	form,
	applicableSettings,
}: DropSettingsFieldsProps): ReactElement {
	const { draft, errors, updateInputs } = form;
	const columnCount = useColumnCount(MIN_FIELD_WIDTH, 3);
	const isTerrorized = draft.terrorCharacterLevel !== null;
	// An invalid level blocks every result, so its field stays visible until it is corrected.
	const isTerrorZoneVisible =
		applicableSettings.terrorZone || errors.terrorCharacterLevel !== undefined;

	return (
		<Column gap="sm">
			<Grid columnCount={columnCount}>
				<NumberField
					label="Magic find"
					unit="%"
					value={draft.mf}
					isInvalid={errors.mf !== undefined}
					onChange={(mf) => updateInputs({ mf: mf ?? NaN })}
				/>
				<StepperField
					label="Players"
					value={draft.players}
					range={PLAYER_COUNT_RANGE}
					onChange={(players) => updateInputs({ players })}
				/>
				<StepperField
					label="Party near"
					value={draft.partyNear}
					range={PLAYER_COUNT_RANGE}
					isInvalid={errors.partyNear !== undefined}
					onChange={(partyNear) => updateInputs({ partyNear })}
				/>
			</Grid>
			<FieldErrorList messages={[errors.mf, errors.players, errors.partyNear]} />
			<AppText variant="caption">
				Party near counts you too, so it is 1 when you play alone.
			</AppText>
			<ChipWrap>
				{isTerrorZoneVisible && (
					<Chip
						label="Terror zone"
						isSelected={isTerrorized}
						onPress={() =>
							updateInputs({ terrorCharacterLevel: isTerrorized ? null : DEFAULT_CHARACTER_LEVEL })
						}
					/>
				)}
				{applicableSettings.questDrop && (
					<Chip
						label="Quest drop"
						isSelected={draft.questDrop}
						onPress={() => updateInputs({ questDrop: !draft.questDrop })}
					/>
				)}
				{applicableSettings.ladder && (
					<Chip
						label="Non-ladder"
						isSelected={!draft.ladder}
						onPress={() => updateInputs({ ladder: !draft.ladder })}
					/>
				)}
			</ChipWrap>
			{isTerrorZoneVisible && isTerrorized && (
				<>
					<NumberField
						label="Character level"
						value={draft.terrorCharacterLevel}
						isInvalid={errors.terrorCharacterLevel !== undefined}
						onChange={(level) => updateInputs({ terrorCharacterLevel: level ?? NaN })}
					/>
					<FieldErrorList messages={[errors.terrorCharacterLevel]} />
					{applicableSettings.heraldTier && (
						<SegmentedField
							label="Herald tier"
							options={HERALD_TIER_OPTIONS}
							value={draft.heraldTier}
							onChange={(heraldTier) => updateInputs({ heraldTier })}
						/>
					)}
				</>
			)}
		</Column>
	);
}
