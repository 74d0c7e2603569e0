import { useEffect, type ReactElement } from "react";
import { ToastBanner } from "@/components/ui/ToastBanner";
import { useToastStore } from "@/hooks/useStores";

const TOAST_DURATIONS_MS = { success: 5000, error: 10000 };

export function ToastHost(): ReactElement | null {
	const toast = useToastStore((state) => state.toast);
	const dismissToast = useToastStore((state) => state.dismissToast);

	useEffect(() => {
		if (toast === null) {
			return undefined;
		}
		const timeoutId = setTimeout(dismissToast, TOAST_DURATIONS_MS[toast.kind]);
		return () => clearTimeout(timeoutId);
	}, [toast, dismissToast]);

	return toast && <ToastBanner key={toast.message} {...toast} onDismiss={dismissToast} />;
}
