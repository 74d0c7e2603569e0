import type { ReactElement } from "react";
import { TINT_ALPHA, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconSource } from "./Icon";
import { Column } from "./Stack";

const TILE_SIZES = { sm: 36, md: 46, lg: 56, xl: 76 };
const CORNER_RATIO = 0.3;
const GLYPH_RATIO = 0.66;
const LUCIDE_RATIO = 0.5;

export type TileSize = keyof typeof TILE_SIZES;

interface IconTileProps {
	icon: IconSource;
	color?: ColorName;
	size?: TileSize;
}

export function IconTile({ icon, color = "body", size = "sm" }: IconTileProps): ReactElement {
	const colors = useColors();
	const sideLength = TILE_SIZES[size];
	const iconSize = Math.round(sideLength * (typeof icon === "string" ? GLYPH_RATIO : LUCIDE_RATIO));
	return (
		<Column
			align="center"
			justify="center"
			style={{
				width: sideLength,
				height: sideLength,
				borderRadius: sideLength * CORNER_RATIO,
				backgroundColor: colors[color] + TINT_ALPHA,
			}}
		>
			<Icon source={icon} color={color} size={iconSize} />
		</Column>
	);
}
