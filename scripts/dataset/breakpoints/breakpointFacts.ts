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

const integerSchema = z.number().int();
const flagSchema = z.boolean().optional();
const textListSchema = z.array(z.string());
const classIdSchema = z.enum(CLASS_IDS);
const formIdSchema = z.enum(FORM_IDS);
const skillIdSchema = createReferenceSchema(
	"skill",
	attackSkillsJson.skills.map(({ id }) => id),
);
const weaponGroupIdSchema = createReferenceSchema(
	"weapon group",
	Object.keys(attackSkillsJson.weaponGroups),
);

const classSchema = z.object({
	id: classIdSchema,
	name: z.string(),
	description: z.string().optional(),
	aliases: textListSchema.optional(),
	kind: z.enum(["player", "mercenary"]),
	sequenceOffset: integerSchema,
	weaponTypes: textListSchema,
	oneHandedOnly: flagSchema,
	dualWieldGroup: weaponGroupIdSchema.optional(),
	canGripOneHanded: flagSchema,
	defaultForm: formIdSchema,
	defaultSkillId: skillIdSchema,
	popularWeaponCodes: textListSchema,
	requiresReignOfTheWarlock: flagSchema,
});

const skillFieldsSchema = z.object({
	id: z.string(),
	name: z.string(),
	includedSkillNames: textListSchema.optional(),
	classIdsByForm: z.record(formIdSchema, z.array(classIdSchema)),
	mode: z.string(),
	speedOffset: integerSchema,
	ignoresItems: flagSchema,
	weaponGroup: weaponGroupIdSchema,
	oneHandedOnly: flagSchema,
	allowsUnarmed: z.boolean(),
	offhand: z.enum(["none", "optional", "required"]),
});

const skillSchema = z.discriminatedUnion("kind", [
	skillFieldsSchema.extend({ kind: z.enum(["single", "sequence", "whirlwind"]) }),
	skillFieldsSchema.extend({
		kind: z.literal("rollback"),
		rollbackPercent: integerSchema,
		hitCount: integerSchema,
		hitCountRange: z.object({ min: integerSchema, max: integerSchema }),
	}),
]);

const filterSchema = z.object({
	classIds: z.array(classIdSchema).optional(),
	forms: z.array(formIdSchema).optional(),
	skillIds: z.array(skillIdSchema).optional(),
	excludedSkillIds: z.array(skillIdSchema).optional(),
	requiresReignOfTheWarlock: flagSchema,
});

const effectFieldsSchema = filterSchema.extend({
	id: z.string(),
	name: z.string(),
	sign: z.union([z.literal(1), z.literal(-1)]),
	maxValue: integerSchema.optional(),
	required: flagSchema,
	isLevelPercent: flagSchema,
	isPartyAura: flagSchema,
});

const effectSchema = z.discriminatedUnion("formula", [
	effectFieldsSchema.extend({
		formula: z.literal("diminishing"),
		min: integerSchema,
		max: integerSchema,
	}),
	effectFieldsSchema.extend({
		formula: z.literal("linear"),
		baseValue: integerSchema,
		perLevel: integerSchema,
	}),
	effectFieldsSchema.extend({
		formula: z.literal("charges"),
		perCharge: integerSchema,
		baseCharges: integerSchema,
		levelsPerCharge: integerSchema,
	}),
	effectFieldsSchema.extend({ formula: z.literal("fixed"), value: integerSchema }),
]);

const caveatSchema = filterSchema.extend({
	text: z.string(),
	weaponClasses: textListSchema.optional(),
	requiresTwoWeapons: flagSchema,
});

const attackFactsSchema = z.object({
	forms: z.array(
		z.object({
			id: formIdSchema,
			name: z.string(),
			minEias: integerSchema,
			maxEias: integerSchema,
		}),
	),
	weaponGroups: z.record(textListSchema),
	classes: z.array(classSchema),
	skills: z.array(skillSchema),
	effects: z.array(effectSchema),
	caveats: z.array(caveatSchema),
});

const animationSchema = z.object({
	classId: z.string(),
	mode: z.string(),
	weaponClass: z.string(),
	frames: integerSchema.positive(),
	animSpeed: integerSchema.positive(),
	actionFrame: integerSchema.nullable(),
	startFrame: integerSchema,
});

const rateTableSchema = z.object({
	classId: classIdSchema,
	kind: z.enum(RATE_KINDS),
	variant: z.string(),
	label: z.string().nullable(),
	steps: z.array(z.object({ percent: integerSchema, frames: integerSchema })).nonempty(),
});

export const ATTACK_FACTS = attackFactsSchema.parse(attackSkillsJson);
export const ANIMATION_FACTS = z.array(animationSchema).parse(animationsJson.animations);
export const RATE_TABLE_FACTS = z.array(rateTableSchema).parse(rateTablesJson.tables);
