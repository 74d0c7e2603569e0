import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

interface PanelHeadlineProps {
	value: string;
	caption: string;
	/** Smaller figures at the trailing edge, such as a `TrailingFigure`. */
	children?: ReactNode;
}

/** The main figure of a `Panel`. */
export function PanelHeadline({ value, caption, children }: PanelHeadlineProps): ReactElement {
	return (
		<Row gap="sm" align="flex-end" justify="flex-end" canWrap>
			<Column style={styles.mainFigure}>
				<AppText variant="display" isTabular testID="headline">
					{value}
				</AppText>
				<AppText variant="detail">{caption}</AppText>
			</Column>
			<Column align="flex-end">{children}</Column>
		</Row>
	);
}

const styles = StyleSheet.create({
	mainFigure: { flexGrow: 1, flexShrink: 1 },
});
