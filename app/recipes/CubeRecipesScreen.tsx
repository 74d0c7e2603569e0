export function CubeRecipesScreen(): null {
	return null;
}
