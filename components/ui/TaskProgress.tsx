import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";
import { Column } from "./Stack";

interface TaskProgressProps {
	label: string;
	/** From 0 to 1. */
	progress: number;
}

export function TaskProgress({ label, progress }: TaskProgressProps): ReactElement {
	return (
		<Card>
			<Column
				gap="sm"
				accessible
				role="progressbar"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={Math.round(progress * 100)}
			>
				<AppText variant="detail">{label}</AppText>
				<ProgressBar fraction={progress} />
			</Column>
		</Card>
	);
}
