import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING, type ColorName } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconSource } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";

interface EmptyStateProps {
	icon: IconSource;
	color?: ColorName;
	title: string;
	message: string;
	action?: { label: string; onPress: () => void };
}

export function EmptyState({
	icon,
	color = "orange",
	title,
	message,
	action,
}: EmptyStateProps): ReactElement {
	return (
		<Column gap="lg" align="center" style={styles.container}>
			<IconTile icon={icon} color={color} size="xl" />
			<Column gap="sm">
				<AppText role="heading" variant="title" weight="semibold" align="center">
					{title}
				</AppText>
				<AppText variant="detail" align="center">
					{message}
				</AppText>
			</Column>
			{action && <Button label={action.label} onPress={action.onPress} />}
		</Column>
	);
}

const styles = StyleSheet.create({
	container: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.sm },
});
