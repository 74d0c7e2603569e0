import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { FormScrollView } from "./FormScrollView";

interface ScrollScreenProps {
	onScroll?: (offset: number) => void;
	children: ReactNode;
}

/** The body of a screen whose content is short enough to mount at once. */
export function ScrollScreen({ onScroll, children }: ScrollScreenProps): ReactElement {
	const scrollRef = useRef<ScrollView>(null);
	useScrollToTop(scrollRef);
	return (
		<FormScrollView scrollRef={scrollRef} onScroll={onScroll}>
			{children}
		</FormScrollView>
	);
}
