import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { TABS } from "./tabs";
import { TabStack } from "./TabStack";

const TAB_BAR_HEIGHT = 62;
// Below this screen width the longest label does not fit its tab at the caption size.
const MIN_WIDTH_FOR_FULL_LABELS = 360;

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
	const colors = useColors();
	const insets = useSafeAreaInsets();
	const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_LABELS;

	return (
		<Tabs.Navigator
			screenOptions={{
				headerShown: false,
				tabBarHideOnKeyboard: true,
				tabBarLabelPosition: "below-icon",
				tabBarIconStyle: styles.iconTile,
				tabBarStyle: [
					styles.tabBar,
					{
						height: TAB_BAR_HEIGHT + insets.bottom,
						backgroundColor: colors.card,
						borderColor: colors.accent,
					},
				],
			}}
		>
			{TABS.map(({ label, icon, firstScreen }, index) => (
				<Tabs.Screen
					key={label}
					name={`${label}Tab`}
					options={{
						tabBarButtonTestID: `${label} tab`,
						// iOS has no tab role, so its label carries the role and the position.
						tabBarAccessibilityLabel:
							Platform.OS === "ios" ? `${label}, tab, ${index + 1} of ${TABS.length}` : label,
						tabBarIcon: ({ focused }) => (
							<View style={[styles.iconTile, focused && { backgroundColor: colors.accent }]}>
								<Icon source={icon} color={focused ? "onAccent" : "muted"} />
							</View>
						),
						tabBarLabel: ({ focused }) => (
							<AppText
								variant="caption"
								weight={focused ? "bold" : "medium"}
								color={focused ? "heading" : "muted"}
								align="center"
								allowFontScaling={false}
								style={[styles.label, isNarrow && styles.narrowLabel]}
							>
								{label}
							</AppText>
						),
					}}
				>
					{() => <TabStack firstScreen={firstScreen} />}
				</Tabs.Screen>
			))}
		</Tabs.Navigator>
	);
}

const styles = StyleSheet.create({
	tabBar: { borderTopWidth: 2 },
	iconTile: {
		width: 46,
		height: 30,
		borderRadius: RADII.tile,
		alignItems: "center",
		justifyContent: "center",
	},
	label: { marginTop: 2, marginHorizontal: -SPACING.sm },
	narrowLabel: { fontSize: 10.5 },
});
