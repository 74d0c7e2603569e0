import truncate from "lodash/truncate";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FigureRow } from "@/components/ui/FigureRow";
import { Note } from "@/components/ui/Note";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import type { ImportResult } from "@/engine/backup/importTrackerFinds";
import { countFinds } from "@/engine/grail/grailEntries";

const MAX_SKIPPED_TEXT_LENGTH = 2000;

interface ImportReportSheetProps {
	result: ImportResult;
	onClose: () => void;
}

export function ImportReportSheet({
	result: { addedEntries, alreadyFoundCount, skippedNames },
	onClose,
}: ImportReportSheetProps): ReactElement {
	return (
		<Sheet control={{ isOpen: true, onClose }} title="Import finished">
			<SheetBody actions={<Button label="Done" isFlexible onPress={onClose} />}>
				<Card>
					<FigureRow
						figures={[
							{ label: "Added", value: countFinds(addedEntries) },
							{ label: "Already found", value: alreadyFoundCount },
							{ label: "Skipped", value: skippedNames.length },
						]}
					/>
				</Card>
				<Note text="Imported finds have no date. Your own dates and notes are unchanged." />
				{skippedNames.length > 0 && (
					<Section title="Not recognised">
						<Card>
							<AppText variant="detail" color="body">
								{truncate(skippedNames.join(", "), { length: MAX_SKIPPED_TEXT_LENGTH })}
							</AppText>
						</Card>
					</Section>
				)}
			</SheetBody>
		</Sheet>
	);
}
