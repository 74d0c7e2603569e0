import { createStore, type StoreApi } from "zustand/vanilla";

interface Toast {
	kind: "success" | "error";
	message: string;
	action?: { label: string; onPress: () => void };
}

export interface ToastState {
	/** A new toast replaces the visible one. */
	toast: Toast | null;
	showSuccess: (message: string, action?: Toast["action"]) => void;
	showError: (message: string) => void;
	dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
	return createStore<ToastState>((setState) => ({
		toast: null,
		showSuccess: (message, action) => setState({ toast: { kind: "success", message, action } }),
		showError: (message) => setState({ toast: { kind: "error", message } }),
		dismissToast: () => setState({ toast: null }),
	}));
}
