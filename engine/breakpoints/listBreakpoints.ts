import { IAS_RANGE } from "./breakpointInputs";
import type { FrameCalculator, FramePattern } from "./createFrameCalculator";

export interface Breakpoint {
	/** The lowest item attack speed that gives `frames`. */
	ias: number;
	frames: FramePattern;
}

/** Returns the result at the lowest item speed, and at each speed where any duration changes. */
export function listBreakpoints(calculateFrames: FrameCalculator): Breakpoint[] {
	const breakpoints: Breakpoint[] = [];
	let previousFrames: FramePattern = [];
	for (let ias = IAS_RANGE.min; ias <= IAS_RANGE.max; ias++) {
		const frames = calculateFrames(ias);
		if (frames.some((duration, index) => duration !== previousFrames[index])) {
			breakpoints.push({ ias, frames });
			previousFrames = frames;
		}
	}
	return breakpoints;
}
