import { getLocalDate, getLocalNoon } from "@/engine/common/calendarDates";
import type { DatePickerProps } from "@/services/types";
import type { ReactElement } from "react";

export function BrowserDatePicker({
	value,
	maximumDate,
	colorScheme,
	accentColor,
	onChange,
}: DatePickerProps): ReactElement {
	return (
		<input
			type="date"
			aria-label="Date"
			required
			defaultValue={getLocalDate(value)}
			max={getLocalDate(maximumDate)}
			onChange={({ target }) => {
				if (target.validity.valid) {
					onChange(getLocalNoon(target.value));
				}
			}}
			style={{ colorScheme, accentColor, minHeight: 44, fontSize: 16 }}
		/>
	);
}
