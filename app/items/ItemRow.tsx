import type { ReactElement } from "react";
import { ItemTile } from "@/components/game/items/ItemTile";
import { ListRow } from "@/components/ui/ListRow";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { Item } from "@/data/types/catalogue";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { FoundBadge } from "./FoundBadge";

interface ItemRowProps {
	item: Item;
	showsMissing?: boolean;
}

export function ItemRow({ item, showsMissing }: ItemRowProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	return (
		<ListRow
			leading={<ItemTile item={item} />}
			title={item.name}
			titleColor={item.kind}
			subtitle={`${getBaseItem(dataset, item.baseCode).name} · Level\u00a0${item.reqLevel}`}
			value={<FoundBadge item={item} showsMissing={showsMissing} />}
			trailing={null}
			onPress={() => navigation.push("ItemDetail", { itemId: item.id })}
		/>
	);
}
