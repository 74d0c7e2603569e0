import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { ALL_SOURCE_FILTERS, type SourceFilters } from "@/engine/drops/rankings/filterRanking";

interface NoMatchingSourcesProps {
	onChangeFilters: (filters: SourceFilters) => void;
}

export function NoMatchingSources({ onChangeFilters }: NoMatchingSourcesProps): ReactElement {
	return (
		<EmptyState
			icon="monster"
			title="No sources match these filters"
			message="Try another difficulty or kind of monster."
			action={{ label: "Show all sources", onPress: () => onChangeFilters(ALL_SOURCE_FILTERS) }}
		/>
	);
}
