import { listAttacks } from "../attackOptions";
import { getAttackSetup } from "../attackSetup";
import { createFrameCalculator } from "../createFrameCalculator";
import { createInputs, dataset } from "./createInputs";

// createInputs replaces those that an attack does not allow.
const WEAPON_PAIRS = [null, ...dataset.weapons.map(({ code }) => code)].flatMap((weaponCode) => [
	{ weaponCode, offhandCode: null },
	{ weaponCode, offhandCode: weaponCode },
]);

it.each(listAttacks(dataset))(
	"gives $form.id $characterClass.id, $skill.id a positive duration with every weapon at top speed",
	({ characterClass, form, skill }) => {
		const durations = WEAPON_PAIRS.flatMap((weapons) => {
			const inputs = createInputs({
				...weapons,
				classId: characterClass.id,
				form: form.id,
				skill: skill.id,
				skillIas: 300,
			});
			return createFrameCalculator(dataset, getAttackSetup(dataset, inputs))(500);
		});

		expect(Math.min(...durations)).toBeGreaterThan(0);
	},
);
