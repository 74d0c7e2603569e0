import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import type { Runeword } from "@/data/types/catalogue";

interface LadderBadgeProps {
	runeword: Runeword;
}

export function LadderBadge({ runeword }: LadderBadgeProps): ReactElement | null {
	if (runeword.ladderOnly) {
		return <Badge label="Ladder only" />;
	}
	return runeword.ladderDisabled ? <Badge label="Not on ladder" /> : null;
}
