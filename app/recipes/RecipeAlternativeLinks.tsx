import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ChipWrap } from "@/components/ui/ChipWrap";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/tokens";
import type { RecipeAlternatives } from "@/data/types/recipes";
import { useOpenRecipeLink } from "./useOpenRecipeLink";

export function RecipeAlternativeLinks({ caption, links }: RecipeAlternatives): ReactElement {
	const openLink = useOpenRecipeLink();
	return (
		<ChipWrap>
			<AppText variant="detail">{caption}</AppText>
			{links.map((link) => (
				<Touchable key={link.id} onPress={() => openLink(link)} style={styles.link}>
					<Badge label={link.name} tone="accent" />
				</Touchable>
			))}
		</ChipWrap>
	);
}

const styles = StyleSheet.create({
	link: {
		minWidth: MIN_TOUCH_SIZE,
		minHeight: MIN_TOUCH_SIZE,
		maxWidth: "100%",
		justifyContent: "center",
	},
});
