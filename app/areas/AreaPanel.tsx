import compact from "lodash/compact";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { FigureRow } from "@/components/ui/FigureRow";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { DIFFICULTY_LABELS } from "@/data/labels";
import type { Area } from "@/data/types/areas";
import { formatAct } from "@/engine/areas/areaLabels";
import { isLevel85Area, listAreaDifficulties } from "@/engine/areas/areaLevels";
import { IMMUNITY_NOTE, ImmunityList } from "./ImmunityList";

interface AreaPanelProps {
	area: Area;
}

export function AreaPanel({ area }: AreaPanelProps): ReactElement {
	const { name, act, levels, hellOnly, hellImmunities } = area;
	const figures = listAreaDifficulties(area).map((difficulty) => ({
		label: DIFFICULTY_LABELS[difficulty],
		value: levels[difficulty],
	}));

	return (
		<Panel>
			<PanelTitle
				illustration={<IconTile icon={hellOnly ? "portal" : "map"} color="teal" size="lg" />}
				title={name}
				subtitle={compact([formatAct(act), hellOnly && "Opens only in Hell"]).join(" · ")}
			/>
			<AppText variant="section" align="center">
				Area level
			</AppText>
			<FigureRow figures={figures} />
			{isLevel85Area(area) && (
				<AppText variant="detail" weight="semibold" color="accentText" align="center">
					Level 85 is high enough for every base item to drop.
				</AppText>
			)}
			<Divider />
			{hellImmunities.length > 0 && <ImmunityList damageTypes={hellImmunities} />}
			<AppText variant="caption">{IMMUNITY_NOTE}</AppText>
		</Panel>
	);
}
