import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/tokens";
import type { RecipeTile } from "@/data/types/recipes";
import { RecipeTileIcon } from "./RecipeTileIcon";
import { useOpenRecipeLink } from "./useOpenRecipeLink";

// At the default text size. It exceeds the width of the longest line of any label.
const MAX_TILE_WIDTH = 80;

interface RecipeTileViewProps {
	tile: RecipeTile;
	/** The full name, which screen readers say in place of the short label. */
	description: string | undefined;
	isResult?: boolean;
}

export function RecipeTileView({ tile, description, isResult }: RecipeTileViewProps): ReactElement {
	const openLink = useOpenRecipeLink();
	const { fontScale } = useWindowDimensions();
	const { label, link } = tile;
	const style = [styles.tile, { maxWidth: MAX_TILE_WIDTH * fontScale }];
	const content = (
		<>
			<RecipeTileIcon tile={tile} defaultColor={isResult ? "purple" : "body"} />
			<AppText
				variant="caption"
				weight={isResult ? "semibold" : "regular"}
				color={link ? "accentText" : "body"}
				align="center"
			>
				{label}
			</AppText>
		</>
	);

	if (link === undefined) {
		return (
			<View accessible role="img" aria-label={description} style={style}>
				{content}
			</View>
		);
	}
	return (
		<Touchable aria-label={description} onPress={() => openLink(link)} style={style}>
			{content}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tile: { flexGrow: 1, alignItems: "center", gap: SPACING.xs },
});
