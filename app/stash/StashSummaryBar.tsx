import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import type { StashResults } from "@/engine/runewords/getStashResults";

interface StashSummaryBarProps {
	results: StashResults;
	onPress: () => void;
}

export function StashSummaryBar({ results, onPress }: StashSummaryBarProps): ReactElement {
	return (
		<Touchable onPress={onPress} style={styles.bar}>
			<Panel style={styles.panel}>
				<Row gap="sm" canWrap isFlexible>
					<AppText variant="detail" color="body">
						<AppText variant="title" color="accentText" isTabular>
							{results.makeable.length}
						</AppText>{" "}
						can make now
					</AppText>
					<AppText variant="detail" color="body">
						<AppText variant="title" isTabular>
							{results.missingOne.length}
						</AppText>{" "}
						missing one
					</AppText>
				</Row>
				<Icon source={ChevronRight} />
			</Panel>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	bar: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
	panel: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		paddingVertical: SPACING.md,
		paddingRight: SPACING.sm,
		borderRadius: RADII.button,
	},
});
