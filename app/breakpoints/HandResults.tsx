import type { ReactElement } from "react";
import { Divider } from "@/components/ui/Divider";
import { FigureRow } from "@/components/ui/FigureRow";
import type { AttackReport } from "@/engine/breakpoints/createAttackReport";
import { formatFrames } from "@/engine/breakpoints/formatFrames";

interface HandResultsProps {
	framesByHand: NonNullable<AttackReport["framesByHand"]>;
}

export function HandResults({ framesByHand: { main, offhand } }: HandResultsProps): ReactElement {
	return (
		<>
			<Divider />
			<FigureRow
				figures={[
					{ label: "Main hand", value: formatFrames(main) },
					{ label: "Off hand", value: formatFrames(offhand) },
				]}
			/>
		</>
	);
}
