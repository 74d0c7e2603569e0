import clamp from "lodash/clamp";
import { useState, type ReactElement } from "react";
import { Grid } from "@/components/ui/Grid";
import { Column } from "@/components/ui/Stack";
import { TextButton } from "@/components/ui/TextButton";
import { SPACING } from "@/constants/tokens";
import { formatPattern } from "@/engine/breakpoints/formatFrames";
import { useColumnCount } from "@/hooks/useColumnCount";
import { StepTile, type Step } from "./StepTile";

// Leaves a 44-point tile after the padding of the card or panel around the grid.
const MIN_COLUMN_WIDTH = 50;
const PATTERN_CHARACTER_WIDTH = 6.5;

interface StepGridProps {
	label: string;
	steps: Step[];
	currentIndex: number | null;
	/** A longer list shows this many rows around the current step until it is expanded. */
	collapsedRowCount?: number;
	onSelect: (percent: number) => void;
}

/** Returns the column count that fits the longest pattern and fills the rows most evenly. */
function useStepColumnCount(steps: Step[]): number {
	const maxPatternLength = Math.max(...steps.map(({ frames }) => formatPattern(frames).length));
	const patternWidth = maxPatternLength * PATTERN_CHARACTER_WIDTH + SPACING.lg;
	const maxColumnCount = useColumnCount(Math.max(MIN_COLUMN_WIDTH, patternWidth), steps.length);
	const rowCount = Math.ceil(steps.length / maxColumnCount);
	return Math.ceil(steps.length / rowCount);
}

export function StepGrid({
	label,
	steps,
	currentIndex,
	collapsedRowCount = Infinity,
	onSelect,
}: StepGridProps): ReactElement {
	const [isExpanded, setIsExpanded] = useState(false);
	const columnCount = useStepColumnCount(steps);
	// The button is as tall as a row, so hiding a single row would save nothing.
	const isCollapsible = steps.length > (collapsedRowCount + 1) * columnCount;
	const visibleCount =
		isCollapsible && !isExpanded ? collapsedRowCount * columnCount : steps.length;
	const precedingCount = Math.floor((visibleCount - 1) / 2);
	const startIndex = clamp((currentIndex ?? 0) - precedingCount, 0, steps.length - visibleCount);

	return (
		<Column>
			<Column role="radiogroup" aria-label={label}>
				<Grid columnCount={columnCount}>
					{steps.slice(startIndex, startIndex + visibleCount).map((step, offset) => (
						<StepTile
							key={step.percent}
							step={step}
							isCurrent={startIndex + offset === currentIndex}
							onPress={() => onSelect(step.percent)}
						/>
					))}
				</Grid>
			</Column>
			{isCollapsible && (
				<TextButton
					label={isExpanded ? "Show fewer" : `Show all ${steps.length} breakpoints`}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Column>
	);
}
