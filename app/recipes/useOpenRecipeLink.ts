import type { RecipeLink } from "@/data/types/recipes";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Returns a function that opens the screen of a link's record. */
export function useOpenRecipeLink(): (link: RecipeLink) => void {
	const navigation = useAppNavigation();
	return ({ kind, id }) => {
		switch (kind) {
			case "rune":
				navigation.push("RuneDetail", { runeCode: id });
				break;
			case "base":
				navigation.push("BaseItemDetail", { baseCode: id });
				break;
			case "item":
				navigation.push("ItemDetail", { itemId: id });
				break;
			case "area":
				navigation.push("AreaDetail", { areaId: id });
				break;
		}
	};
}
