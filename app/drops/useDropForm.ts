import { validateDropInputs, type DropInputs } from "@/engine/drops/dropInputs";
import { resolveDropInputs } from "@/engine/drops/resolveDropInputs";
import { useDataset } from "@/hooks/useDataset";
import { useStores } from "@/hooks/useStores";
import { useValidatedInputs, type ValidatedInputs } from "@/hooks/useValidatedInputs";

export interface DropFormProps {
	form: ValidatedInputs<DropInputs>;
}

/** Starts from the stored inputs and `routeInputs`, and saves each valid change. */
export function useDropForm(
	routeInputs: Partial<DropInputs> | undefined,
): ValidatedInputs<DropInputs> {
	const dataset = useDataset();
	const { dropInputs } = useStores();
	const form = useValidatedInputs(
		() => resolveDropInputs(dataset, { ...dropInputs.getState(), ...routeInputs }),
		validateDropInputs,
		(inputs) => dropInputs.setState(inputs),
	);
	return {
		...form,
		// A change of monster, difficulty or variant moves the other two and the area to a valid source.
		updateInputs: (changes) =>
			form.updateInputs(resolveDropInputs(dataset, { ...form.draft, ...changes })),
	};
}
