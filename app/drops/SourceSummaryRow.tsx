import type { ReactElement } from "react";
import { MonsterTile } from "@/components/game/drops/MonsterTile";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import { DIFFICULTY_LABELS, MONSTER_VARIANT_LABELS } from "@/data/labels";
import { getMonster } from "@/data/lookups/drops";
import { getSourceAreaName } from "@/engine/drops/dropSources";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { MonsterPickerRow } from "./MonsterPickerRow";
import { SourceFields } from "./SourceFields";
import type { DropFormProps } from "./useDropForm";

/** Sums up the chosen source in one row, and opens a sheet with its fields. */
export function SourceSummaryRow({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const sheet = useDisclosure();
	const { monsterId, difficulty, variant } = form.draft;
	return (
		<>
			<ListRow
				leading={<MonsterTile monsterId={monsterId} />}
				fieldLabel="Source"
				title={getMonster(dataset, monsterId).name}
				subtitle={`${DIFFICULTY_LABELS[difficulty]} · ${MONSTER_VARIANT_LABELS[variant]} · ${getSourceAreaName(dataset, form.draft)}`}
				onPress={sheet.onOpen}
			/>
			<Sheet control={sheet} title="Monster">
				<SheetBody actions={<Button label="Done" isFlexible onPress={sheet.onClose} />}>
					<RowGroup>
						<MonsterPickerRow form={form} />
					</RowGroup>
					<SourceFields form={form} />
				</SheetBody>
			</Sheet>
		</>
	);
}
