import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { NumberTile } from "@/components/ui/NumberTile";
import { Column, Row } from "@/components/ui/Stack";
import { getDropSettings, type DropInputs } from "@/engine/drops/dropInputs";
import { explainDropChance } from "@/engine/drops/explainDropChance";
import { useDataset } from "@/hooks/useDataset";

interface ExplanationStepsProps {
	inputs: DropInputs;
}

export function ExplanationSteps({ inputs }: ExplanationStepsProps): ReactElement {
	const steps = explainDropChance(useDataset(), inputs, inputs.itemId, getDropSettings(inputs));
	return (
		<>
			<Card>
				{steps.map(({ title, figure, text }, index) => (
					<Row key={title} gap="md" align="flex-start" accessible>
						<NumberTile value={index + 1} isHighlighted={index === steps.length - 1} />
						<Column isFlexible>
							<Row gap="xs" justify="space-between" canWrap>
								<AppText variant="label">{title}</AppText>
								<AppText variant="label" color="accentText">
									{figure}
								</AppText>
							</Row>
							<AppText variant="detail">{text}</AppText>
						</Column>
					</Row>
				))}
			</Card>
			<Note text="Each chance is for at least one such item in one kill. A unique drops only once per game; the figure assumes that it hasn't yet." />
		</>
	);
}
