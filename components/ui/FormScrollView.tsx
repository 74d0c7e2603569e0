import { useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from "react-native";
import { SCREEN_MARGIN, SPACING } from "@/constants/tokens";
import { FocusedInputContext } from "./FocusedInputContext";

// Leaves room for an inline error under the field.
const FOCUSED_FIELD_CLEARANCE = 64;

interface FormScrollViewProps {
	scrollRef: RefObject<ScrollView | null>;
	onScroll?: (offset: number) => void;
	children: ReactNode;
}

/**
 * A padded column that scrolls, and keeps the focused field visible when the keyboard shrinks
 * it.
 */
export function FormScrollView({
	scrollRef,
	onScroll,
	children,
}: FormScrollViewProps): ReactElement {
	const contentRef = useRef<View>(null);
	const focusedInputRef = useRef<TextInput | null>(null);
	const offsetRef = useRef(0);
	const viewportHeightRef = useRef(0);

	function setFocusedInput(input: TextInput | null): void {
		focusedInputRef.current = input;
	}

	function revealFocusedField(): void {
		if (contentRef.current === null) {
			return;
		}
		focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
			const minOffset = top + height + FOCUSED_FIELD_CLEARANCE - viewportHeightRef.current;
			if (offsetRef.current < minOffset) {
				scrollRef.current?.scrollTo({ y: minOffset });
			}
		});
	}

	return (
		<ScrollView
			ref={scrollRef}
			// A hardware keyboard can then scroll content that has no control of its own.
			focusable
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={() => Keyboard.dismiss()}
			scrollEventThrottle={16}
			onLayout={({ nativeEvent }) => {
				viewportHeightRef.current = nativeEvent.layout.height;
				revealFocusedField();
			}}
			onContentSizeChange={revealFocusedField}
			onScroll={({ nativeEvent }) => {
				offsetRef.current = nativeEvent.contentOffset.y;
				onScroll?.(nativeEvent.contentOffset.y);
			}}
		>
			<View ref={contentRef} collapsable={false} style={styles.content}>
				<FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: SPACING.md,
		paddingBottom: SPACING.lg,
		gap: SPACING.md,
	},
});
