import matches from "lodash/matches";
import range from "lodash/range";
import uniqBy from "lodash/uniqBy";
import animationFacts from "../../facts/animations.json";
import rateTableFacts from "../../facts/breakpoint-tables.json";

const MAX_PERCENT = 600;
const MAX_RATE_PERCENTS_BY_KIND: Record<string, number> = { fcr: 175 };
// A sequence plays its last frame; every other animation ends one frame early.
const FRAME_OFFSETS_BY_MODE: Record<string, number> = { "cast-lightning": 0 };

function deriveSteps({ kind, derivation }: (typeof rateTableFacts.tables)[number]) {
	const { basePercent, ...animationKey } = derivation;
	const { frames = NaN, animSpeed = NaN } =
		animationFacts.animations.find(matches(animationKey)) ?? {};
	const maxRatePercent = MAX_RATE_PERCENTS_BY_KIND[kind] ?? Infinity;
	const frameOffset = FRAME_OFFSETS_BY_MODE[derivation.mode] ?? -1;

	const steps = range(MAX_PERCENT + 1).map((percent) => {
		const ratePercent = Math.min(
			basePercent + Math.floor((120 * percent) / (120 + percent)),
			maxRatePercent,
		);
		const rate = Math.floor((animSpeed * ratePercent) / 100);
		return { percent, frames: Math.ceil((256 * frames) / rate) + frameOffset };
	});
	return uniqBy(steps, "frames");
}

it("has 41 tables", () => {
	expect(rateTableFacts.tables).toHaveLength(41);
});

it.each(rateTableFacts.tables)("derives $id from its animation", (table) => {
	expect(deriveSteps(table)).toEqual(table.steps);
});
