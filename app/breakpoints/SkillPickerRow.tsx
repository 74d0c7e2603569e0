import groupBy from "lodash/groupBy";
import type { ReactElement } from "react";
import type { GlyphName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { OptionRowContent } from "@/components/ui/OptionRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { createCountedSection, type ListSection } from "@/components/ui/SectionedList";
import type { AttackSkill, FormId } from "@/data/types/breakpoints";
import { getAttack, type Attack } from "@/engine/breakpoints/attack";
import { searchAttacks } from "@/engine/breakpoints/attackOptions";
import { changeSkill } from "@/engine/breakpoints/inputChanges";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { BreakpointFormProps } from "./useBreakpointForm";

const FORM_GLYPHS: Record<FormId, GlyphName> = {
	human: "crossedSwords",
	werewolf: "werewolf",
	werebear: "werebear",
};

/** Replaces the form's glyph for a skill that needs a particular weapon. */
const WEAPON_GROUP_GLYPHS: Record<string, GlyphName> = {
	missile: "bow",
	throwable: "throwingAxe",
	spear: "spear",
	javelin: "javelin",
	claw: "claw",
	dagger: "dagger",
};

/** What the frames of the result measure. */
const SKILL_KIND_LABELS: Record<AttackSkill["kind"], string> = {
	single: "Frames per use",
	sequence: "Frames for all its hits",
	rollback: "Frames for each hit",
	whirlwind: "Frames between hits",
};

function getRowKey({ form, skill }: Attack): string {
	return `${form.id}/${skill.id}`;
}

function getRowContent({ form, skill }: Attack): OptionRowContent {
	const glyph = WEAPON_GROUP_GLYPHS[skill.weaponGroup] ?? FORM_GLYPHS[form.id];
	return {
		leading: <IconTile icon={glyph} color="red" />,
		title: skill.name,
		subtitle: skill.includedSkillNames?.join(", "),
	};
}

function describeAttack({ form, skill }: Attack): string {
	const kindLabel = SKILL_KIND_LABELS[skill.kind];
	return form.id === "human" ? kindLabel : `${form.name} · ${kindLabel.toLowerCase()}`;
}

function groupByForm(attacks: Attack[]): ListSection<Attack>[] {
	return Object.entries(groupBy(attacks, ({ form }) => form.name)).map(([formName, rows]) =>
		createCountedSection(`${formName} form`, rows),
	);
}

export function SkillPickerRow({ form }: BreakpointFormProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	const { draft, correctedDraft, updateInputs } = form;
	const selectedAttack = getAttack(dataset, draft);
	return (
		<>
			<ListRow
				{...getRowContent(selectedAttack)}
				subtitle={describeAttack(selectedAttack)}
				fieldLabel="Skill"
				onPress={picker.onOpen}
			/>
			<PickerSheet
				control={picker}
				title="Choose a skill"
				searchPlaceholder="Skill or form"
				getSections={(searchText) => groupByForm(searchAttacks(dataset, draft.classId, searchText))}
				getRowKey={getRowKey}
				getRowContent={getRowContent}
				selectedKey={getRowKey(selectedAttack)}
				onSelect={(attack) =>
					updateInputs(changeSkill(dataset, correctedDraft, attack.form.id, attack.skill.id))
				}
			/>
		</>
	);
}
