import type { ReactElement } from "react";
import { Grid } from "@/components/ui/Grid";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useDataset } from "@/hooks/useDataset";
import { RuneCard } from "./RuneCard";

const MIN_CARD_WIDTH = 102;

export function RuneGrid(): ReactElement {
	const { runes } = useDataset();
	const columnCount = useColumnCount(MIN_CARD_WIDTH, 3);
	return (
		<ScrollScreen>
			<Grid columnCount={columnCount}>
				{runes.map((rune) => (
					<RuneCard key={rune.code} rune={rune} />
				))}
			</Grid>
		</ScrollScreen>
	);
}
