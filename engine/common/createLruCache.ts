/** Returns the cached value of `key`, or stores and returns the result of `compute`. */
type LruCache<Value> = (key: string, compute: () => Value) => Value;

/** Creates a cache that evicts its least recently used entry when it exceeds `maxSize`. */
export function createLruCache<Value extends object>(maxSize: number): LruCache<Value> {
	// A Map iterates in insertion order, so its first key is the least recently used.
	const valuesByKey = new Map<string, Value>();

	return (key, compute) => {
		const value = valuesByKey.get(key) ?? compute();
		valuesByKey.delete(key);
		valuesByKey.set(key, value);

		const [oldestKey] = valuesByKey.keys();
		if (valuesByKey.size > maxSize && oldestKey !== undefined) {
			valuesByKey.delete(oldestKey);
		}
		return value;
	};
}
