import type { ReactElement } from "react";
import type { Option } from "@/components/ui/options";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { StepperField } from "@/components/ui/StepperField";
import { getAttack } from "@/engine/breakpoints/attack";
import type { BreakpointInputs } from "@/engine/breakpoints/breakpointInputs";
import {
	canChooseGrip,
	listHandChoices,
	type HandChoice,
} from "@/engine/breakpoints/equipmentRules";
import { useDataset } from "@/hooks/useDataset";
import type { BreakpointFormProps } from "./useBreakpointForm";

const GRIP_OPTIONS: Option<BreakpointInputs["grip"]>[] = [
	{ value: null, label: "Two hands" },
	{ value: "one-handed", label: "One hand" },
];

const HAND_OPTIONS: Option<HandChoice>[] = [
	{ value: null, label: "Both" },
	{ value: "main", label: "Main hand" },
	{ value: "offhand", label: "Off hand" },
];

/** The hand, grip and hit count, each only where the chosen attack has that choice. */
export function AttackOptionFields({
	form: { draft, updateInputs },
}: BreakpointFormProps): ReactElement {
	const dataset = useDataset();
	const attack = getAttack(dataset, draft);
	const { skill } = attack;
	const handChoices = listHandChoices(skill, draft.offhandCode);
	return (
		<>
			{handChoices.length > 0 && (
				<SegmentedField
					label="Show breakpoints for"
					options={HAND_OPTIONS.filter(({ value }) => handChoices.includes(value))}
					value={draft.hand}
					onChange={(hand) => updateInputs({ hand })}
				/>
			)}
			{canChooseGrip(dataset, attack, draft) && (
				<SegmentedField
					label="Grip"
					options={GRIP_OPTIONS}
					value={draft.grip}
					onChange={(grip) => updateInputs({ grip })}
				/>
			)}
			{skill.kind === "rollback" && (
				<StepperField
					label="Hits"
					value={draft.hitCount ?? skill.hitCount}
					range={skill.hitCountRange}
					onChange={(hitCount) => updateInputs({ hitCount })}
				/>
			)}
		</>
	);
}
