import { useState, type ReactElement } from "react";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

const PLOT_HEIGHT = 120;
const MARKER_RADIUS = 5;
// Keeps the marker and its outline inside the drawing.
const PLOT_INSET = MARKER_RADIUS + 2;
const GRID_FRACTIONS = [0, 0.5, 1];

/** Both coordinates are fractions from 0 to 1, with the origin at the bottom left. */
export interface ChartPoint {
	x: number;
	y: number;
}

interface LineChartProps {
	/** States what the chart shows, for screen readers. */
	label: string;
	/** In ascending x, from 0 to 1. */
	points: ChartPoint[];
	marker?: ChartPoint;
	/** Spread evenly under the plot. */
	axisLabels: string[];
}

export function LineChart({ label, points, marker, axisLabels }: LineChartProps): ReactElement {
	const colors = useColors();
	const [width, setWidth] = useState(0);
	const scaleX = (x: number): number => PLOT_INSET + x * (width - 2 * PLOT_INSET);
	const scaleY = (y: number): number => PLOT_INSET + (1 - y) * (PLOT_HEIGHT - 2 * PLOT_INSET);
	const serializePoints = (chartPoints: ChartPoint[]): string =>
		chartPoints.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" ");

	return (
		<Column
			gap="xs"
			accessible
			role="img"
			aria-label={label}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			<Svg width={width} height={PLOT_HEIGHT}>
				{GRID_FRACTIONS.map((y) => (
					<Line
						key={y}
						x1={scaleX(0)}
						x2={scaleX(1)}
						y1={scaleY(y)}
						y2={scaleY(y)}
						stroke={colors.divider}
					/>
				))}
				<Polygon
					points={serializePoints([{ x: 0, y: 0 }, ...points, { x: 1, y: 0 }])}
					fill={colors.accent}
					fillOpacity={0.2}
				/>
				<Polyline
					points={serializePoints(points)}
					fill="none"
					stroke={colors.accentText}
					strokeWidth={2.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				{marker && (
					<Circle
						cx={scaleX(marker.x)}
						cy={scaleY(marker.y)}
						r={MARKER_RADIUS}
						fill={colors.accent}
						stroke={colors.accentText}
						strokeWidth={2}
					/>
				)}
			</Svg>
			<Row justify="space-between">
				{axisLabels.map((axisLabel) => (
					<AppText key={axisLabel} variant="caption">
						{axisLabel}
					</AppText>
				))}
			</Row>
		</Column>
	);
}
