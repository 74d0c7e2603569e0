import dropRightWhile from "lodash/dropRightWhile";
import type { Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { ItemRatio, Quality, QualityRatios } from "@/data/types/drops";
import type { DropTarget, Kill } from "../types";
import { findBaseProfile, isEligible, type BaseProfile, type ItemCandidate } from "./baseProfiles";
import { getRollChance, getRollRange } from "./qualityRules";

/** Which results of one quality roll match the targets. */
interface RollMatcher {
	itemRatio: ItemRatio;
	candidates: (ItemCandidate & { isMatch: boolean })[];
	/** Whether the item matches when the roll succeeds and no candidate is eligible. */
	isMatchWithoutCandidate: boolean;
}

/** Which items of one base match the targets. It does not depend on the kill. */
export interface BaseMatcher {
	baseLevel: number;
	/** Ends at the last roll that can affect whether the item matches. */
	rollMatchers: RollMatcher[];
	/** Whether the item matches when each of those rolls fails. */
	isFallbackMatch: boolean;
}

/** A `RollMatcher` resolved for one kill and magic find. */
export interface QualityRoll {
	quality: Quality;
	range: number;
	/** The chance that the item matches, given that this roll succeeds. */
	matchShare: number;
}

/** A unique or set roll without an eligible item falls back to a lower quality. */
function getDowngradedQuality({ itemRatios }: BaseProfile, quality: Quality): Quality {
	if (quality === "unique") {
		return itemRatios.some((itemRatio) => itemRatio.quality === "rare") ? "rare" : "magic";
	}
	return quality === "set" ? "magic" : quality;
}

function canMatch({ candidates, isMatchWithoutCandidate }: RollMatcher): boolean {
	return isMatchWithoutCandidate || candidates.some((candidate) => candidate.isMatch);
}

/** Every entry of `targets` must have `baseCode`. */
export function createBaseMatcher(
	dataset: Dataset,
	baseCode: string,
	targets: DropTarget[],
): BaseMatcher {
	const profile = findBaseProfile(dataset, baseCode);
	const isWholeBase = targets.some(
		({ itemId, quality }) => itemId === undefined && quality === undefined,
	);
	if (profile === undefined || isWholeBase) {
		return { baseLevel: 0, rollMatchers: [], isFallbackMatch: isWholeBase };
	}

	const hasQuality = (quality: Quality): boolean =>
		targets.some((target) => target.quality === quality);
	const hasItem = (item: Item): boolean =>
		hasQuality(item.kind) || targets.some((target) => target.itemId === item.id);
	const rollMatchers = profile.itemRatios.map((itemRatio) => ({
		itemRatio,
		candidates: profile.candidates
			.filter(({ item }) => item.kind === itemRatio.quality)
			.map(({ item, rule }) => ({ item, rule, isMatch: hasItem(item) })),
		isMatchWithoutCandidate: hasQuality(getDowngradedQuality(profile, itemRatio.quality)),
	}));
	const isFallbackMatch = hasQuality(profile.fallbackQuality);

	return {
		baseLevel: profile.level,
		rollMatchers: isFallbackMatch
			? rollMatchers
			: dropRightWhile(rollMatchers, (matcher) => !canMatch(matcher)),
		isFallbackMatch,
	};
}

/** A successful roll selects one eligible candidate, weighted by rarity. */
function getMatchShare({ candidates, isMatchWithoutCandidate }: RollMatcher, kill: Kill): number {
	let eligibleRarity = 0;
	let matchingRarity = 0;
	for (const candidate of candidates) {
		if (isEligible(candidate, kill)) {
			eligibleRarity += candidate.rule.rarity;
			matchingRarity += candidate.isMatch ? candidate.rule.rarity : 0;
		}
	}
	if (eligibleRarity === 0) {
		return isMatchWithoutCandidate ? 1 : 0;
	}
	return matchingRarity / eligibleRarity;
}

export function resolveQualityRolls(
	matcher: BaseMatcher,
	kill: Kill,
	magicFind: number,
): QualityRoll[] {
	return matcher.rollMatchers.map((rollMatcher) => ({
		quality: rollMatcher.itemRatio.quality,
		range: getRollRange(rollMatcher.itemRatio, kill.monsterLevel - matcher.baseLevel, magicFind),
		matchShare: getMatchShare(rollMatcher, kill),
	}));
}

/**
 * Returns the chance that one dropped item of the base matches. The first success ends the
 * rolls.
 */
export function getMatchChance(
	matcher: BaseMatcher,
	rolls: QualityRoll[],
	qualityRatios: QualityRatios,
): number {
	let matchChance = 0;
	let reachChance = 1;
	for (const { quality, range, matchShare } of rolls) {
		const successChance = getRollChance(range, qualityRatios[quality] ?? 0);
		matchChance += reachChance * successChance * matchShare;
		reachChance *= 1 - successChance;
	}
	return matcher.isFallbackMatch ? matchChance + reachChance : matchChance;
}

/**
 * Returns the chance that an entry naming `item` matches. It drops the item without a roll when the
 * monster level allows it, and otherwise counts as a successful roll of the item's quality.
 */
export function getNamedItemMatchChance(matcher: BaseMatcher, item: Item, kill: Kill): number {
	const rollMatcher = matcher.rollMatchers.find(({ itemRatio }) => itemRatio.quality === item.kind);
	if (rollMatcher === undefined) {
		return matcher.isFallbackMatch ? 1 : 0;
	}
	if (item.itemLevel > kill.monsterLevel) {
		return getMatchShare(rollMatcher, kill);
	}
	return rollMatcher.candidates.some((candidate) => candidate.item === item && candidate.isMatch)
		? 1
		: 0;
}
