import omit from "lodash/omit";
import pickBy from "lodash/pickBy";
import {
	validateBreakpointInputs,
	type BreakpointInputs,
} from "@/engine/breakpoints/breakpointInputs";
import { changeClass } from "@/engine/breakpoints/inputChanges";
import { resolveBreakpointInputs } from "@/engine/breakpoints/resolveBreakpointInputs";
import { useDataset } from "@/hooks/useDataset";
import { useStores } from "@/hooks/useStores";
import { useValidatedInputs, type ValidatedInputs } from "@/hooks/useValidatedInputs";

interface BreakpointForm extends ValidatedInputs<BreakpointInputs> {
	/**
	 * The draft with each invalid field at its last valid value. A change of class, skill or weapon
	 * starts from this, because it can hide a field whose error would then block every result.
	 */
	correctedDraft: BreakpointInputs;
}

export interface BreakpointFormProps {
	form: BreakpointForm;
}

/** Starts from the stored inputs and `routeClassId`, and saves each valid change. */
export function useBreakpointForm(routeClassId: string | undefined): BreakpointForm {
	const dataset = useDataset();
	const { breakpointInputs } = useStores();

	function getInitialInputs(): BreakpointInputs {
		const storedInputs = resolveBreakpointInputs(dataset, breakpointInputs.getState());
		return routeClassId === undefined
			? storedInputs
			: changeClass(dataset, storedInputs, routeClassId);
	}

	const form = useValidatedInputs(getInitialInputs, validateBreakpointInputs, (inputs) =>
		breakpointInputs.setState(inputs),
	);
	const invalidFields = Object.keys(pickBy(form.errors));
	const correctedDraft = resolveBreakpointInputs(dataset, {
		...form.validInputs,
		...omit(form.draft, invalidFields),
	});
	return { ...form, correctedDraft };
}
