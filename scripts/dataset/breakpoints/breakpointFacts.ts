import * as z from "zod/v3";
import { CLASS_IDS, FORM_IDS, RATE_KINDS } from "@/data/types/breakpoints";
import animationsJson from "../facts/animations.json";
import attackSkillsJson from "../facts/attack-skills.json";
import rateTablesJson from "../facts/breakpoint-tables.json";

function createReferenceSchema(recordName: string, knownIds: string[]): z.ZodType<string> {
	return z.string().refine(
		(id) => knownIds.includes(id),
		(id) => ({ message: `Unknown ${recordName} "${id}"` }),
	);
}

const integer = z.number().int();
const flag = z.boolean().optional();
const textList = z.array(z.string());
const classId = z.enum(CLASS_IDS);
const formId = z.enum(FORM_IDS);
const skillId = createReferenceSchema(
	"skill",
	attackSkillsJson.skills.map(({ id }) => id),
);
const weaponGroupId = createReferenceSchema(
	"weapon group",
	Object.keys(attackSkillsJson.weaponGroups),
);

const classSchema = z.object({
	id: classId,
	name: z.string(),
	description: z.string().optional(),
	aliases: textList.optional(),
	kind: z.enum(["player", "mercenary"]),
	sequenceOffset: integer,
	weaponTypes: textList,
	oneHandedOnly: flag,
	dualWieldGroup: weaponGroupId.optional(),
	canGripOneHanded: flag,
	defaultForm: formId,
	defaultSkillId: skillId,
	popularWeaponCodes: textList,
	requiresReignOfTheWarlock: flag,
});

const skillFieldsSchema = z.object({
	id: z.string(),
	name: z.string(),
	includedSkillNames: textList.optional(),
	classIdsByForm: z.record(formId, z.array(classId)),
	mode: z.string(),
	speedOffset: integer,
	ignoresItems: flag,
	weaponGroup: weaponGroupId,
	oneHandedOnly: flag,
	allowsUnarmed: z.boolean(),
	offhand: z.enum(["none", "optional", "required"]),
});

const skillSchema = z.discriminatedUnion("kind", [
	skillFieldsSchema.extend({ kind: z.enum(["single", "sequence", "whirlwind"]) }),
	skillFieldsSchema.extend({
		kind: z.literal("rollback"),
		rollbackPercent: integer,
		hitCount: integer,
		hitCountRange: z.object({ min: integer, max: integer }),
	}),
]);

const filterSchema = z.object({
	classIds: z.array(classId).optional(),
	forms: z.array(formId).optional(),
	skillIds: z.array(skillId).optional(),
	excludedSkillIds: z.array(skillId).optional(),
	requiresReignOfTheWarlock: flag,
});

const effectFieldsSchema = filterSchema.extend({
	id: z.string(),
	name: z.string(),
	sign: z.union([z.literal(1), z.literal(-1)]),
	maxValue: integer.optional(),
	required: flag,
	isLevelPercent: flag,
	isPartyAura: flag,
});

const effectSchema = z.discriminatedUnion("formula", [
	effectFieldsSchema.extend({ formula: z.literal("diminishing"), min: integer, max: integer }),
	effectFieldsSchema.extend({
		formula: z.literal("linear"),
		baseValue: integer,
		perLevel: integer,
	}),
	effectFieldsSchema.extend({
		formula: z.literal("charges"),
		perCharge: integer,
		baseCharges: integer,
		levelsPerCharge: integer,
	}),
	effectFieldsSchema.extend({ formula: z.literal("fixed"), value: integer }),
]);

const caveatSchema = filterSchema.extend({
	text: z.string(),
	weaponClasses: textList.optional(),
	requiresTwoWeapons: flag,
});

const attackFactsSchema = z.object({
	forms: z.array(z.object({ id: formId, name: z.string(), minEias: integer, maxEias: integer })),
	weaponGroups: z.record(textList),
	classes: z.array(classSchema),
	skills: z.array(skillSchema),
	effects: z.array(effectSchema),
	caveats: z.array(caveatSchema),
});

const animationSchema = z.object({
	classId: z.string(),
	mode: z.string(),
	weaponClass: z.string(),
	frames: integer.positive(),
	animSpeed: integer.positive(),
	actionFrame: integer.nullable(),
	startFrame: integer,
});

const rateTableSchema = z.object({
	classId,
	kind: z.enum(RATE_KINDS),
	variant: z.string(),
	label: z.string().nullable(),
	steps: z.array(z.object({ percent: integer, frames: integer })).nonempty(),
});

export const ATTACK_FACTS = attackFactsSchema.parse(attackSkillsJson);
export const ANIMATION_FACTS = z.array(animationSchema).parse(animationsJson.animations);
export const RATE_TABLE_FACTS = z.array(rateTableSchema).parse(rateTablesJson.tables);
