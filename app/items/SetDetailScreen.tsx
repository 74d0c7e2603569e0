import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { ProgressMeter } from "@/components/game/items/ProgressMeter";
import { IconTile } from "@/components/ui/IconTile";
import { Note } from "@/components/ui/Note";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { getItem, getItemSet } from "@/data/lookups/catalogue";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { ItemRow } from "./ItemRow";
import { SetBonusCard } from "./SetBonusCard";

export function SetDetailScreen({ route }: ScreenProps<"SetDetail">): ReactElement {
	const dataset = useDataset();
	const itemSet = getItemSet(dataset, route.params.setName);
	const pieces = itemSet.itemIds.map((itemId) => getItem(dataset, itemId));
	const requiredLevel = Math.max(...pieces.map(({ reqLevel }) => reqLevel));

	return (
		<ScrollScreen>
			<Panel>
				<PanelTitle
					illustration={<IconTile icon={Layers} color="set" size="xl" />}
					title={itemSet.name}
					titleColor="set"
					subtitle={`${pieces.length} pieces · Complete at level ${requiredLevel}`}
				/>
				<ProgressMeter label="Pieces found" items={pieces} color="set" />
			</Panel>
			<Section title="Pieces">
				<RowGroup>
					{pieces.map((item) => (
						<ItemRow key={item.id} item={item} showsMissing />
					))}
				</RowGroup>
			</Section>
			<Section title="Set bonuses">
				<SetBonusCard itemSet={itemSet} />
				{itemSet.partialBonuses.length > 0 && (
					<Note text="A full set keeps its partial bonuses too." />
				)}
			</Section>
		</ScrollScreen>
	);
}
