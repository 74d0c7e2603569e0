import { RuneStone } from "@/components/game/runes/RuneStone";
import { IconTile } from "@/components/ui/IconTile";
import type { OptionRowContent } from "@/components/ui/OptionRow";
import { findRune } from "@/data/lookups/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { DropItem } from "@/engine/drops/dropItems";

export function getDropItemRowContent(
	dataset: Dataset,
	{ id, name, kind, category, description }: DropItem,
): OptionRowContent {
	const rune = findRune(dataset, id);
	const color = kind === "unique" || kind === "set" ? kind : undefined;
	return {
		leading: rune ? (
			<RuneStone rune={rune} size="md" />
		) : (
			<IconTile icon={category} color={color} />
		),
		title: name,
		titleColor: color,
		subtitle: description,
	};
}
