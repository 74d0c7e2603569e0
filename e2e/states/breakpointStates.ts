import type { ScreenState } from "./screenState";

export const BREAKPOINT_STATES: ScreenState[] = [];
