import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { NumberTile } from "@/components/ui/NumberTile";
import type { Area } from "@/data/types/areas";
import type { Difficulty } from "@/data/types/game";
import { isLevel85Area, listAreaDifficulties } from "@/engine/areas/areaLevels";

interface AreaLevelCellProps {
	area: Area;
	difficulty: Difficulty;
}

export function AreaLevelCell({ area, difficulty }: AreaLevelCellProps): ReactElement {
	if (!listAreaDifficulties(area).includes(difficulty)) {
		return <AppText variant="detail">–</AppText>;
	}
	if (difficulty === "hell" && isLevel85Area(area)) {
		return <NumberTile value={area.levels.hell} isHighlighted />;
	}
	return (
		<AppText variant="detail" color="body" isTabular>
			{area.levels[difficulty]}
		</AppText>
	);
}
