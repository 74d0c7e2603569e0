import Calendar from "lucide-react-native/icons/calendar";
import { use, type ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { PickerField } from "@/components/ui/PickerField";
import {
	formatDate,
	getLocalDate,
	getLocalNoon,
	type CalendarDate,
} from "@/engine/common/calendarDates";
import { ColorSchemeContext, useColors } from "@/hooks/useColors";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";

interface FoundDateFieldProps {
	value: CalendarDate | null;
	onChange: (date: CalendarDate) => void;
}

export function FoundDateField({ value, onChange }: FoundDateFieldProps): ReactElement {
	const { DatePicker } = useServices();
	const colors = useColors();
	const colorScheme = use(ColorSchemeContext);
	const today = useToday();
	const picker = useDisclosure();

	function togglePicker(): void {
		picker.onToggle();
		// The picker opens on today, and the iOS calendar reports no change for a press on that day.
		if (value === null) {
			onChange(today);
		}
	}

	return (
		<>
			<PickerField
				label="Found on"
				valueText={value === null ? "No date" : formatDate(value, "long")}
				leading={<Icon source={Calendar} />}
				isExpanded={picker.isOpen}
				onPress={togglePicker}
			/>
			{picker.isOpen && (
				<DatePicker
					value={getLocalNoon(value ?? today)}
					maximumDate={getLocalNoon(today)}
					colorScheme={colorScheme}
					accentColor={colors.accentText}
					onChange={(date) => onChange(getLocalDate(date))}
					onClose={picker.onClose}
				/>
			)}
		</>
	);
}
