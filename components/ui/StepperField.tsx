import type { ReactElement } from "react";
import { Field } from "./Field";
import { FieldFrame } from "./FieldFrame";
import { Stepper, type StepperProps } from "./Stepper";

interface StepperFieldProps extends StepperProps {
	isInvalid?: boolean;
}

export function StepperField({ isInvalid, ...stepperProps }: StepperFieldProps): ReactElement {
	return (
		<Field label={stepperProps.label}>
			<FieldFrame isInvalid={isInvalid}>
				<Stepper {...stepperProps} />
			</FieldFrame>
		</Field>
	);
}
