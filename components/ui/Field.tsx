import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Column } from "./Stack";

interface FieldProps {
	label: string;
	children: ReactNode;
}

/** A caption above a control. In a `Grid` row, controls align even when one caption wraps. */
export function Field({ label, children }: FieldProps): ReactElement {
	return (
		<Column gap="xs" justify="flex-end" style={styles.field}>
			<AppText variant="detail" weight="medium" color="body">
				{label}
			</AppText>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({
	field: { flexGrow: 1 },
});
