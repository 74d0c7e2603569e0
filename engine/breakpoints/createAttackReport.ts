import findLastIndex from "lodash/findLastIndex";
import minBy from "lodash/minBy";
import sum from "lodash/sum";
import type { Dataset } from "@/data/types/dataset";
import { matchesAttack } from "./attack";
import { getAttackSetup, type AttackSetup } from "./attackSetup";
import type { BreakpointInputs } from "./breakpointInputs";
import { createFrameCalculator, type FramePattern } from "./createFrameCalculator";
import { listHandChoices } from "./equipmentRules";
import { listBreakpoints, type Breakpoint } from "./listBreakpoints";

const FRAMES_PER_SECOND = 25;

export interface AttackReport {
	frames: FramePattern;
	/** Each hit of a rollback skill is one attack; a whole sequence is one attack. */
	attacksPerSecond: number;
	breakpoints: Breakpoint[];
	currentIndex: number;
	/** The nearest slower result, which applies under `belowIas`. */
	previous: { belowIas: number; frames: FramePattern } | undefined;
	/** The nearest breakpoint with fewer frames in total. */
	next: Breakpoint | undefined;
	/** The first breakpoint with the fewest frames. Undefined when `next` is. */
	fastest: Breakpoint | undefined;
	/** Undefined unless each of two weapons has a result of its own. */
	framesByHand: { main: FramePattern; offhand: FramePattern } | undefined;
	/** Why the result is unconfirmed in play. Usually empty. */
	caveats: string[];
}

function findPrevious(
	reachedBreakpoints: Breakpoint[],
	totalFrames: number,
): AttackReport["previous"] {
	const index = findLastIndex(reachedBreakpoints, ({ frames }) => sum(frames) > totalFrames);
	const slower = reachedBreakpoints[index];
	const following = reachedBreakpoints[index + 1];
	return slower && following && { belowIas: following.ias, frames: slower.frames };
}

function calculateFramesByHand(
	dataset: Dataset,
	setup: AttackSetup,
	{ offhandCode, ias }: BreakpointInputs,
): AttackReport["framesByHand"] {
	if (listHandChoices(setup.skill, offhandCode).length === 0) {
		return undefined;
	}
	return {
		main: createFrameCalculator(dataset, { ...setup, hand: "main" })(ias),
		offhand: createFrameCalculator(dataset, { ...setup, hand: "offhand" })(ias),
	};
}

function listCaveats(dataset: Dataset, setup: AttackSetup): string[] {
	return dataset.attackCaveats
		.filter(
			(caveat) =>
				matchesAttack(caveat, setup) &&
				(caveat.weaponClasses?.includes(setup.mainHand.weaponClass) ?? true) &&
				(!caveat.requiresTwoWeapons || setup.offhand !== null),
		)
		.map(({ text }) => text);
}

/** `inputs` must be valid and come from `resolveBreakpointInputs`. */
export function createAttackReport(dataset: Dataset, inputs: BreakpointInputs): AttackReport {
	const setup = getAttackSetup(dataset, inputs);
	const calculateFrames = createFrameCalculator(dataset, setup);
	const frames = calculateFrames(inputs.ias);
	const totalFrames = sum(frames);

	const breakpoints = listBreakpoints(calculateFrames);
	const reachedBreakpoints = breakpoints.filter(({ ias }) => ias <= inputs.ias);
	const fasterBreakpoints = breakpoints
		.slice(reachedBreakpoints.length)
		.filter((breakpoint) => sum(breakpoint.frames) < totalFrames);

	return {
		frames,
		attacksPerSecond: (FRAMES_PER_SECOND * frames.length) / totalFrames,
		breakpoints,
		currentIndex: reachedBreakpoints.length - 1,
		previous: findPrevious(reachedBreakpoints, totalFrames),
		next: fasterBreakpoints[0],
		fastest: minBy(fasterBreakpoints, (breakpoint) => sum(breakpoint.frames)),
		framesByHand: calculateFramesByHand(dataset, setup, inputs),
		caveats: listCaveats(dataset, setup),
	};
}
