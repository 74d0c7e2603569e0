import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { TEXT_STYLES } from "@/constants/tokens";
import { QUALITY_LABELS } from "@/data/labels";
import { getItem } from "@/data/lookups/catalogue";
import type { RouteParams } from "@/hooks/useAppNavigation";
import { useColors } from "@/hooks/useColors";
import { useDataset } from "@/hooks/useDataset";
import { AreaDetailScreen } from "../areas/AreaDetailScreen";
import { AreaListScreen } from "../areas/AreaListScreen";
import { BreakpointsScreen } from "../breakpoints/BreakpointsScreen";
import { DropCalculatorScreen } from "../drops/DropCalculatorScreen";
import { GrailProgressScreen } from "../grail/GrailProgressScreen";
import { BaseItemDetailScreen } from "../items/BaseItemDetailScreen";
import { ItemDetailScreen } from "../items/ItemDetailScreen";
import { SetDetailScreen } from "../items/SetDetailScreen";
import { MercenariesScreen } from "../mercenaries/MercenariesScreen";
import { MercenaryRunewordsScreen } from "../mercenaries/MercenaryRunewordsScreen";
import { AboutScreen } from "../more/AboutScreen";
import { FarmPlannerScreen } from "../planner/FarmPlannerScreen";
import { CubeRecipesScreen } from "../recipes/CubeRecipesScreen";
import { RunewordDetailScreen } from "../runewords/RunewordDetailScreen";
import { RuneDetailScreen } from "../stash/RuneDetailScreen";
import { RuneStashScreen } from "../stash/RuneStashScreen";
import { ignoreRepeatedPush } from "./ignoreRepeatedPush";

const Stack = createNativeStackNavigator<RouteParams>();

export interface FirstScreen {
	name: "RunewordList" | "CalculatorList" | "ItemList" | "Grail" | "More";
	title: string;
	component: ComponentType;
}

interface TabStackProps {
	firstScreen: FirstScreen;
}

/** One tab's stack: its first screen, then the screens that every tab can open. */
export function TabStack({ firstScreen }: TabStackProps): ReactElement {
	const colors = useColors();
	const dataset = useDataset();
	const { fontFamily, fontSize } = TEXT_STYLES.title;

	return (
		<Stack.Navigator
			UNSTABLE_router={ignoreRepeatedPush}
			screenOptions={{
				headerTitleAlign: "center",
				headerTitleStyle: { fontFamily, fontSize },
				headerTintColor: colors.heading,
				headerBackButtonDisplayMode: "minimal",
			}}
		>
			<Stack.Screen
				name={firstScreen.name}
				component={firstScreen.component}
				options={{ title: firstScreen.title }}
			/>
			{/* A change of game closes these screens, because their ids may not exist in the other game. */}
			<Stack.Group navigationKey={dataset.ruleset}>
				<Stack.Screen
					name="RunewordDetail"
					component={RunewordDetailScreen}
					options={{ title: "Runeword" }}
				/>
				<Stack.Screen name="RuneDetail" component={RuneDetailScreen} options={{ title: "Rune" }} />
				<Stack.Screen
					name="RuneStash"
					component={RuneStashScreen}
					options={{ title: "Rune stash" }}
				/>
				<Stack.Screen
					name="DropCalculator"
					component={DropCalculatorScreen}
					options={{ title: "Drop calculator" }}
				/>
				<Stack.Screen
					name="FarmPlanner"
					component={FarmPlannerScreen}
					options={{ title: "Farm planner" }}
				/>
				<Stack.Screen name="Breakpoints" component={BreakpointsScreen} />
				<Stack.Screen
					name="ItemDetail"
					component={ItemDetailScreen}
					options={({ route }) => ({
						title: `${QUALITY_LABELS[getItem(dataset, route.params.itemId).kind]} item`,
					})}
				/>
				<Stack.Screen name="SetDetail" component={SetDetailScreen} options={{ title: "Set" }} />
				<Stack.Screen
					name="BaseItemDetail"
					component={BaseItemDetailScreen}
					options={{ title: "Base item" }}
				/>
				<Stack.Screen
					name="GrailProgress"
					component={GrailProgressScreen}
					options={{ title: "Progress" }}
				/>
				<Stack.Screen name="AreaList" component={AreaListScreen} options={{ title: "Areas" }} />
				<Stack.Screen name="AreaDetail" component={AreaDetailScreen} options={{ title: "Area" }} />
				<Stack.Screen name="Mercenaries" component={MercenariesScreen} />
				<Stack.Screen
					name="MercenaryRunewords"
					component={MercenaryRunewordsScreen}
					options={{ title: "Runewords" }}
				/>
				<Stack.Screen
					name="CubeRecipes"
					component={CubeRecipesScreen}
					options={{ title: "Cube recipes" }}
				/>
				<Stack.Screen name="About" component={AboutScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
}
