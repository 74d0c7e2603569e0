import { useEffect, type ReactElement } from "react";
import { ToastBanner } from "@/components/ui/ToastBanner";
import { useToastStore } from "@/hooks/useStores";

const SHORT_DURATION_MS = 5000;
const LONG_DURATION_MS = 10000;

export function ToastHost(): ReactElement | null {
	const toast = useToastStore((state) => state.toast);
	const dismissToast = useToastStore((state) => state.dismissToast);

	useEffect(() => {
		if (toast === null) {
			return undefined;
		}
		const needsResponse = toast.kind === "error" || toast.action !== undefined;
		const timeoutId = setTimeout(
			dismissToast,
			needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS,
		);
		return () => clearTimeout(timeoutId);
	}, [toast, dismissToast]);

	return toast && <ToastBanner key={toast.message} {...toast} onDismiss={dismissToast} />;
}
