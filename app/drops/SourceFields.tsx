import type { ReactElement } from "react";
import { createOptions } from "@/components/ui/options";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerField } from "@/components/ui/PickerField";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { DIFFICULTY_LABELS, MONSTER_VARIANT_LABELS } from "@/data/labels";
import { MONSTER_VARIANTS } from "@/data/types/drops";
import { DIFFICULTIES } from "@/data/types/game";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { getSourceAreaName } from "@/engine/drops/dropSources";
import { resolveKill } from "@/engine/drops/rules/resolveKill";
import { getSourceOptions } from "@/engine/drops/sourceOptions";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { DropFormProps } from "./useDropForm";

/** The chosen monster's difficulty, variant and, when it has several, area. */
export function SourceFields({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const areaSheet = useDisclosure();
	const { draft, validInputs, updateInputs } = form;
	const { difficulties, variants, areaSources } = getSourceOptions(dataset, draft);

	const difficultyOptions = createOptions(DIFFICULTIES, DIFFICULTY_LABELS, difficulties);
	const variantOptions = createOptions(MONSTER_VARIANTS, MONSTER_VARIANT_LABELS, variants);
	const areaOptions = areaSources.map((source) => ({
		value: source.areaId,
		label: getSourceAreaName(dataset, source),
		description: `Monster level ${resolveKill(dataset, source, getDropSettings(validInputs)).monsterLevel}`,
	}));

	return (
		<>
			<SegmentedField
				label="Difficulty"
				options={difficultyOptions}
				value={draft.difficulty}
				onChange={(difficulty) => updateInputs({ difficulty })}
			/>
			<SegmentedField
				label="Monster variant"
				options={variantOptions}
				value={draft.variant}
				onChange={(variant) => updateInputs({ variant })}
			/>
			{areaOptions.length > 1 && (
				<PickerField
					label="Area"
					valueText={getSourceAreaName(dataset, draft)}
					onPress={areaSheet.onOpen}
				/>
			)}
			<OptionSheet
				control={areaSheet}
				title="Choose an area"
				options={areaOptions}
				value={draft.areaId}
				onChange={(areaId) => updateInputs({ areaId })}
			/>
		</>
	);
}
