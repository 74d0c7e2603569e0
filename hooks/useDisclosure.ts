import { useState } from "react";
import { Keyboard } from "react-native";

export interface Disclosure {
	isOpen: boolean;
	onOpen: () => void;
	onClose: () => void;
}

/** The open state of a sheet. */
export function useDisclosure(): Disclosure {
	const [isOpen, setIsOpen] = useState(false);
	return {
		isOpen,
		onOpen: () => {
			// Otherwise iOS brings back the screen's keyboard when the sheet closes.
			Keyboard.dismiss();
			setIsOpen(true);
		},
		onClose: () => setIsOpen(false),
	};
}
