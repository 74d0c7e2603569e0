/** Calls `compute` once per `source` object. A result is released together with its source. */
export function memoizeByReference<Source extends object, Result extends object>(
	compute: (source: Source) => Result,
): (source: Source) => Result {
	const resultsBySource = new WeakMap<Source, Result>();
	return (source) => {
		let result = resultsBySource.get(source);
		if (result === undefined) {
			result = compute(source);
			resultsBySource.set(source, result);
		}
		return result;
	};
}
