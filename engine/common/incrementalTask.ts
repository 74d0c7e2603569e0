/** A calculation that can be paused. It yields the completed fraction, from 0 to 1. */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

/** Runs `task` as the part of a larger task that spans `startProgress` to `endProgress`. */
export function* runSubtask<Result>(
	task: IncrementalTask<Result>,
	startProgress: number,
	endProgress: number,
): IncrementalTask<Result> {
	let step = task.next();
	while (!step.done) {
		yield startProgress + step.value * (endProgress - startProgress);
		step = task.next();
	}
	return step.value;
}
