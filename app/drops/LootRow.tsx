import type { ReactElement } from "react";
import { ChanceFigures } from "@/components/game/drops/ChanceFigures";
import { ListRow } from "@/components/ui/ListRow";
import { getDropItem } from "@/engine/drops/dropItems";
import type { LootChance } from "@/engine/drops/rankings/rankLoot";
import { isItemFound } from "@/engine/grail/grailEntries";
import { useDataset } from "@/hooks/useDataset";
import { useGrailStore } from "@/hooks/useStores";
import { getDropItemRowContent } from "./getDropItemRowContent";
import { useDropItemLink } from "./useDropItemLink";

interface LootRowProps {
	loot: LootChance;
}

export function LootRow({ loot: { itemId, chance } }: LootRowProps): ReactElement {
	const dataset = useDataset();
	const dropItem = getDropItem(dataset, itemId);
	const openItem = useDropItemLink(dropItem);
	const isFound = useGrailStore(({ entries }) => isItemFound(entries, itemId));
	return (
		<ListRow
			{...getDropItemRowContent(dataset, dropItem)}
			subtitle={isFound ? `${dropItem.description} · found` : dropItem.description}
			value={<ChanceFigures chance={chance} />}
			trailing={null}
			onPress={openItem}
		/>
	);
}
