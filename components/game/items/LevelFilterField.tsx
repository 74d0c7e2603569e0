import type { ReactElement } from "react";
import { NumberField } from "@/components/ui/NumberField";

const BOUND_LABELS = { min: "Min required level", max: "Max required level" };

interface LevelFilterFieldProps {
	bound: keyof typeof BOUND_LABELS;
	/** Null when the filter is off. */
	value: number | null;
	error: string | undefined;
	onChange: (level: number | null) => void;
}

export function LevelFilterField({
	bound,
	error,
	...fieldProps
}: LevelFilterFieldProps): ReactElement {
	return (
		<NumberField
			{...fieldProps}
			label={BOUND_LABELS[bound]}
			placeholder="Any"
			isInvalid={error !== undefined}
		/>
	);
}
