import type { ReactElement } from "react";
import { MonsterTile } from "@/components/game/drops/MonsterTile";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { getMonster } from "@/data/lookups/drops";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { getSourceAreaName } from "@/engine/drops/dropSources";
import { searchMonsterOptions } from "@/engine/drops/monsterOptions";
import { resolveKill } from "@/engine/drops/rules/resolveKill";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { DropFormProps } from "./useDropForm";

export function MonsterPickerRow({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const picker = useDisclosure();
	const { draft, validInputs, updateInputs } = form;
	const { monsterLevel } = resolveKill(dataset, draft, getDropSettings(validInputs));
	return (
		<>
			<ListRow
				leading={<MonsterTile monsterId={draft.monsterId} />}
				fieldLabel="Monster"
				title={getMonster(dataset, draft.monsterId).name}
				subtitle={`${getSourceAreaName(dataset, draft)} · level\u00a0${monsterLevel}`}
				onPress={picker.onOpen}
			/>
			<PickerSheet
				control={picker}
				title="Choose a monster"
				searchPlaceholder="Monster or area"
				getSections={(searchText) => [
					{ key: "monsters", rows: searchMonsterOptions(dataset, searchText) },
				]}
				getRowKey={({ id }) => id}
				getRowContent={({ id, name, location }) => ({
					leading: <MonsterTile monsterId={id} />,
					title: name,
					subtitle: location,
				})}
				selectedKey={draft.monsterId}
				onSelect={({ id }) => updateInputs({ monsterId: id, variant: "normal" })}
			/>
		</>
	);
}
