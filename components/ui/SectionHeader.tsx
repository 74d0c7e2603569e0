import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Row } from "./Stack";

export interface SectionHeaderProps {
	title: string;
	/** A count or a short note at the trailing edge. */
	detail?: string | number;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
	return (
		<Row gap="sm" justify="space-between" style={styles.header}>
			<AppText role="heading" variant="section">
				{title}
			</AppText>
			{detail !== undefined && (
				<AppText variant="section" style={styles.detail}>
					{detail}
				</AppText>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: 2 },
	detail: { flexShrink: 0 },
});
