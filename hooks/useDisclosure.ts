import { useState } from "react";
import { Keyboard } from "react-native";

export interface Disclosure {
	isOpen: boolean;
	onOpen: () => void;
	onClose: () => void;
	onToggle: () => void;
}

/** The open state of a sheet or of a section that expands. */
export function useDisclosure(): Disclosure {
	const [isOpen, setIsOpen] = useState(false);

	function openContent(): void {
		// Otherwise iOS brings back the screen's keyboard when a sheet closes.
		Keyboard.dismiss();
		setIsOpen(true);
	}

	function closeContent(): void {
		setIsOpen(false);
	}

	return {
		isOpen,
		onOpen: openContent,
		onClose: closeContent,
		onToggle: isOpen ? closeContent : openContent,
	};
}
