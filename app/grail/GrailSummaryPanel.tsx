import ChevronRight from "lucide-react-native/icons/chevron-right";
import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ProgressMeter } from "@/components/game/items/ProgressMeter";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Column, Row } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import { getPercentComplete, listGrailItems } from "@/engine/grail/grailProgress";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useProgress } from "@/hooks/useProgress";
import { ProgressRing } from "./ProgressRing";

export function GrailSummaryPanel(): ReactElement {
	const navigation = useAppNavigation();
	const items = listGrailItems(useDataset());
	const percent = getPercentComplete(useProgress(items));
	const isComplete = percent === 100;

	return (
		<Panel>
			<Row gap="lg">
				<ProgressRing percent={percent} />
				<Column gap="md" isFlexible>
					<ProgressMeter
						label="Uniques"
						color="unique"
						items={items.filter(({ kind }) => kind === "unique")}
					/>
					<ProgressMeter
						label="Sets"
						color="set"
						items={items.filter(({ kind }) => kind === "set")}
					/>
				</Column>
			</Row>
			<Divider />
			<Touchable
				onPress={() => navigation.push(isComplete ? "GrailProgress" : "FarmPlanner")}
				style={styles.link}
			>
				<Icon source={isComplete ? "chalice" : Crosshair} color="accentText" />
				<Column isFlexible>
					<AppText variant="detail" weight="semibold" color="accentText">
						{isComplete ? "Your grail is complete" : "Where to farm next"}
					</AppText>
				</Column>
				<Icon source={ChevronRight} color="accentText" />
			</Touchable>
		</Panel>
	);
}

const styles = StyleSheet.create({
	// The negative margin lets the touch target overlap the panel's gap and padding.
	link: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: MIN_TOUCH_SIZE,
		marginVertical: -SPACING.md,
	},
});
