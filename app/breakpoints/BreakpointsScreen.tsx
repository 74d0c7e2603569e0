import type { ReactElement } from "react";
import { CalculatorScreen } from "@/components/ui/CalculatorScreen";
import { InfoAction } from "@/components/ui/InfoAction";
import { RowGroup } from "@/components/ui/RowGroup";
import { RATE_KINDS } from "@/data/types/breakpoints";
import { getAttack } from "@/engine/breakpoints/attack";
import { createAttackReport, type AttackReport } from "@/engine/breakpoints/createAttackReport";
import { canDualWield } from "@/engine/breakpoints/equipmentRules";
import { formatFrames, formatPattern } from "@/engine/breakpoints/formatFrames";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { AttackOptionFields } from "./AttackOptionFields";
import { AttackPanel } from "./AttackPanel";
import { BreakpointHelp } from "./BreakpointHelp";
import { ClassPickerRow } from "./ClassPickerRow";
import { EffectsRow } from "./EffectsRow";
import { RateCard } from "./RateCard";
import { RequiredEffectFields } from "./RequiredEffectFields";
import { SkillPickerRow } from "./SkillPickerRow";
import { SpeedFields } from "./SpeedFields";
import { useBreakpointForm } from "./useBreakpointForm";
import { WeaponLinks } from "./WeaponLinks";
import { WeaponPickerRow } from "./WeaponPickerRow";

function createSummary({ frames, next }: AttackReport): { value: string; caption: string } {
	return {
		// A pattern with its unit would leave no room for the caption.
		value: frames.length === 1 ? formatFrames(frames) : formatPattern(frames),
		caption: next ? `Attack · next ${next.ias}%` : "Attack · fastest",
	};
}

export function BreakpointsScreen({ route: { params } }: ScreenProps<"Breakpoints">): ReactElement {
	const dataset = useDataset();
	const form = useBreakpointForm(params?.classId);
	const { validInputs } = form;
	const attack = getAttack(dataset, validInputs);
	const report = createAttackReport(dataset, validInputs);

	return (
		<CalculatorScreen summary={createSummary(report)}>
			<AttackPanel form={form} report={report} />
			<RowGroup>
				<ClassPickerRow form={form} />
				<SkillPickerRow form={form} />
				<WeaponPickerRow form={form} field="weaponCode" />
				{canDualWield(dataset, attack, validInputs.weaponCode) && (
					<WeaponPickerRow form={form} field="offhandCode" />
				)}
				<EffectsRow form={form} />
			</RowGroup>
			<SpeedFields form={form} />
			<RequiredEffectFields form={form} />
			<AttackOptionFields form={form} />
			{RATE_KINDS.map((kind) => (
				<RateCard key={kind} form={form} kind={kind} />
			))}
			<WeaponLinks inputs={validInputs} />
			<InfoAction title="How breakpoints work">
				<BreakpointHelp />
			</InfoAction>
		</CalculatorScreen>
	);
}
