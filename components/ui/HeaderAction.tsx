import { useLayoutEffect, type ReactNode } from "react";
import { useAppNavigation } from "@/hooks/useAppNavigation";

interface HeaderActionProps {
	children: ReactNode;
}

/** Renders its children at the trailing edge of the screen's native header. */
export function HeaderAction({ children }: HeaderActionProps): null {
	const navigation = useAppNavigation();
	useLayoutEffect(() => {
		navigation.setOptions({ headerRight: () => children });
		return () => navigation.setOptions({ headerRight: undefined });
	}, [navigation, children]);
	return null;
}
