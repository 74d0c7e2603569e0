import type { ReactElement } from "react";
import { getApplicableRankingSettings } from "@/engine/drops/applicableSettings";
import { useDataset } from "@/hooks/useDataset";
import { useStoredDropInputs, useStores } from "@/hooks/useStores";
import { DropSettingsRow } from "./DropSettingsRow";

/** A `DropSettingsRow` for a ranking that reads the remembered settings directly. */
export function StoredDropSettingsRow(): ReactElement {
	const dataset = useDataset();
	const { dropInputs } = useStores();
	const inputs = useStoredDropInputs();
	return (
		<DropSettingsRow
			inputs={inputs}
			applicableSettings={getApplicableRankingSettings(dataset)}
			onChange={(nextInputs) => dropInputs.setState(nextInputs)}
		/>
	);
}
