import { expect, type Page } from "@playwright/test";
import { getVisibleText, openApp } from "../actions";
import { BREAKPOINT_STATES } from "./breakpointStates";
import { DROP_STATES } from "./dropStates";
import { GRAIL_STATES } from "./grailStates";
import { GUIDE_STATES } from "./guideStates";
import { ITEM_STATES } from "./itemStates";
import { MORE_STATES } from "./moreStates";
import { RUNEWORD_STATES } from "./runewordStates";
import type { ScreenState } from "./screenState";

export const ALL_STATES = [
	...RUNEWORD_STATES,
	...DROP_STATES,
	...BREAKPOINT_STATES,
	...ITEM_STATES,
	...GRAIL_STATES,
	...GUIDE_STATES,
	...MORE_STATES,
];

export const COLOR_SCHEMES = ["light", "dark"] as const;

// Long enough for a list to measure its rows again after a change of theme or viewport.
export const LAYOUT_SETTLE_MS = 250;

export async function showState(
	page: Page,
	{ scenario = "sample", navigate, isInProgress }: ScreenState,
): Promise<void> {
	await openApp(page, scenario);
	await navigate?.(page);
	// Every progress message ends in an ellipsis.
	await expect(getVisibleText(page, /…$/)).toBeVisible({ visible: isInProgress ?? false });
}
