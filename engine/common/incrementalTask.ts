/** A calculation that can be paused. It yields the completed fraction, from 0 to 1. */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
	let step = task.next();
	while (!step.done) {
		step = task.next();
	}
	return step.value;
}
