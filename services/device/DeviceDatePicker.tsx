import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "../types";

/** An inline calendar on iOS, and a dialog on Android. */
export function DeviceDatePicker({
	value,
	maximumDate,
	colorScheme,
	accentColor,
	onChange,
	onClose,
}: DatePickerProps): ReactElement {
	if (Platform.OS === "ios") {
		return (
			<DateTimePicker
				mode="date"
				display="inline"
				value={value}
				maximumDate={maximumDate}
				themeVariant={colorScheme}
				accentColor={accentColor}
				onValueChange={(_event, date) => onChange(date)}
			/>
		);
	}
	return (
		<DateTimePicker
			mode="date"
			value={value}
			maximumDate={maximumDate}
			onDismiss={onClose}
			onValueChange={(_event, date) => {
				onClose();
				onChange(date);
			}}
		/>
	);
}
