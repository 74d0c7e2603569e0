import { useNavigation } from "@react-navigation/native";
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { DropInputs } from "@/engine/drops/dropInputs";

export type DropCalculatorView = "chance" | "bestSources" | "lootTable";

/** Every screen and its params. Each tab's stack has its own first screen and all the others. */
export type RouteParams = {
	RunewordList: undefined;
	CalculatorList: undefined;
	ItemList: undefined;
	Grail: undefined;
	More: undefined;

	RunewordDetail: { runewordId: string };
	RuneDetail: { runeCode: string };
	RuneStash: undefined;
	/** `inputs` override the stored inputs. */
	DropCalculator:
		| { inputs?: Partial<DropInputs>; view?: DropCalculatorView; isMissingOnly?: boolean }
		| undefined;
	FarmPlanner: undefined;
	Breakpoints: { classId: string } | undefined;
	ItemDetail: { itemId: string };
	SetDetail: { setName: string };
	BaseItemDetail: { baseCode: string };
	GrailProgress: undefined;
	AreaList: undefined;
	AreaDetail: { areaId: string };
	Mercenaries: undefined;
	MercenaryRunewords: { mercenaryId: string };
	CubeRecipes: { searchText: string } | undefined;
	About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** Links use `push`, so that Back returns to the screen that they were on. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
	return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
