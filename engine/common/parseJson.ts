/** Returns undefined when `text` is not JSON. `trim` also removes a byte order mark. */
export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text.trim());
	} catch {
		return undefined;
	}
}
