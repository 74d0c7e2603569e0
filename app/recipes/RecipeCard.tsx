import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatList } from "@/components/game/items/StatList";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stack";
import { ICON_SIZES, SPACING } from "@/constants/tokens";
import type { CubeRecipe } from "@/data/types/recipes";
import { RecipeAlternativeLinks } from "./RecipeAlternativeLinks";
import { RecipeTileView } from "./RecipeTileView";

interface RecipeCardProps {
	recipe: CubeRecipe;
}

export function RecipeCard({ recipe }: RecipeCardProps): ReactElement {
	const { title, inputs, inputTiles, output, outputTile, alternatives, stats, notes } = recipe;
	return (
		<Card>
			<AppText role="heading" variant="label">
				{title}
			</AppText>
			<Column>
				<Row align="flex-start" canWrap style={styles.tiles}>
					{inputTiles.map((tile, index) => (
						<RecipeTileView key={index} tile={tile} description={inputs[index]} />
					))}
					{/* One element, so that the arrow wraps together with the result. */}
					<Row align="flex-start" style={styles.result}>
						<View style={styles.arrow}>
							<Icon source={ArrowRight} color="muted" size={ICON_SIZES.sm} />
						</View>
						<RecipeTileView tile={outputTile} description={`Result: ${output}`} isResult />
					</Row>
				</Row>
				{alternatives && <RecipeAlternativeLinks {...alternatives} />}
			</Column>
			{stats.length > 0 && <StatList stats={stats} />}
			{notes !== "" && <AppText variant="detail">{notes}</AppText>}
		</Card>
	);
}

const styles = StyleSheet.create({
	tiles: { columnGap: SPACING.xs, rowGap: SPACING.md },
	result: { flexGrow: 1, gap: SPACING.xs },
	// Centres the arrow on the icons.
	arrow: { paddingTop: 15 },
});
