import type { Page } from "@playwright/test";

/** One screen in one state. Each is captured by the screenshots and checked for accessibility. */
export interface ScreenState {
	name: string;
	/** Defaults to "sample". */
	scenario?: string;
	/** Goes from the app's first screen to the state. */
	navigate?: (page: Page) => Promise<void>;
	/** Captures a calculation that is still running, instead of waiting for it. */
	isInProgress?: boolean;
}
