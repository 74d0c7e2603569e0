import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { SPACING } from "@/constants/tokens";
import type { AttackReport } from "@/engine/breakpoints/createAttackReport";
import { formatFrames } from "@/engine/breakpoints/formatFrames";
import type { Breakpoint } from "@/engine/breakpoints/listBreakpoints";

interface AdjacentBreakpointsProps {
	report: AttackReport;
}

function formatBreakpoint({ frames, ias }: Breakpoint): string {
	return `${formatFrames(frames)} at ${ias}%`;
}

export function AdjacentBreakpoints({
	report: { previous, next, fastest },
}: AdjacentBreakpointsProps): ReactElement {
	return (
		<Row justify="space-between" canWrap style={styles.row}>
			{previous && (
				<AppText variant="caption">
					Previous: {formatFrames(previous.frames)} below {previous.belowIas}%
				</AppText>
			)}
			{next ? (
				<AppText variant="caption">Next: {formatBreakpoint(next)}</AppText>
			) : (
				<AppText variant="caption" weight="semibold" color="success">
					No faster breakpoint
				</AppText>
			)}
			{fastest && fastest !== next && (
				<AppText variant="caption">Fastest: {formatBreakpoint(fastest)}</AppText>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
