import { getAnimation } from "@/data/lookups/breakpoints";
import { ATTACK_MODE, type AnimationData } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import type { AttackSetup, Hand } from "./attackSetup";

// Item attack speed has diminishing returns and approaches this value.
const IAS_ASYMPTOTE = 120;

export interface Swing {
	animation: AnimationData;
	/** Returns how far the animation advances per game frame, in 256ths of an animation frame. */
	getRate: (ias: number) => number;
}

interface SwingOptions {
	hand: Hand;
	/** A second hand whose speed is averaged with that of `hand`. */
	averagedHand?: Hand | null;
	/** Defaults to the skill's mode. */
	mode?: string;
}

function calculateHandEias({ ownIas, speedMod }: Hand, ias: number): number {
	const handIas = ias + ownIas;
	return Math.floor((IAS_ASYMPTOTE * handIas) / (IAS_ASYMPTOTE + handIas)) - speedMod;
}

function calculateItemEias({ hand, averagedHand }: SwingOptions, ias: number): number {
	const handEias = calculateHandEias(hand, ias);
	return averagedHand
		? Math.floor((handEias + calculateHandEias(averagedHand, ias)) / 2)
		: handEias;
}

function calculateEias(
	{ characterClass, form, skill, skillIas }: AttackSetup,
	options: SwingOptions,
	ias: number,
): number {
	const itemEias = skill.ignoresItems ? 0 : calculateItemEias(options, ias);
	const sequenceOffset = skill.kind === "sequence" ? characterClass.sequenceOffset : 0;
	const eias = itemEias + skillIas + skill.speedOffset + sequenceOffset;
	return Math.min(Math.max(eias, form.minEias), form.maxEias);
}

export function createSwing(dataset: Dataset, setup: AttackSetup, options: SwingOptions): Swing {
	const { characterClass, form, skill } = setup;
	const { hand, mode = skill.mode } = options;
	const getEias = (ias: number): number => calculateEias(setup, options, ias);

	if (form.id === "human") {
		const animation = getAnimation(dataset, characterClass.id, mode, hand.weaponClass);
		return {
			animation,
			getRate: (ias) => Math.floor((animation.animSpeed * (100 + getEias(ias))) / 100),
		};
	}

	// A wereform takes the rate of the human normal attack, scaled by the two attacks' lengths.
	const humanAttack = getAnimation(dataset, characterClass.id, ATTACK_MODE, hand.weaponClass);
	const formAttack = getAnimation(dataset, form.id, ATTACK_MODE, hand.weaponClass);
	return {
		animation: getAnimation(dataset, form.id, mode, hand.weaponClass),
		getRate: (ias) => {
			// Math.trunc, not Math.floor: the EIAS can be negative.
			const humanRate =
				humanAttack.animSpeed + Math.trunc((humanAttack.animSpeed * getEias(ias)) / 100);
			return Math.floor((humanRate * formAttack.frames) / humanAttack.frames);
		},
	};
}
