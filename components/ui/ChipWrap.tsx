import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/tokens";
import { Row } from "./Stack";

interface ChipWrapProps {
	children: ReactNode;
}

/** Chips on as many lines as they need. Their touch targets supply the gap between lines. */
export function ChipWrap({ children }: ChipWrapProps): ReactElement {
	return (
		<Row canWrap style={styles.chips}>
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({
	chips: { columnGap: SPACING.sm },
});
