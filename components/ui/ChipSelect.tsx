import type { ReactElement } from "react";
import { Chip } from "./Chip";
import { ChipWrap } from "./ChipWrap";
import type { Option } from "./options";
import { Section } from "./Section";

interface ChipSelectProps<Value> {
	label: string;
	options: Option<Value>[];
	value: Value | null;
	onChange: (value: Value | null) => void;
}

/** A filter with at most one value. Pressing the selected chip clears it. */
export function ChipSelect<Value>({
	label,
	options,
	value,
	onChange,
}: ChipSelectProps<Value>): ReactElement {
	return (
		<Section title={label}>
			<ChipWrap>
				{options.map((option) => (
					<Chip
						key={option.label}
						label={option.label}
						isSelected={option.value === value}
						onPress={() => onChange(option.value === value ? null : option.value)}
					/>
				))}
			</ChipWrap>
		</Section>
	);
}
