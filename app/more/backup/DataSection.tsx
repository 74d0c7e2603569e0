import type { ReactElement } from "react";
import { useStore } from "zustand";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useStores } from "@/hooks/useStores";
import { BackupRow } from "./BackupRow";
import { ImportRow } from "./ImportRow";
import { RecoveryRow } from "./RecoveryRow";
import { ResetRow } from "./ResetRow";
import { RestoreRow } from "./RestoreRow";

export function DataSection(): ReactElement {
	const { hasRecoveryValues } = useStore(useStores().recovery);
	return (
		<Section title="Your data">
			<RowGroup>
				<BackupRow />
				<RestoreRow />
				<ImportRow />
				{hasRecoveryValues && <RecoveryRow />}
				<ResetRow />
			</RowGroup>
		</Section>
	);
}
