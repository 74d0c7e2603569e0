import type { IncrementalTask } from "@/engine/common/incrementalTask";

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
	let step = task.next();
	while (!step.done) {
		step = task.next();
	}
	return step.value;
}
