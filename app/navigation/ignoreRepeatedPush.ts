import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";

/** Ignores a push from a screen that is no longer on top, which a double tap would cause. */
export function ignoreRepeatedPush<State extends NavigationState, Action extends NavigationAction>(
	router: Router<State, Action>,
): Partial<Router<State, Action>> {
	return {
		getStateForAction: (state, action, options) => {
			const isFromTopScreen = action.source === state.routes[state.index]?.key;
			return action.type === "PUSH" && !isFromTopScreen
				? state
				: router.getStateForAction(state, action, options);
		},
	};
}
