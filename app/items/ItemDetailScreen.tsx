import uniq from "lodash/uniq";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { BestSourcesSection } from "@/components/game/drops/BestSourcesSection";
import { BaseItemRow } from "@/components/game/items/BaseItemRow";
import { ItemTile } from "@/components/game/items/ItemTile";
import { StatList } from "@/components/game/items/StatList";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { FigureRow } from "@/components/ui/FigureRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Note } from "@/components/ui/Note";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { formatBaseType } from "@/data/labels";
import { getBaseItem, getItem, getItemSet } from "@/data/lookups/catalogue";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { getBaseFigures } from "./getBaseFigures";
import { ItemActions } from "./ItemActions";
import { SetBonusCard } from "./SetBonusCard";

export function ItemDetailScreen({ route, navigation }: ScreenProps<"ItemDetail">): ReactElement {
	const dataset = useDataset();
	const item = getItem(dataset, route.params.itemId);
	const baseItem = getBaseItem(dataset, item.baseCode);
	const baseFigures = getBaseFigures(baseItem);
	const itemSet = item.setName === null ? null : getItemSet(dataset, item.setName);

	return (
		<ScrollScreen>
			<Panel>
				<PanelTitle
					illustration={<ItemTile item={item} size="xl" />}
					title={item.name}
					titleColor={item.kind}
					subtitle={uniq([baseItem.name, formatBaseType(baseItem)]).join(" · ")}
				/>
				<Divider />
				<FigureRow
					figures={[
						{ label: "Required level", value: item.reqLevel },
						{ label: "Item level", value: item.itemLevel },
					]}
				/>
				<Divider />
				<StatList stats={item.stats} isCentered />
			</Panel>
			{item.ladderOnly && (
				<Note text="This season these bonuses apply only in ladder and offline games." />
			)}
			<ItemActions item={item} />
			{itemSet && (
				<Section title="Set bonuses">
					<RowGroup>
						<ListRow
							leading={<IconTile icon={Layers} color="set" />}
							title={itemSet.name}
							titleColor="set"
							subtitle={`${itemSet.itemIds.length} pieces`}
							onPress={() => navigation.push("SetDetail", { setName: itemSet.name })}
						/>
					</RowGroup>
					<SetBonusCard itemSet={itemSet} pieceBonuses={item.setBonuses} />
				</Section>
			)}
			{item.inGrail && <BestSourcesSection itemId={item.id} />}
			<Section title="Base item">
				<RowGroup>
					<BaseItemRow baseItem={baseItem} />
				</RowGroup>
				{baseFigures.length > 0 && (
					<Card>
						<FigureRow figures={baseFigures} />
						<AppText variant="caption" align="center">
							Figures of the plain base, before any bonuses.
						</AppText>
					</Card>
				)}
			</Section>
		</ScrollScreen>
	);
}
