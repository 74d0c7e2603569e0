import compact from "lodash/compact";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { FigureRow } from "@/components/ui/FigureRow";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { Column } from "@/components/ui/Stack";
import { formatBaseType } from "@/data/labels";
import type { BaseItem } from "@/data/types/catalogue";
import { formatCount } from "@/engine/common/formatNumbers";
import type { BaseItemUses } from "@/engine/items/getBaseItemUses";
import { getBaseFigures } from "./getBaseFigures";

interface BaseItemPanelProps {
	baseItem: BaseItem;
	uses: BaseItemUses;
}

function listReasonsToKeep({ missingKinds, makeableCount }: BaseItemUses): string[] {
	return compact([
		missingKinds.length > 0 && `Pick up a ${missingKinds.join(" or ")} one: your grail needs it.`,
		makeableCount > 0 &&
			`Keep a plain one: your runes make ${formatCount(makeableCount, "runeword")} in it.`,
	]);
}

export function BaseItemPanel({ baseItem, uses }: BaseItemPanelProps): ReactElement {
	const { name, category, className, reqLevel } = baseItem;
	const figures = compact([
		...getBaseFigures(baseItem),
		reqLevel > 0 && { label: "Required level", value: reqLevel },
	]);
	const reasons = listReasonsToKeep(uses);

	return (
		<Panel>
			<PanelTitle
				illustration={<IconTile icon={category} size="xl" />}
				title={name}
				subtitle={compact([formatBaseType(baseItem), className && `${className} only`]).join(" · ")}
			/>
			{figures.length > 0 && <FigureRow figures={figures} />}
			<Divider />
			<Column gap="xs">
				{reasons.map((reason) => (
					<AppText
						key={reason}
						variant="detail"
						weight="semibold"
						color="accentText"
						align="center"
					>
						{reason}
					</AppText>
				))}
				{reasons.length === 0 && (
					<AppText variant="detail" align="center">
						Your grail needs nothing on this base, and your runes make no runeword in it.
					</AppText>
				)}
			</Column>
		</Panel>
	);
}
