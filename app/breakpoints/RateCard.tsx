import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { FieldErrorList } from "@/components/ui/FieldErrorList";
import { Grid } from "@/components/ui/Grid";
import { NumberField } from "@/components/ui/NumberField";
import { Column } from "@/components/ui/Stack";
import type { RateKind } from "@/data/types/breakpoints";
import { listRateTables } from "@/engine/breakpoints/rateTables";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useDataset } from "@/hooks/useDataset";
import { RateTableSteps } from "./RateTableSteps";
import type { BreakpointFormProps } from "./useBreakpointForm";

const MIN_COLUMN_WIDTH = 120;

const RATE_TEXTS = {
	fcr: {
		title: "Cast rate",
		description: "Frames per spell",
		fieldLabel: "Your cast rate",
		noTableMessage: "This mercenary casts no spells, so there is no cast rate table.",
	},
	fhr: {
		title: "Hit recovery",
		description: "Frames to recover",
		fieldLabel: "Your hit recovery",
		noTableMessage: "This mercenary has no hit recovery animation, so there is no table.",
	},
	fbr: {
		title: "Block rate",
		description: "Frames per block",
		fieldLabel: "Your block rate",
		noTableMessage: "Mercenaries have no block animation, so there is no table.",
	},
} satisfies Record<RateKind, Record<string, string>>;

interface RateCardProps extends BreakpointFormProps {
	kind: RateKind;
}

/** The chosen class's tables of one kind, and the field for the player's own percentage. */
export function RateCard({ form, kind }: RateCardProps): ReactElement {
	const dataset = useDataset();
	const { draft, correctedDraft, errors, updateInputs } = form;
	const { title, description, fieldLabel, noTableMessage } = RATE_TEXTS[kind];
	const tables = listRateTables(dataset, draft, kind);
	const hasTables = tables.length > 0;
	const columnCount = useColumnCount(MIN_COLUMN_WIDTH, hasTables ? 2 : 1);

	return (
		<Card>
			<Grid columnCount={columnCount}>
				<Column>
					<AppText role="heading" variant="label">
						{title}
					</AppText>
					<AppText variant="detail">{hasTables ? description : noTableMessage}</AppText>
				</Column>
				{hasTables && (
					<NumberField
						label={fieldLabel}
						unit="%"
						value={draft[kind]}
						isInvalid={errors[kind] !== undefined}
						onChange={(percent) => updateInputs({ [kind]: percent })}
					/>
				)}
			</Grid>
			<FieldErrorList messages={[errors[kind]]} />
			{tables.map((table) => (
				<RateTableSteps
					key={table.variant}
					title={title}
					table={table}
					hasVariants={tables.length > 1}
					percent={correctedDraft[kind]}
					onSelect={(percent) => updateInputs({ [kind]: percent })}
				/>
			))}
		</Card>
	);
}
