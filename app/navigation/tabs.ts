import type { LucideIcon } from "lucide-react-native";
import Calculator from "lucide-react-native/icons/calculator";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Swords from "lucide-react-native/icons/swords";
import Trophy from "lucide-react-native/icons/trophy";
import { CalculatorListScreen } from "../calculators/CalculatorListScreen";
import { GrailScreen } from "../grail/GrailScreen";
import { ItemListScreen } from "../items/ItemListScreen";
import { MoreScreen } from "../more/MoreScreen";
import { RunewordListScreen } from "../runewords/RunewordListScreen";
import type { FirstScreen } from "./TabStack";

interface TabDefinition {
	label: string;
	icon: LucideIcon;
	firstScreen: FirstScreen;
}

export const TABS: TabDefinition[] = [
	{
		label: "Runewords",
		icon: ScrollText,
		firstScreen: { name: "RunewordList", title: "Runewords", component: RunewordListScreen },
	},
	{
		label: "Calculators",
		icon: Calculator,
		firstScreen: { name: "CalculatorList", title: "Calculators", component: CalculatorListScreen },
	},
	{
		label: "Items",
		icon: Swords,
		firstScreen: { name: "ItemList", title: "Items", component: ItemListScreen },
	},
	{
		label: "Grail",
		icon: Trophy,
		firstScreen: { name: "Grail", title: "Holy Grail", component: GrailScreen },
	},
	{
		label: "More",
		icon: Ellipsis,
		firstScreen: { name: "More", title: "More", component: MoreScreen },
	},
];
