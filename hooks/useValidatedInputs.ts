import { useState } from "react";
import { hasFieldErrors, type FieldErrors } from "@/engine/common/fieldErrors";

export interface ValidatedInputs<Inputs> {
	/** What the controls show. It can be invalid. */
	draft: Inputs;
	errors: FieldErrors<Inputs>;
	/** The last draft without errors. Results are calculated from it. */
	validInputs: Inputs;
	updateInputs: (changes: Partial<Inputs>) => void;
}

export function useValidatedInputs<Inputs extends object>(
	initialInputs: Inputs | (() => Inputs),
	validateInputs: (inputs: Inputs) => FieldErrors<Inputs>,
	onValidChange?: (inputs: Inputs) => void,
): ValidatedInputs<Inputs> {
	const [draft, setDraft] = useState(initialInputs);
	const [validInputs, setValidInputs] = useState(draft);

	function updateInputs(changes: Partial<Inputs>): void {
		const nextDraft = { ...draft, ...changes };
		setDraft(nextDraft);
		if (!hasFieldErrors(validateInputs(nextDraft))) {
			setValidInputs(nextDraft);
			onValidChange?.(nextDraft);
		}
	}

	return { draft, errors: validateInputs(draft), validInputs, updateInputs };
}
