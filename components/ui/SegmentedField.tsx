import type { ReactElement } from "react";
import { Field } from "./Field";
import { SegmentedControl, type SegmentedControlProps } from "./SegmentedControl";

export function SegmentedField<Value>(props: SegmentedControlProps<Value>): ReactElement {
	return (
		<Field label={props.label}>
			<SegmentedControl {...props} />
		</Field>
	);
}
