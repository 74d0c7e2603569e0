import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { listGrailItems } from "@/engine/grail/grailProgress";
import type { GrailStatus } from "@/engine/grail/grailSections";
import { useDataset } from "@/hooks/useDataset";
import { useProgress } from "@/hooks/useProgress";

interface GrailEmptyStateProps {
	status: GrailStatus;
	onShowAll: () => void;
}

export function GrailEmptyState({ status, onShowAll }: GrailEmptyStateProps): ReactElement {
	const { foundCount, totalCount } = useProgress(listGrailItems(useDataset()));
	const action = { label: "Show all items", onPress: onShowAll };

	if (status === "missing" && foundCount === totalCount) {
		return (
			<EmptyState
				icon="chalice"
				color="success"
				title="The grail is yours"
				message={`You have found all ${totalCount} items. Few ever do.`}
			/>
		);
	}
	if (status === "found" && foundCount === 0) {
		return (
			<EmptyState
				icon="chalice"
				title="No finds yet"
				message="Tick an item when it drops, or import your collection under More."
				action={action}
			/>
		);
	}
	return (
		<EmptyState
			icon="anyItem"
			title="No items match"
			message="Try another name, or fewer filters."
			action={action}
		/>
	);
}
