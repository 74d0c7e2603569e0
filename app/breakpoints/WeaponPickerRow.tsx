import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { OptionRowContent } from "@/components/ui/OptionRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { createCountedSection } from "@/components/ui/SectionedList";
import { TIER_LABELS } from "@/data/labels";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { getAttack } from "@/engine/breakpoints/attack";
import { getBaseSpeed } from "@/engine/breakpoints/attackSetup";
import { changeWeapon, type WeaponField } from "@/engine/breakpoints/inputChanges";
import {
	formatWeaponType,
	getWeaponName,
	searchWeaponOptions,
	type WeaponOption,
} from "@/engine/breakpoints/weaponOptions";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { BreakpointFormProps } from "./useBreakpointForm";

const FIELD_LABELS: Record<WeaponField, string> = {
	weaponCode: "Weapon",
	offhandCode: "Second weapon",
};

interface WeaponPickerRowProps extends BreakpointFormProps {
	field: WeaponField;
}

function getRowKey({ weaponCode, item }: WeaponOption): string {
	return item?.id ?? weaponCode ?? "unarmed";
}

function getRowContent(dataset: Dataset, { weaponCode, item }: WeaponOption): OptionRowContent {
	const baseName = getWeaponName(dataset, weaponCode);
	if (weaponCode === null) {
		return { leading: <IconTile icon="fist" />, title: baseName };
	}
	const { category, tier } = getBaseItem(dataset, weaponCode);
	return {
		leading: <IconTile icon={category} color={item?.kind} />,
		title: item?.name ?? baseName,
		titleColor: item?.kind,
		subtitle: `${item ? baseName : TIER_LABELS[tier]} · base speed ${getBaseSpeed(dataset, weaponCode)}`,
	};
}

function describeSelection(
	dataset: Dataset,
	field: WeaponField,
	weaponCode: string | null,
): string {
	if (field === "weaponCode") {
		return formatWeaponType(dataset, weaponCode);
	}
	return weaponCode === null
		? "Add a second weapon"
		: `Off hand · base speed ${getBaseSpeed(dataset, weaponCode)}`;
}

export function WeaponPickerRow({ form, field }: WeaponPickerRowProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	const { draft, correctedDraft, updateInputs } = form;
	const selectedOption = { weaponCode: draft[field] };
	return (
		<>
			<ListRow
				{...getRowContent(dataset, selectedOption)}
				subtitle={describeSelection(dataset, field, draft[field])}
				fieldLabel={FIELD_LABELS[field]}
				onPress={picker.onOpen}
			/>
			<PickerSheet
				control={picker}
				title={`Choose a ${FIELD_LABELS[field].toLowerCase()}`}
				searchPlaceholder="Base, type, unique or set"
				getSections={(searchText) =>
					searchWeaponOptions(dataset, getAttack(dataset, draft), field, searchText).map(
						({ title, options }) => createCountedSection(title, options),
					)
				}
				getRowKey={getRowKey}
				getRowContent={(option) => getRowContent(dataset, option)}
				selectedKey={getRowKey(selectedOption)}
				onSelect={({ weaponCode }) =>
					updateInputs(changeWeapon(dataset, correctedDraft, field, weaponCode))
				}
			/>
		</>
	);
}
