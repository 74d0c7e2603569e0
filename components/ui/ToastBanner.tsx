import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SCREEN_MARGIN, SHADOWS, SPACING } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useSlideIn } from "@/hooks/useSlideIn";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { TextButton } from "./TextButton";

const SLIDE_DISTANCE = -120;

interface ToastBannerProps {
	kind: "success" | "error";
	message: string;
	action?: { label: string; onPress: () => void };
	onDismiss: () => void;
}

export function ToastBanner({ kind, message, action, onDismiss }: ToastBannerProps): ReactElement {
	const colors = useColors();
	const insets = useSafeAreaInsets();
	const translateY = useSlideIn(SLIDE_DISTANCE);
	useAnnouncement(message);

	function runAction(): void {
		onDismiss();
		action?.onPress();
	}

	return (
		<Animated.View
			style={[
				styles.toast,
				{
					top: insets.top + SPACING.sm,
					backgroundColor: colors.raised,
					transform: [{ translateY }],
				},
			]}
		>
			<Row gap="md" role="alert" accessible isFlexible style={styles.message}>
				<Icon source={kind === "error" ? CircleAlert : CircleCheck} color={kind} />
				<AppText variant="detail" weight="medium" color="heading">
					{message}
				</AppText>
			</Row>
			{action && <TextButton label={action.label} onPress={runAction} />}
			<IconButton icon={X} label="Dismiss" color="body" onPress={onDismiss} />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	toast: {
		position: "absolute",
		left: SCREEN_MARGIN,
		right: SCREEN_MARGIN,
		flexDirection: "row",
		alignItems: "center",
		minHeight: 56,
		paddingRight: SPACING.xs,
		borderRadius: RADII.button,
		boxShadow: SHADOWS.overlay,
	},
	message: { paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
