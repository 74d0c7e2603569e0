import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SPACING } from "@/constants/tokens";
import { DATASET_VERSION } from "@/data/datasetVersion";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useColumnCount } from "@/hooks/useColumnCount";
import { DataSection } from "./backup/DataSection";
import { SettingsSection } from "./SettingsSection";

const MIN_TILE_WIDTH = 88;

const GUIDES = [
	{ route: "AreaList", title: "Areas", icon: "map", color: "teal" },
	{ route: "Mercenaries", title: "Mercenaries", icon: "desertMercenary", color: "red" },
	{ route: "CubeRecipes", title: "Cube recipes", icon: "cube", color: "purple" },
] as const;

export function MoreScreen(): ReactElement {
	const navigation = useAppNavigation();
	const columnCount = useColumnCount(MIN_TILE_WIDTH, GUIDES.length);
	return (
		<ScrollScreen>
			<Grid columnCount={columnCount}>
				{GUIDES.map(({ route, title, icon, color }) => (
					<Card key={route} isFlush onPress={() => navigation.push(route)} style={styles.guide}>
						<IconTile icon={icon} color={color} size="md" />
						<AppText variant="detail" weight="semibold" color="heading" align="center">
							{title}
						</AppText>
					</Card>
				))}
			</Grid>
			<SettingsSection />
			<DataSection />
			<RowGroup>
				<ListRow
					leading={<IconTile icon={Info} />}
					title="About"
					subtitle={`Patch ${DATASET_VERSION}`}
					onPress={() => navigation.push("About")}
				/>
			</RowGroup>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	guide: {
		flexGrow: 1,
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: 2,
		paddingVertical: SPACING.md,
	},
});
