import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { EmptyState } from "@/components/ui/EmptyState";
import { createOptions } from "@/components/ui/options";
import { SearchBar } from "@/components/ui/SearchBar";
import { createCountedSection, SectionedList } from "@/components/ui/SectionedList";
import { Toolbar } from "@/components/ui/Toolbar";
import { RECIPE_GROUPS, type RecipeGroup } from "@/data/types/recipes";
import { filterRecipes, groupRecipes, RECIPE_GROUP_LABELS } from "@/engine/recipes/filterRecipes";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useSearchText } from "@/hooks/useSearchText";
import { RecipeCard } from "./RecipeCard";

const GROUP_OPTIONS = [
	{ value: null, label: "All" },
	...createOptions(RECIPE_GROUPS, RECIPE_GROUP_LABELS),
];

export function CubeRecipesScreen({ route }: ScreenProps<"CubeRecipes">): ReactElement {
	const dataset = useDataset();
	const search = useSearchText(route.params?.searchText);
	const [group, setGroup] = useState<RecipeGroup | null>(null);

	const sections = groupRecipes(filterRecipes(dataset, search.debouncedText, group));

	function clearFilters(): void {
		search.setText("");
		setGroup(null);
	}

	return (
		<>
			<Toolbar>
				<SearchBar placeholder="Ingredient or result" search={search} />
				<ChipScroller>
					{GROUP_OPTIONS.map(({ value, label }) => (
						<Chip
							key={label}
							label={label}
							isSelected={value === group}
							onPress={() => setGroup(value === group ? null : value)}
						/>
					))}
				</ChipScroller>
			</Toolbar>
			<SectionedList
				layout="cards"
				sections={sections.map(({ title, recipes }) => createCountedSection(title, recipes))}
				getRowKey={(recipe) => recipe.id}
				renderRow={(recipe) => <RecipeCard recipe={recipe} />}
				scrollResetKey={[search.debouncedText, group]}
				emptyState={
					<EmptyState
						icon="cube"
						title={
							group === null
								? "No recipes match this search"
								: `No recipes match in ${RECIPE_GROUP_LABELS[group]}`
						}
						message="Try an ingredient such as “Ral”, or a result such as “sockets”."
						action={{ label: "Show all recipes", onPress: clearFilters }}
					/>
				}
			/>
		</>
	);
}
