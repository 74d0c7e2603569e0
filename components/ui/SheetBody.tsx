import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import { FormScrollView } from "./FormScrollView";
import { Row } from "./Stack";

interface SheetBodyProps {
	/** Buttons that stay visible below the content, above the keyboard. */
	actions?: ReactNode;
	children: ReactNode;
}

export function SheetBody({ actions, children }: SheetBodyProps): ReactElement {
	const scrollRef = useRef<ScrollView>(null);
	return (
		<>
			<FormScrollView scrollRef={scrollRef}>{children}</FormScrollView>
			{actions !== undefined && (
				<Row gap="sm" canWrap style={styles.actions}>
					{actions}
				</Row>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	actions: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
