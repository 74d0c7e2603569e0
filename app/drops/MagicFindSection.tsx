import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LineChart, type ChartPoint } from "@/components/ui/LineChart";
import { Section } from "@/components/ui/Section";
import { Row } from "@/components/ui/Stack";
import { formatNumber } from "@/engine/common/formatNumbers";
import type { DropInputs } from "@/engine/drops/dropInputs";
import { formatOdds } from "@/engine/drops/formatChance";
import {
	CURVE_MAX_MAGIC_FIND,
	getMagicFindCurve,
	MAGIC_FIND_INCREMENT,
	type MagicFindPoint,
} from "@/engine/drops/getMagicFindCurve";
import { useDataset } from "@/hooks/useDataset";

const AXIS_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

interface MagicFindSectionProps {
	inputs: DropInputs;
}

/** The gain is negative for a set item once the earlier unique roll takes more than it adds. */
function describeIncrement(gainPercent: number, chance: number): string {
	const subject = `Another ${MAGIC_FIND_INCREMENT}% magic find`;
	if (gainPercent === 0) {
		return `${subject} won't help.`;
	}
	return `${subject} gives ${Math.abs(gainPercent)}% ${gainPercent > 0 ? "more" : "fewer"} drops (${formatOdds(chance)}).`;
}

export function MagicFindSection({ inputs }: MagicFindSectionProps): ReactElement {
	const { points, currentPoint, incrementedPoint, gainPercent } = getMagicFindCurve(
		useDataset(),
		inputs,
	);
	const bestChance = Math.max(...points.map(({ chance }) => chance));
	const getChartPoint = ({ magicFind, chance }: MagicFindPoint): ChartPoint => ({
		x: magicFind / CURVE_MAX_MAGIC_FIND,
		y: chance / bestChance,
	});

	return (
		<Section title="Chance by magic find">
			<Card>
				<Row gap="xs" justify="space-between" canWrap>
					<AppText variant="detail" weight="semibold" color="accentText">
						You: {formatOdds(currentPoint.chance)} at {currentPoint.magicFind}%
					</AppText>
					<AppText variant="detail">Top: {formatOdds(bestChance)}</AppText>
				</Row>
				<LineChart
					label={`The chance from 0 to ${CURVE_MAX_MAGIC_FIND}% magic find`}
					points={points.map(getChartPoint)}
					marker={
						currentPoint.magicFind <= CURVE_MAX_MAGIC_FIND ? getChartPoint(currentPoint) : undefined
					}
					axisLabels={AXIS_FRACTIONS.map(
						(fraction) => `${formatNumber(fraction * CURVE_MAX_MAGIC_FIND)}%`,
					)}
				/>
				<AppText variant="detail" color="body">
					{describeIncrement(gainPercent, incrementedPoint.chance)}
				</AppText>
			</Card>
		</Section>
	);
}
