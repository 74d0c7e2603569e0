import { useMemo, useState, type ReactElement } from "react";
import { DropSettingsRow } from "@/components/game/drops/DropSettingsRow";
import { NoMatchingSources } from "@/components/game/drops/NoMatchingSources";
import { RankingList } from "@/components/game/drops/RankingList";
import { SourceFilterFields } from "@/components/game/drops/SourceFilterFields";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { Column } from "@/components/ui/Stack";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { getApplicableRankingSettings } from "@/engine/drops/applicableSettings";
import { getDropSettings } from "@/engine/drops/dropInputs";
import { DEFAULT_SOURCE_FILTERS, filterRanking } from "@/engine/drops/rankings/filterRanking";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { RANKING_PROGRESS_LABEL, useItemSources } from "@/hooks/useItemSources";
import { ItemPickerRow } from "./ItemPickerRow";
import type { DropFormProps } from "./useDropForm";

export function BestSourcesView({ form }: DropFormProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const [filters, setFilters] = useState(DEFAULT_SOURCE_FILTERS);
	const { validInputs, updateInputs } = form;
	const settings = useMemo(() => getDropSettings(validInputs), [validInputs]);
	const { result, progress } = useItemSources(validInputs.itemId, settings);
	const ranking = result?.ranking ?? [];

	function renderEmptyState(): ReactElement {
		if (result === null) {
			return <TaskProgress label={RANKING_PROGRESS_LABEL} progress={progress} />;
		}
		if (result.unavailableReason !== undefined) {
			return (
				<EmptyState
					icon="dice"
					title="No monster drops it here"
					message={result.unavailableReason}
				/>
			);
		}
		return <NoMatchingSources onChangeFilters={setFilters} />;
	}

	return (
		<RankingList
			rows={filterRanking(ranking, filters)}
			onSelect={({ inputs }) =>
				navigation.push("DropCalculator", { inputs: { ...validInputs, ...inputs } })
			}
			header={
				<Column gap="md">
					<RowGroup>
						<ItemPickerRow form={form} />
						<DropSettingsRow
							inputs={validInputs}
							applicableSettings={getApplicableRankingSettings(dataset)}
							onChange={updateInputs}
						/>
					</RowGroup>
					<SourceFilterFields ranking={ranking} filters={filters} onChange={setFilters} />
				</Column>
			}
			emptyState={renderEmptyState()}
		/>
	);
}
