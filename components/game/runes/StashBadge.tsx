import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import { getRune } from "@/data/lookups/catalogue";
import type { Runeword } from "@/data/types/catalogue";
import { findOnlyMissingRune, isMakeable } from "@/engine/runewords/runeCounts";
import { useDataset } from "@/hooks/useDataset";
import { useStashStore } from "@/hooks/useStores";

interface StashBadgeProps {
	runeword: Runeword;
}

/** Shows nothing when the stash lacks two runes or more. */
export function StashBadge({ runeword }: StashBadgeProps): ReactElement | null {
	const dataset = useDataset();
	const canMake = useStashStore(({ counts }) => isMakeable(runeword, counts));
	const missingCode = useStashStore(({ counts }) => findOnlyMissingRune(runeword, counts));

	if (canMake) {
		return <Badge label="Can make" tone="success" icon={Check} />;
	}
	return missingCode === undefined ? null : (
		<Badge label={`Needs ${getRune(dataset, missingCode).name}`} tone="accent" />
	);
}
