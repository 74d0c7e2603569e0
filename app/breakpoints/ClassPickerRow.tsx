import partition from "lodash/partition";
import { useRef, type ReactElement } from "react";
import type { GlyphName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { OptionRowContent } from "@/components/ui/OptionRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { createCountedSection, type ListSection } from "@/components/ui/SectionedList";
import { getCharacterClass } from "@/data/lookups/breakpoints";
import type { CharacterClass, ClassId } from "@/data/types/breakpoints";
import { searchClasses } from "@/engine/breakpoints/attackOptions";
import type { BreakpointInputs } from "@/engine/breakpoints/breakpointInputs";
import { changeClass } from "@/engine/breakpoints/inputChanges";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { BreakpointFormProps } from "./useBreakpointForm";

const CLASS_GLYPHS: Record<ClassId, GlyphName> = {
	amazon: "amazon",
	assassin: "assassin",
	barbarian: "barbarian",
	druid: "druid",
	necromancer: "necromancer",
	paladin: "paladin",
	sorceress: "sorceress",
	warlock: "warlock",
	"mercenary-act1": "rogueScout",
	"mercenary-act2": "desertMercenary",
	"mercenary-act3": "ironWolf",
	"mercenary-act5-bash": "barbarianMercenary",
	"mercenary-act5-frenzy": "barbarianMercenary",
};

function getRowContent({ id, name, description }: CharacterClass): OptionRowContent {
	return {
		leading: <IconTile icon={CLASS_GLYPHS[id]} color="orange" />,
		title: name,
		subtitle: description,
	};
}

function groupByKind(classes: CharacterClass[]): ListSection<CharacterClass>[] {
	const [players, mercenaries] = partition(classes, ({ kind }) => kind === "player");
	return [
		createCountedSection("Classes", players),
		createCountedSection("Mercenaries", mercenaries),
	];
}

export function ClassPickerRow({ form }: BreakpointFormProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	// Lets a player move between a character and its mercenary without entering either again.
	const inputsByClassRef = useRef(new Map<string, BreakpointInputs>());
	const { classId } = form.draft;
	function selectClass(nextClassId: string): void {
		const inputsByClass = inputsByClassRef.current;
		inputsByClass.set(classId, form.correctedDraft);
		form.updateInputs(
			inputsByClass.get(nextClassId) ?? changeClass(dataset, form.correctedDraft, nextClassId),
		);
	}

	return (
		<>
			<ListRow
				{...getRowContent(getCharacterClass(dataset, classId))}
				fieldLabel="Class"
				onPress={picker.onOpen}
			/>
			<PickerSheet
				control={picker}
				title="Choose a class"
				searchPlaceholder="Class or mercenary"
				getSections={(searchText) => groupByKind(searchClasses(dataset, searchText))}
				getRowKey={({ id }) => id}
				getRowContent={getRowContent}
				selectedKey={classId}
				onSelect={({ id }) => selectClass(id)}
			/>
		</>
	);
}
