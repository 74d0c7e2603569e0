import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SCREEN_MARGIN, SHADOWS, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useSlideIn } from "@/hooks/useSlideIn";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";

const SLIDE_DISTANCE = 240;

export interface SheetControl {
	isOpen: boolean;
	onClose: () => void;
}

interface SheetProps {
	control: SheetControl;
	title: string;
	/** Takes the full height, as a searchable list needs. */
	isTall?: boolean;
	/** Mounted only while the sheet is open, so state in a child resets each time. */
	children: ReactNode;
}

function SheetSurface({ control, title, isTall, children }: SheetProps): ReactElement {
	const colors = useColors();
	const insets = useSafeAreaInsets();
	const translateY = useSlideIn(SLIDE_DISTANCE);
	return (
		<Animated.View
			onAccessibilityEscape={control.onClose}
			style={[
				styles.surface,
				isTall && styles.fill,
				{
					marginTop: insets.top + SPACING.xl,
					paddingBottom: insets.bottom,
					backgroundColor: colors.background,
					borderColor: colors.divider,
					transform: [{ translateY }],
				},
			]}
		>
			<Row justify="space-between" style={styles.header}>
				<AppText role="heading" variant="title">
					{title}
				</AppText>
				<IconButton icon={X} label="Close" color="body" onPress={control.onClose} />
			</Row>
			{children}
		</Animated.View>
	);
}

/** A bottom sheet. Its close button, its backdrop and Android's Back all close it. */
export function Sheet(props: SheetProps): ReactElement {
	const { control, title } = props;
	const colors = useColors();
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReduceMotion();
	return (
		<Modal
			visible={control.isOpen}
			aria-label={title}
			animationType={isMotionReduced ? "none" : "fade"}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={control.onClose}
		>
			<GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
				<KeyboardAvoidingView
					behavior="padding"
					keyboardVerticalOffset={-insets.bottom}
					style={styles.container}
				>
					<Pressable
						accessible={false}
						tabIndex={-1}
						onPress={control.onClose}
						style={StyleSheet.absoluteFill}
					/>
					<SheetSurface {...props} />
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	container: { flex: 1, justifyContent: "flex-end" },
	surface: {
		flexShrink: 1,
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.panel,
		borderTopRightRadius: RADII.panel,
		boxShadow: SHADOWS.overlay,
	},
	header: { paddingTop: SPACING.sm, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs },
});
