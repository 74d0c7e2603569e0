import { useEffect, useState } from "react";
import { validateDropInputs, type DropInputs } from "@/engine/drops/dropInputs";
import { resolveDropInputs } from "@/engine/drops/resolveDropInputs";
import { useDataset } from "@/hooks/useDataset";
import { useStores } from "@/hooks/useStores";
import { useValidatedInputs, type ValidatedInputs } from "@/hooks/useValidatedInputs";

export interface DropFormProps {
	form: ValidatedInputs<DropInputs>;
}

/** Starts from the stored inputs and `routeInputs`, and saves those and each valid change. */
export function useDropForm(
	routeInputs: Partial<DropInputs> | undefined,
): ValidatedInputs<DropInputs> {
	const dataset = useDataset();
	const { dropInputs } = useStores();
	const [initialInputs] = useState(() =>
		resolveDropInputs(dataset, { ...dropInputs.getState(), ...routeInputs }),
	);
	const form = useValidatedInputs(initialInputs, validateDropInputs, (inputs) =>
		dropInputs.setState(inputs),
	);

	useEffect(() => {
		if (routeInputs !== undefined) {
			dropInputs.setState(initialInputs);
		}
	}, [dropInputs, initialInputs, routeInputs]);

	return {
		...form,
		// A change of monster, difficulty or variant moves the other two and the area to a valid source.
		updateInputs: (changes) =>
			form.updateInputs(resolveDropInputs(dataset, { ...form.draft, ...changes })),
	};
}
