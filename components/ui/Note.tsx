import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ICON_SIZES } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stack";

interface NoteProps {
	text: string;
}

export function Note({ text }: NoteProps): ReactElement {
	return (
		<Row gap="sm" align="flex-start">
			<View style={styles.icon}>
				<Icon source={Info} color="muted" size={ICON_SIZES.sm} />
			</View>
			<AppText variant="detail">{text}</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	// Centres the icon on the first line.
	icon: { paddingTop: 2 },
});
