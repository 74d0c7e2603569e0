import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { DropInputs } from "@/engine/drops/dropInputs";
import { getDropItem } from "@/engine/drops/dropItems";
import { getSourceArea } from "@/engine/drops/dropSources";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { getDropItemRowContent } from "./getDropItemRowContent";
import { useDropItemLink } from "./useDropItemLink";

interface RelatedLinksProps {
	inputs: DropInputs;
}

/** Opens the screens of the chosen item and area. */
export function RelatedLinks({ inputs }: RelatedLinksProps): ReactElement | null {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const dropItem = getDropItem(dataset, inputs.itemId);
	const openItem = useDropItemLink(dropItem);
	const area = getSourceArea(dataset, inputs);

	if (!openItem && !area) {
		return null;
	}
	return (
		<Section title="Look up">
			<RowGroup>
				{openItem && <ListRow {...getDropItemRowContent(dataset, dropItem)} onPress={openItem} />}
				{area && (
					<ListRow
						leading={<IconTile icon="map" color="teal" />}
						title={area.name}
						subtitle="Levels, immunities and monsters"
						onPress={() => navigation.push("AreaDetail", { areaId: area.id })}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
