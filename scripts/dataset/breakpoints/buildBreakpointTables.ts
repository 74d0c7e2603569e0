import sortBy from "lodash/sortBy";
import {
	FORM_IDS,
	OFFHAND_ATTACK_MODE,
	type BreakpointTables,
	type CharacterClass,
	type FormId,
} from "@/data/types/breakpoints";
import type { Ruleset } from "@/data/types/game";
import type { GameTables } from "../tables/gameTables";
import { ANIMATION_FACTS, ATTACK_FACTS, RATE_TABLE_FACTS } from "./breakpointFacts";
import { buildWeapons } from "./buildWeapons";

type ClassFact = Omit<CharacterClass, "skillIdsByForm">;

/** Returns the facts of `ruleset`. The flag becomes undefined, which serialization omits. */
function filterByRuleset<Fact extends { requiresReignOfTheWarlock?: boolean }>(
	facts: Fact[],
	ruleset: Ruleset,
): Fact[] {
	return facts
		.filter(({ requiresReignOfTheWarlock }) => ruleset === "rotw" || !requiresReignOfTheWarlock)
		.map((fact) => ({ ...fact, requiresReignOfTheWarlock: undefined }));
}

/** Lists the skills of a class in one form, its default skill first. */
function listSkillIds({ id, defaultSkillId }: ClassFact, formId: FormId): string[] {
	const skillIds = ATTACK_FACTS.skills
		.filter(({ classIdsByForm }) => classIdsByForm[formId]?.includes(id))
		.map((skill) => skill.id);
	return sortBy(skillIds, (skillId) => skillId !== defaultSkillId);
}

function buildCharacterClass(classFact: ClassFact): CharacterClass {
	return {
		...classFact,
		skillIdsByForm: {
			human: listSkillIds(classFact, "human"),
			werewolf: listSkillIds(classFact, "werewolf"),
			werebear: listSkillIds(classFact, "werebear"),
		},
	};
}

export function buildBreakpointTables(gameTables: GameTables): BreakpointTables {
	const { ruleset } = gameTables;
	const { forms, weaponGroups, classes, skills, effects, caveats } = ATTACK_FACTS;

	const characterClasses = filterByRuleset(classes, ruleset).map(buildCharacterClass);
	const classAndFormIds = new Set<string>([...characterClasses.map(({ id }) => id), ...FORM_IDS]);
	const skillIds = characterClasses.flatMap(({ skillIdsByForm }) =>
		Object.values(skillIdsByForm).flat(),
	);
	const attackSkills = skills
		.filter(({ id }) => skillIds.includes(id))
		.map((skill) => ({ ...skill, classIdsByForm: undefined }));
	const attackModes = new Set([...attackSkills.map(({ mode }) => mode), OFFHAND_ATTACK_MODE]);

	return {
		characterForms: forms,
		characterClasses,
		attackSkills,
		speedEffects: filterByRuleset(effects, ruleset),
		attackCaveats: filterByRuleset(caveats, ruleset),
		weaponGroups: Object.entries(weaponGroups).map(([id, weaponTypes]) => ({ id, weaponTypes })),
		weapons: buildWeapons(gameTables),
		animations: ANIMATION_FACTS.filter(
			({ classId, mode }) => classAndFormIds.has(classId) && attackModes.has(mode),
		),
		rateTables: RATE_TABLE_FACTS.filter(({ classId }) => classAndFormIds.has(classId)),
	};
}
