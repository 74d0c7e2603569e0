import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";
import { Column } from "./Stack";

interface SectionProps extends SectionHeaderProps {
	children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactElement {
	return (
		<View>
			<SectionHeader {...headerProps} />
			<Column gap="sm">{children}</Column>
		</View>
	);
}
