import type { ReactElement } from "react";
import { DropSettingsRow } from "@/components/game/drops/DropSettingsRow";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { DIFFICULTY_LABELS, RULESET_LABELS } from "@/data/labels";
import { getMonster } from "@/data/lookups/drops";
import { getApplicableSourceSettings } from "@/engine/drops/applicableSettings";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { useDataset } from "@/hooks/useDataset";
import { MonsterPickerRow } from "./MonsterPickerRow";
import { SourceSummaryRow } from "./SourceSummaryRow";
import type { DropFormProps } from "./useDropForm";

interface LootSourceCardProps extends DropFormProps {
	/** Shrinks the card to one line, so that search results stay above the keyboard. */
	isCollapsed: boolean;
}

export function LootSourceCard({ form, isCollapsed }: LootSourceCardProps): ReactElement {
	const dataset = useDataset();
	const { validInputs: inputs, updateInputs } = form;

	if (isCollapsed) {
		return (
			<AppText variant="detail">
				{DIFFICULTY_LABELS[inputs.difficulty]} {getMonster(dataset, inputs.monsterId).name} ·{" "}
				{RULESET_LABELS[dataset.ruleset]}
			</AppText>
		);
	}
	return (
		<RowGroup>
			<MonsterPickerRow form={form} />
			<SourceSummaryRow form={form} />
			<DropSettingsRow
				inputs={inputs}
				applicableSettings={getApplicableSourceSettings(dataset, inputs, getDropSettings(inputs))}
				onChange={updateInputs}
			/>
		</RowGroup>
	);
}
