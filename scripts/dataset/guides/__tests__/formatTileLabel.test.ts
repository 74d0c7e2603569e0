import { formatTileLabel } from "../formatTileLabel";

it.each([
	{ name: "Shael Rune", expectedLabel: "Shael" },
	{ name: "Magic Ring", expectedLabel: "Magic Ring" },
	{ name: "Key of Terror", expectedLabel: "Key of\nTerror" },
	{ name: "Rejuvenation Potion", expectedLabel: "Rejuvenation\nPotion" },
	{ name: "Southern Worldstone Shard", expectedLabel: "Southern\nShard" },
])("formats $name", ({ name, expectedLabel }) => {
	expect(formatTileLabel(name)).toBe(expectedLabel);
});
