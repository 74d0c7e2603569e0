import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Panel } from "./Panel";
import { ScrollScreen } from "./ScrollScreen";
import { Column, Row } from "./Stack";

// The scroll offset at which the result panel's headline starts to leave the view.
const PINNING_OFFSET = 36;

interface CalculatorScreenProps {
	/** The one-line result that stays pinned once the result panel has scrolled away. */
	summary: { value: string; caption: string };
	/** The result panel, then the inputs. */
	children: ReactNode;
}

export function CalculatorScreen({ summary, children }: CalculatorScreenProps): ReactElement {
	const colors = useColors();
	const [isSummaryPinned, setIsSummaryPinned] = useState(false);
	useAnnouncement(summary.value);

	return (
		<Column isFlexible>
			<ScrollScreen onScroll={(offset) => setIsSummaryPinned(offset > PINNING_OFFSET)}>
				{children}
			</ScrollScreen>
			{isSummaryPinned && (
				<View style={[styles.pinnedArea, { backgroundColor: colors.background }]}>
					<Panel style={styles.summary}>
						<Row gap="md" justify="space-between" testID="pinned result">
							<AppText variant="title" color="accentText" isTabular style={styles.value}>
								{summary.value}
							</AppText>
							<AppText variant="detail" numberOfLines={1}>
								{summary.caption}
							</AppText>
						</Row>
					</Panel>
				</View>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	pinnedArea: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: SPACING.xs,
	},
	summary: { paddingVertical: SPACING.sm, borderRadius: RADII.card },
	value: { flexShrink: 0, maxWidth: "100%" },
});
