import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import type { Mercenary } from "@/data/types/mercenaries";
import { listGearCategories } from "@/engine/mercenaries/mercenaryGear";
import { useDataset } from "@/hooks/useDataset";

interface MercenaryGearProps {
	mercenary: Mercenary;
}

export function MercenaryGear({ mercenary }: MercenaryGearProps): ReactElement {
	const categories = listGearCategories(useDataset(), mercenary);
	return (
		<Column gap="sm">
			<AppText variant="section">Can wear</AppText>
			<Row gap="sm" align="flex-start" canWrap>
				{categories.map((category) => (
					<Column key={category} gap="xs" align="center">
						<IconTile icon={category} size="md" />
						<AppText variant="caption" align="center">
							{/* One word per line keeps the tiles evenly spaced. */}
							{BASE_CATEGORY_LABELS[category].replace(" ", "\n")}
						</AppText>
					</Column>
				))}
			</Row>
			<AppText variant="detail">{mercenary.gearNote}</AppText>
		</Column>
	);
}
