import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { PanelHeadline } from "@/components/ui/PanelHeadline";
import { TrailingFigure } from "@/components/ui/TrailingFigure";
import type { AttackReport } from "@/engine/breakpoints/createAttackReport";
import { formatFrames } from "@/engine/breakpoints/formatFrames";
import { formatNumber } from "@/engine/common/formatNumbers";
import { AdjacentBreakpoints } from "./AdjacentBreakpoints";
import { HandResults } from "./HandResults";
import { StepGrid } from "./StepGrid";
import type { BreakpointFormProps } from "./useBreakpointForm";

// Keeps the inputs near the result when a list has dozens of steps.
const COLLAPSED_ROW_COUNT = 2;

interface AttackPanelProps extends BreakpointFormProps {
	report: AttackReport;
}

function formatAttackRate(attacksPerSecond: number): string {
	const rateText = formatNumber(attacksPerSecond, 2);
	return `${rateText} ${rateText === "1" ? "attack" : "attacks"} a second`;
}

export function AttackPanel({ form, report }: AttackPanelProps): ReactElement {
	const { frames, attacksPerSecond, breakpoints, currentIndex, next, framesByHand, caveats } =
		report;
	return (
		<Panel>
			<PanelHeadline value={formatFrames(frames)} caption={formatAttackRate(attacksPerSecond)}>
				{/* A pattern of several hits takes the whole width. */}
				{next && frames.length === 1 && (
					<TrailingFigure
						value={`+${next.ias - form.validInputs.ias}% more`}
						caption={`for ${formatFrames(next.frames)}`}
					/>
				)}
			</PanelHeadline>
			<StepGrid
				label="Attack speed breakpoints"
				steps={breakpoints.map((breakpoint) => ({
					percent: breakpoint.ias,
					frames: breakpoint.frames,
				}))}
				currentIndex={currentIndex}
				collapsedRowCount={COLLAPSED_ROW_COUNT}
				onSelect={(ias) => form.updateInputs({ ...form.correctedDraft, ias })}
			/>
			<AdjacentBreakpoints report={report} />
			{framesByHand && <HandResults framesByHand={framesByHand} />}
			{caveats.length > 0 && (
				<>
					<Divider />
					<AppText variant="caption">
						<AppText variant="caption" weight="semibold" color="accentText">
							Unconfirmed.
						</AppText>{" "}
						{caveats.join(" ")}
					</AppText>
				</>
			)}
		</Panel>
	);
}
