import type { FramePattern } from "./createFrameCalculator";

// Longer than the four equal hits of Zeal and Fury, which players read written out.
const MIN_ABBREVIATED_RUN_LENGTH = 5;

interface Run {
	duration: number;
	length: number;
}

function encodeRuns(frames: FramePattern): Run[] {
	const runs: Run[] = [];
	for (const duration of frames) {
		const lastRun = runs.at(-1);
		if (lastRun?.duration === duration) {
			lastRun.length += 1;
		} else {
			runs.push({ duration, length: 1 });
		}
	}
	return runs;
}

function formatRun({ duration, length }: Run): string {
	return length >= MIN_ABBREVIATED_RUN_LENGTH
		? `${duration}×${length}`
		: Array(length).fill(duration).join("/");
}

/** Returns "10", "5/5/5/5/9", or "7/4×8/11" when eight hits in a row take 4 frames. */
export function formatPattern(frames: FramePattern): string {
	return encodeRuns(frames).map(formatRun).join("/");
}

/** Returns "1 frame", "10 frames" or "5/5/5/5/9 frames". */
export function formatFrames(frames: FramePattern): string {
	const pattern = formatPattern(frames);
	return `${pattern} ${pattern === "1" ? "frame" : "frames"}`;
}
