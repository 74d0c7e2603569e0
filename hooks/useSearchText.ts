import debounce from "lodash/debounce";
import { useEffect, useState } from "react";

const SEARCH_DEBOUNCE_MS = 100;

export interface SearchText {
	/** What the field shows. */
	text: string;
	/** What to search for. It follows `text` after a pause in typing, and at once when cleared. */
	debouncedText: string;
	setText: (text: string) => void;
}

export function useSearchText(): SearchText {
	const [text, setImmediateText] = useState("");
	const [debouncedText, setDebouncedText] = useState("");
	const [scheduleSearch] = useState(() => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS));

	useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

	function setText(nextText: string): void {
		setImmediateText(nextText);
		scheduleSearch(nextText.trim());
		if (nextText === "") {
			scheduleSearch.flush();
		}
	}

	return { text, debouncedText, setText };
}
