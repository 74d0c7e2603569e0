import type { ReactElement } from "react";
import { OptionRow } from "./OptionRow";
import type { Option } from "./options";
import { RowGroup } from "./RowGroup";
import { Sheet, type SheetControl } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface OptionSheetProps<Value> {
	control: SheetControl;
	title: string;
	options: Option<Value>[];
	value: Value;
	onChange: (value: Value) => void;
}

/** Chooses one of a few options. For a long list, use `PickerSheet`. */
export function OptionSheet<Value>({
	control,
	title,
	options,
	value,
	onChange,
}: OptionSheetProps<Value>): ReactElement {
	function selectValue(selectedValue: Value): void {
		control.onClose();
		onChange(selectedValue);
	}

	return (
		<Sheet control={control} title={title}>
			<SheetBody>
				<RowGroup>
					{options.map((option) => (
						<OptionRow
							key={option.label}
							title={option.label}
							subtitle={option.description}
							isSelected={option.value === value}
							onPress={() => selectValue(option.value)}
						/>
					))}
				</RowGroup>
			</SheetBody>
		</Sheet>
	);
}
