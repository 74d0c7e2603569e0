import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { IncrementalTask } from "@/engine/common/incrementalTask";

const TIME_SLICE_MS = 10;

type TaskFactory<Result> = () => IncrementalTask<Result>;

export interface TaskState<Result> {
	/** Null until the task completes. */
	result: Result | null;
	/** The last completed result, which a list can show meanwhile to keep its scroll position. */
	latestResult: Result | null;
	/** From 0 to 1. */
	progress: number;
}

/**
 * Runs a task in time slices while the screen has focus, so that it never blocks a touch or a
 * transition. `createTask` must be memoized: a new function starts a new task.
 */
export function useIncrementalTask<Result>(createTask: TaskFactory<Result>): TaskState<Result> {
	const [completion, setCompletion] = useState<{
		createTask: TaskFactory<Result>;
		result: Result;
	} | null>(null);
	const [progress, setProgress] = useState(0);
	const isCurrent = completion?.createTask === createTask;

	useFocusEffect(
		useCallback(() => {
			if (isCurrent) {
				return undefined;
			}
			const task = createTask();

			function runTimeSlice(): void {
				const deadline = performance.now() + TIME_SLICE_MS;
				let step = task.next();
				while (!step.done && performance.now() < deadline) {
					step = task.next();
				}
				if (step.done) {
					setCompletion({ createTask, result: step.value });
					setProgress(0);
				} else {
					setProgress(step.value);
					timeoutId = setTimeout(runTimeSlice);
				}
			}

			let timeoutId = setTimeout(runTimeSlice);
			return () => clearTimeout(timeoutId);
		}, [createTask, isCurrent]),
	);

	return {
		result: isCurrent ? completion.result : null,
		latestResult: completion?.result ?? null,
		progress,
	};
}
