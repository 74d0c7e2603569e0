import compact from "lodash/compact";
import type { Figure } from "@/components/ui/FigureRow";
import type { BaseItem } from "@/data/types/catalogue";
import { formatRange } from "@/engine/common/formatNumbers";

/** Lists the base's own damage, defense and attribute requirements, where it has them. */
export function getBaseFigures({
	defense,
	oneHandDamage,
	twoHandDamage,
	throwDamage,
	reqStrength,
	reqDexterity,
}: BaseItem): Figure[] {
	return compact([
		defense && { label: "Base defense", value: formatRange(defense) },
		oneHandDamage && { label: "One-hand damage", value: formatRange(oneHandDamage) },
		twoHandDamage && { label: "Two-hand damage", value: formatRange(twoHandDamage) },
		throwDamage && { label: "Throw damage", value: formatRange(throwDamage) },
		reqStrength > 0 && { label: "Strength", value: reqStrength },
		reqDexterity > 0 && { label: "Dexterity", value: reqDexterity },
	]);
}
