import type { ReactElement } from "react";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { PickerField } from "@/components/ui/PickerField";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { getRune } from "@/data/lookups/catalogue";
import type { Rune } from "@/data/types/catalogue";
import { searchRunes } from "@/engine/runewords/filterRunewords";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";

const ANY_RUNE_KEY = "any";

interface RuneFilterFieldProps {
	runeCode: string | null;
	onChange: (runeCode: string | null) => void;
}

export function RuneFilterField({ runeCode, onChange }: RuneFilterFieldProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	const selectedRune = runeCode === null ? null : getRune(dataset, runeCode);

	return (
		<>
			<PickerField
				label="Contains rune"
				valueText={selectedRune?.name ?? "Any"}
				leading={selectedRune && <RuneStone rune={selectedRune} />}
				onPress={picker.onOpen}
			/>
			<PickerSheet<Rune | null>
				control={picker}
				title="Contains rune"
				searchPlaceholder="Find a rune"
				getSections={(searchText) => [
					{ key: ANY_RUNE_KEY, rows: searchText === "" ? [null] : [] },
					{ key: "runes", rows: searchRunes(dataset, searchText) },
				]}
				getRowKey={(rune) => rune?.code ?? ANY_RUNE_KEY}
				getRowContent={(rune) => ({
					leading: rune && <RuneStone rune={rune} />,
					title: rune?.name ?? "Any rune",
				})}
				selectedKey={runeCode ?? ANY_RUNE_KEY}
				onSelect={(rune) => onChange(rune?.code ?? null)}
			/>
		</>
	);
}
