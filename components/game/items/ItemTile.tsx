import type { ReactElement } from "react";
import { IconTile, type TileSize } from "@/components/ui/IconTile";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { Item } from "@/data/types/catalogue";
import { useDataset } from "@/hooks/useDataset";

interface ItemTileProps {
	item: Item;
	size?: TileSize;
}

export function ItemTile({ item, size = "md" }: ItemTileProps): ReactElement {
	const dataset = useDataset();
	return (
		<IconTile icon={getBaseItem(dataset, item.baseCode).category} color={item.kind} size={size} />
	);
}
