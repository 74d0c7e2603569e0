import Diff from "lucide-react-native/icons/diff";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FONT_FAMILIES, SPACING } from "@/constants/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_TEXT_LENGTH = 8;

interface NumberFieldProps {
	label: string;
	/** Null when empty, and NaN when the text is not an integer. */
	value: number | null;
	placeholder?: string;
	unit?: string;
	/** Adds a control that flips the sign, because the iOS number pad has no minus key. */
	isSigned?: boolean;
	isInvalid?: boolean;
	trailing?: ReactNode;
	/** A required field should store null as NaN, which fails every range check. */
	onChange: (value: number | null) => void;
}

function parseInteger(text: string): number | null {
	if (text.trim() === "") {
		return null;
	}
	return /^-?\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Keeps the typed text for as long as it stands for `value`. */
function getDisplayText(typedText: string, value: number | null): string {
	if (Number.isNaN(value) || parseInteger(typedText) === value) {
		return typedText;
	}
	return value === null ? "" : String(value);
}

export function NumberField({
	label,
	value,
	placeholder,
	unit,
	isSigned,
	isInvalid,
	trailing,
	onChange,
}: NumberFieldProps): ReactElement {
	const [typedText, setTypedText] = useState("");
	const text = getDisplayText(typedText, value);

	function changeText(nextText: string): void {
		setTypedText(nextText);
		onChange(parseInteger(nextText));
	}

	function flipSign(): void {
		changeText(text.startsWith("-") ? text.slice(1) : `-${text}`);
	}

	return (
		<TextField
			label={label}
			value={text}
			placeholder={placeholder}
			isInvalid={isInvalid}
			inputMode="numeric"
			returnKeyType="done"
			selectsOnFocus
			maxLength={MAX_TEXT_LENGTH}
			onChangeText={changeText}
			leading={
				isSigned && (
					<IconButton
						icon={Diff}
						label={`Change the sign of ${label}`}
						color="muted"
						onPress={flipSign}
					/>
				)
			}
			trailing={
				unit === undefined ? (
					trailing
				) : (
					<AppText variant="detail" style={styles.unit}>
						{unit}
					</AppText>
				)
			}
			style={[text !== "" && styles.filled, isSigned && styles.signed]}
		/>
	);
}

const styles = StyleSheet.create({
	filled: { fontFamily: FONT_FAMILIES.semibold, fontVariant: ["tabular-nums"] },
	signed: { paddingHorizontal: 0 },
	unit: { paddingRight: SPACING.md },
});
