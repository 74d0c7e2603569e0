import type { ReactElement } from "react";
import type { GlyphName } from "@/components/ui/Icon";
import { IconTile, type TileSize } from "@/components/ui/IconTile";
import type { ColorName } from "@/constants/tokens";
import { getMonster } from "@/data/lookups/drops";
import type { MonsterKind } from "@/data/types/drops";
import { useDataset } from "@/hooks/useDataset";

const ACT_BOSS_GLYPHS: Record<string, GlyphName> = {
	andariel: "andariel",
	duriel: "duriel",
	mephisto: "mephisto",
	diablo: "diablo",
	baalcrab: "baal",
};

const KIND_STYLES: Record<MonsterKind, { glyph: GlyphName; color: ColorName }> = {
	boss: { glyph: "boss", color: "red" },
	superUnique: { glyph: "superUnique", color: "orange" },
	ordinary: { glyph: "monster", color: "body" },
};

interface MonsterTileProps {
	monsterId: string;
	size?: TileSize;
}

export function MonsterTile({ monsterId, size }: MonsterTileProps): ReactElement {
	const { kind, isCow } = getMonster(useDataset(), monsterId);
	const { glyph, color } = KIND_STYLES[kind];
	return (
		<IconTile
			icon={ACT_BOSS_GLYPHS[monsterId] ?? (isCow ? "cow" : glyph)}
			color={color}
			size={size}
		/>
	);
}
