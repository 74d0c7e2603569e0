import debounce from "lodash/debounce";
import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

const SEARCH_DEBOUNCE_MS = 100;

export interface SearchText {
	/** What the field shows. It is a store, so that a keystroke renders the field and not the list. */
	textStore: StoreApi<string>;
	/** What to search for. It follows the field after a pause in typing, and at once when cleared. */
	debouncedText: string;
	setText: (text: string) => void;
}

export function useSearchText(initialText = ""): SearchText {
	const [textStore] = useState(() => createStore(() => initialText));
	const [debouncedText, setDebouncedText] = useState(initialText);
	const [scheduleSearch] = useState(() => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS));

	useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

	function setText(text: string): void {
		textStore.setState(text);
		scheduleSearch(text.trim());
		if (text === "") {
			scheduleSearch.flush();
		}
	}

	return { textStore, debouncedText, setText };
}
