import type { ReactElement } from "react";
import { TrailingFigure } from "@/components/ui/TrailingFigure";
import { formatOdds, formatPercentage } from "@/engine/drops/formatChance";

interface ChanceFiguresProps {
	chance: number;
}

export function ChanceFigures({ chance }: ChanceFiguresProps): ReactElement {
	return <TrailingFigure value={formatOdds(chance)} caption={formatPercentage(chance)} />;
}
