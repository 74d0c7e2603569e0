import upperFirst from "lodash/upperFirst";
import type { ReactElement } from "react";
import { LineChart } from "@/components/ui/LineChart";
import { Note } from "@/components/ui/Note";
import { Panel } from "@/components/ui/Panel";
import { PanelHeadline } from "@/components/ui/PanelHeadline";
import { TrailingFigure } from "@/components/ui/TrailingFigure";
import { formatDate, formatRelativeDate } from "@/engine/common/calendarDates";
import { formatCount } from "@/engine/common/formatNumbers";
import { RECENT_DAY_COUNT, type FindHistory } from "@/engine/grail/findHistory";
import { useToday } from "@/hooks/useToday";

interface FindHistoryPanelProps {
	history: FindHistory;
}

export function FindHistoryPanel({ history }: FindHistoryPanelProps): ReactElement {
	const today = useToday();
	const { foundCount, undatedCount, recentCount, firstDate, dayCount, totals } = history;

	return (
		<Panel>
			<PanelHeadline
				value={`${foundCount} found`}
				caption={
					firstDate === null ? "with no dates yet" : `since ${formatDate(firstDate, "short")}`
				}
			>
				<TrailingFigure value={`+${recentCount}`} caption={`last ${RECENT_DAY_COUNT} days`} />
			</PanelHeadline>
			{firstDate !== null && (
				<LineChart
					label={`Finds over time, from ${undatedCount} to ${foundCount}`}
					points={totals.map((total) => ({
						x: total.dayIndex / dayCount,
						y: total.foundCount / foundCount,
					}))}
					marker={{ x: 1, y: 1 }}
					axisLabels={[
						dayCount === 1 ? "Start" : upperFirst(formatRelativeDate(firstDate, today)),
						"Today",
					]}
				/>
			)}
			{undatedCount > 0 && (
				<Note
					text={`The chart starts from your ${formatCount(undatedCount, "find")} without a date.`}
				/>
			)}
		</Panel>
	);
}
