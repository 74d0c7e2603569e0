import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useColors } from "@/hooks/useColors";

const RING_SIZE = 88;
const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ProgressRingProps {
	percent: number;
}

export function ProgressRing({ percent }: ProgressRingProps): ReactElement {
	const colors = useColors();
	const circleProps = {
		cx: CENTER,
		cy: CENTER,
		r: RADIUS,
		strokeWidth: STROKE_WIDTH,
		fill: "none",
	};
	return (
		<Column accessible role="img" aria-label={`${percent}% of the grail found`}>
			<Svg width={RING_SIZE} height={RING_SIZE}>
				<Circle {...circleProps} stroke={colors.sunken} />
				{percent > 0 && (
					<Circle
						{...circleProps}
						stroke={colors.accent}
						strokeLinecap="round"
						strokeDasharray={`${(CIRCUMFERENCE * percent) / 100} ${CIRCUMFERENCE}`}
						transform={`rotate(-90 ${CENTER} ${CENTER})`}
					/>
				)}
			</Svg>
			<Column align="center" justify="center" style={StyleSheet.absoluteFill}>
				<AppText variant="title" maxFontSizeMultiplier={1.2} isTabular>
					{percent}%
				</AppText>
			</Column>
		</Column>
	);
}
