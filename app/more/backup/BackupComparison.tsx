import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { Column, Row } from "@/components/ui/Stack";
import { SPACING } from "@/constants/tokens";
import type { BackupContent } from "@/engine/backup/backupFile";
import { countFinds } from "@/engine/grail/grailEntries";
import { countRunes } from "@/engine/runewords/runeCounts";

const COMPARED_COUNTS: { label: string; getCount: (content: BackupContent) => number }[] = [
	{ label: "Grail finds", getCount: ({ grailEntries }) => countFinds(grailEntries) },
	{ label: "Runes", getCount: ({ runeCounts }) => countRunes(runeCounts) },
	{ label: "Favourites", getCount: ({ favouriteIds }) => favouriteIds.length },
];

interface BackupComparisonProps {
	currentContent: BackupContent;
	backupContent: BackupContent;
}

export function BackupComparison({
	currentContent,
	backupContent,
}: BackupComparisonProps): ReactElement {
	return (
		<RowGroup>
			<Row justify="flex-end" aria-hidden style={styles.row}>
				<AppText variant="caption" align="right" style={styles.cell}>
					Now
				</AppText>
				<AppText variant="caption" align="right" style={styles.cell}>
					Backup
				</AppText>
			</Row>
			{COMPARED_COUNTS.map(({ label, getCount }) => {
				const currentCount = getCount(currentContent);
				const backupCount = getCount(backupContent);
				return (
					<Row
						key={label}
						accessible
						role="group"
						aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
						style={styles.row}
					>
						<Column isFlexible>
							<AppText variant="label">{label}</AppText>
						</Column>
						<AppText color="muted" align="right" isTabular style={styles.cell}>
							{currentCount}
						</AppText>
						<AppText
							variant="label"
							color={backupCount < currentCount ? "error" : "heading"}
							align="right"
							isTabular
							style={styles.cell}
						>
							{backupCount}
						</AppText>
					</Row>
				);
			})}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	row: { padding: SPACING.md },
	cell: { width: "26%" },
});
