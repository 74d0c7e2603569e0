import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { ItemTile } from "@/components/game/items/ItemTile";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import { getItem } from "@/data/lookups/catalogue";
import { formatCount } from "@/engine/common/formatNumbers";
import type { UnavailableItem } from "@/engine/drops/rankings/explainUnavailableItems";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";

interface UnavailableItemsRowProps {
	unavailableItems: UnavailableItem[];
}

/** Counts the missing items that ordinary farming cannot give, and opens how to get each. */
export function UnavailableItemsRow({ unavailableItems }: UnavailableItemsRowProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const sheet = useDisclosure();

	function openItem(itemId: string): void {
		sheet.onClose();
		navigation.push("ItemDetail", { itemId });
	}

	return (
		<>
			<ListRow
				leading={<IconTile icon={Lock} color="purple" />}
				title={`${formatCount(unavailableItems.length, "item")} won't drop this way`}
				subtitle="See how to get them"
				onPress={sheet.onOpen}
			/>
			<Sheet control={sheet} title="How to get them">
				<SheetBody>
					<RowGroup>
						{unavailableItems.map(({ itemId, reason }) => {
							const item = getItem(dataset, itemId);
							return (
								<ListRow
									key={itemId}
									leading={<ItemTile item={item} size="sm" />}
									title={item.name}
									titleColor={item.kind}
									subtitle={reason}
									onPress={() => openItem(itemId)}
								/>
							);
						})}
					</RowGroup>
				</SheetBody>
			</Sheet>
		</>
	);
}
