import type { ReactElement } from "react";
import { DropSettingsFields } from "@/components/game/drops/DropSettingsFields";
import { CalculatorScreen } from "@/components/ui/CalculatorScreen";
import { InfoAction } from "@/components/ui/InfoAction";
import { RowGroup } from "@/components/ui/RowGroup";
import { getApplicableSourceSettings, isAffectedByLadder } from "@/engine/drops/applicableSettings";
import { createDropReport } from "@/engine/drops/createDropReport";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { getDropItem } from "@/engine/drops/dropItems";
import { formatOdds } from "@/engine/drops/formatChance";
import { useDataset } from "@/hooks/useDataset";
import { ChancePanel } from "./ChancePanel";
import { ExplanationSteps } from "./ExplanationSteps";
import { ItemPickerRow } from "./ItemPickerRow";
import { MagicFindSection } from "./MagicFindSection";
import { MonsterPickerRow } from "./MonsterPickerRow";
import { RelatedLinks } from "./RelatedLinks";
import { SettingNotes } from "./SettingNotes";
import { SourceFields } from "./SourceFields";
import type { DropFormProps } from "./useDropForm";

export function ChanceView({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const { draft, validInputs } = form;
	const report = createDropReport(dataset, validInputs);
	const applicableSettings = {
		...getApplicableSourceSettings(dataset, draft, getDropSettings(validInputs)),
		ladder: isAffectedByLadder(dataset, draft.itemId),
	};

	return (
		<CalculatorScreen
			summary={{
				value: formatOdds(report.chance),
				caption: getDropItem(dataset, validInputs.itemId).name,
			}}
		>
			<ChancePanel report={report} />
			<RowGroup>
				<MonsterPickerRow form={form} />
				<ItemPickerRow form={form} />
			</RowGroup>
			<SourceFields form={form} />
			<DropSettingsFields form={form} applicableSettings={applicableSettings} />
			{report.chance > 0 && (
				<SettingNotes effects={report.effects} playerCount={validInputs.players} />
			)}
			{report.effects.magicFind !== "none" && <MagicFindSection inputs={validInputs} />}
			<RelatedLinks inputs={validInputs} />
			<InfoAction title="How it is calculated">
				<ExplanationSteps inputs={validInputs} />
			</InfoAction>
		</CalculatorScreen>
	);
}
