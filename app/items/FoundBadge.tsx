import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import type { Item } from "@/data/types/catalogue";
import { isItemFound } from "@/engine/grail/grailEntries";
import { useGrailStore } from "@/hooks/useStores";

interface FoundBadgeProps {
	item: Item;
	/** Also labels a grail item that is not found, which otherwise has no badge. */
	showsMissing?: boolean;
}

export function FoundBadge({ item, showsMissing }: FoundBadgeProps): ReactElement | null {
	const isFound = useGrailStore(({ entries }) => isItemFound(entries, item.id));
	if (isFound) {
		return <Badge label="Found" tone="success" icon={Check} />;
	}
	return showsMissing && item.inGrail ? <Badge label="Missing" tone="accent" /> : null;
}
