import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { PanelHeadline } from "@/components/ui/PanelHeadline";
import { Column, Row } from "@/components/ui/Stack";
import { RULESET_LABELS } from "@/data/labels";
import { formatCount } from "@/engine/common/formatNumbers";
import { getKillCount } from "@/engine/drops/calculateDropChance";
import type { DropReport } from "@/engine/drops/createDropReport";
import { formatOdds, formatPercentage } from "@/engine/drops/formatChance";
import { useDataset } from "@/hooks/useDataset";
import { QualityRows } from "./QualityRows";

const CONFIDENCE_PERCENTS = [50, 90];

interface ChancePanelProps {
	report: DropReport;
}

export function ChancePanel({
	report: { chance, impossibilityReason, qualities },
}: ChancePanelProps): ReactElement {
	const { ruleset } = useDataset();
	return (
		<Panel>
			{impossibilityReason === null ? (
				<PanelHeadline value={formatOdds(chance)} caption={`${formatPercentage(chance)} per kill`}>
					{CONFIDENCE_PERCENTS.map((percent) => (
						<AppText key={percent} variant="detail">
							{percent}% in{" "}
							<AppText variant="detail" weight="semibold" color="heading" isTabular>
								{formatCount(getKillCount(chance, percent / 100), "kill")}
							</AppText>
						</AppText>
					))}
				</PanelHeadline>
			) : (
				<Column gap="xs">
					<AppText variant="title">This monster cannot drop this item</AppText>
					<AppText variant="detail" color="accentText">
						{impossibilityReason}
					</AppText>
				</Column>
			)}
			<Divider />
			<Column gap="sm">
				<Row gap="xs" justify="space-between" canWrap>
					{qualities && <AppText variant="caption">Any {qualities.baseName}, by quality</AppText>}
					<AppText variant="caption">{RULESET_LABELS[ruleset]}</AppText>
				</Row>
				{qualities && <QualityRows rows={qualities.rows} />}
			</Column>
		</Panel>
	);
}
