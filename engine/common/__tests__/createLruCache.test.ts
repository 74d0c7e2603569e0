import { createLruCache } from "../createLruCache";

it.each([
	{ key: "first", expected: "cached" },
	{ key: "second", expected: "computed" },
])(
	"returns a $expected value for $key after evicting the least recently used key",
	({ key, expected }) => {
		const getValue = createLruCache<string[]>(2);
		getValue("first", () => ["cached"]);
		getValue("second", () => ["cached"]);
		getValue("first", () => ["computed"]);
		getValue("third", () => ["cached"]);

		expect(getValue(key, () => ["computed"])).toEqual([expected]);
	},
);
