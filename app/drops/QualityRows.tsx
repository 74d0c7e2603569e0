import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column, Row } from "@/components/ui/Stack";
import type { ColorName } from "@/constants/tokens";
import { QUALITY_LABELS } from "@/data/labels";
import type { Quality } from "@/data/types/drops";
import type { QualityChance } from "@/engine/drops/calculateDropChance";
import { formatOdds, formatPercentage } from "@/engine/drops/formatChance";

const QUALITY_COLORS: Record<Quality, ColorName> = {
	unique: "unique",
	set: "set",
	rare: "rare",
	magic: "magic",
	superior: "heading",
	normal: "body",
	low: "muted",
};

interface QualityRowsProps {
	rows: QualityChance[];
}

export function QualityRows({ rows }: QualityRowsProps): ReactElement {
	const bestChance = Math.max(...rows.map(({ chance }) => chance));
	return (
		<Column gap="sm">
			{rows.map(({ quality, chance }) => (
				<Column key={quality} accessible testID={`${quality} chance`}>
					<Row gap="xs" justify="space-between" canWrap>
						<AppText variant="detail" color={QUALITY_COLORS[quality]}>
							{QUALITY_LABELS[quality]}
						</AppText>
						<Row gap="sm" align="baseline" canWrap>
							<AppText variant="caption" isTabular>
								{formatPercentage(chance)}
							</AppText>
							<AppText variant="detail" weight="semibold" color="heading" isTabular>
								{formatOdds(chance)}
							</AppText>
						</Row>
					</Row>
					<ProgressBar fraction={chance / bestChance} color={QUALITY_COLORS[quality]} isThin />
				</Column>
			))}
		</Column>
	);
}
