import once from "lodash/once";
import uniq from "lodash/uniq";
import { matchSorter, rankings } from "match-sorter";
import { memoizeByReference } from "@/data/memoizeByReference";
import { ABBREVIATIONS, PHRASE_ABBREVIATIONS } from "./abbreviations";

const MIN_INFIX_LENGTH = 3;

export interface SearchFields {
	name: string;
	/** Other names, and the runes, bases, set or areas of the record. */
	keywords?: string[];
	/** Sentences, such as bonuses. */
	details?: string[];
	/** Called only when no other field matches, so that "Ber" does not find "Berserker Axe". */
	getFallbackKeywords?: () => string[];
}

/** A record's normalized text. In the last three fields every word has a space before it. */
interface SearchDocument<Row> {
	row: Row;
	name: string;
	keywordText: string;
	detailText: string;
	getFallbackText: () => string;
}

/** The spellings of one query word: as typed, and expanded when it is an abbreviation. */
type SearchTerm = string[];

function normalizeText(text: string): string {
	return text
		.toLowerCase()
		.replace(/['‘’`]/g, "")
		.replace(/[\s\-+%(),./:]+/g, " ")
		.trim();
}

/** The separator keeps a phrase from matching across two lines. */
function joinLines(lines: string[]): string {
	return ` ${normalizeText(lines.join(" | "))}`;
}

function createDocument<Row>(row: Row, fields: SearchFields): SearchDocument<Row> {
	const { name, keywords = [], details = [], getFallbackKeywords } = fields;
	return {
		row,
		name: normalizeText(name),
		keywordText: joinLines([name, ...keywords]),
		detailText: joinLines(details),
		getFallbackText: once(() => joinLines(getFallbackKeywords?.() ?? [])),
	};
}

function parseTerms(normalizedQuery: string): SearchTerm[] {
	let abbreviatedQuery = normalizedQuery;
	for (const [phrase, abbreviation] of PHRASE_ABBREVIATIONS) {
		abbreviatedQuery = abbreviatedQuery.replace(phrase, abbreviation);
	}
	return abbreviatedQuery.split(" ").map((word) => uniq([word, ABBREVIATIONS.get(word) ?? word]));
}

function hasWordStart(text: string, term: SearchTerm): boolean {
	return term.some((spelling) => text.includes(` ${spelling}`));
}

function rankByName<Row>(documents: SearchDocument<Row>[], phrase: string): SearchDocument<Row>[] {
	// A short phrase, such as the rune El, occurs inside too many unrelated words.
	const requiredText = phrase.length < MIN_INFIX_LENGTH ? ` ${phrase}` : phrase;
	const candidates = documents.filter(({ name }) => ` ${name}`.includes(requiredText));
	return matchSorter(candidates, phrase, {
		keys: [({ name }) => name],
		threshold: rankings.CONTAINS,
		keepDiacritics: true,
		// The default tie-break is localeCompare, a slow platform call on Hermes.
		baseSort: (first, second) => first.index - second.index,
	});
}

/**
 * Matches a fallback keyword, or else a query such as "fcr shield" whose words are in several
 * fields.
 */
function matchLoosely<Row>(
	documents: SearchDocument<Row>[],
	terms: SearchTerm[],
	phrase: string,
): SearchDocument<Row>[] {
	const fallbackMatches = documents.filter(({ getFallbackText }) =>
		hasWordStart(getFallbackText(), [phrase]),
	);
	if (fallbackMatches.length > 0) {
		return fallbackMatches;
	}
	return documents.filter(({ keywordText, detailText }) =>
		terms.every((term) => hasWordStart(keywordText, term) || hasWordStart(detailText, term)),
	);
}

function searchDocuments<Row>(
	documents: SearchDocument<Row>[],
	normalizedQuery: string,
): SearchDocument<Row>[] {
	const terms = parseTerms(normalizedQuery);
	const expandedQuery = terms.map((term) => term.at(-1)).join(" ");

	const nameMatches = uniq([expandedQuery, normalizedQuery]).flatMap((phrase) =>
		rankByName(documents, phrase),
	);
	const keywordMatches = documents.filter(({ keywordText }) =>
		terms.every((term) => hasWordStart(keywordText, term)),
	);
	// Details match as a phrase: "fire resist" means one bonus, not fire damage and cold resist.
	const detailMatches = documents.filter(({ detailText }) =>
		hasWordStart(detailText, [expandedQuery]),
	);
	// The abbreviation "bo" means the bonus Battle Orders more than the keyword "Body armor".
	const otherMatches =
		expandedQuery === normalizedQuery
			? [...keywordMatches, ...detailMatches]
			: [...detailMatches, ...keywordMatches];
	const matches = [...new Set([...nameMatches, ...otherMatches])];

	return matches.length > 0 ? matches : matchLoosely(documents, terms, expandedQuery);
}

/**
 * Creates a search over the rows of a source, usually the dataset. Matches on the name rank first,
 * then on keywords, then on details; an empty query returns every row. The index of a source is
 * built on its first non-empty query.
 */
export function createSearch<Source extends object, Row>(
	getRows: (source: Source) => Row[],
	getFields: (row: Row, source: Source) => SearchFields,
): (source: Source, query: string) => Row[] {
	const getDocuments = memoizeByReference((source: Source) =>
		getRows(source).map((row) => createDocument(row, getFields(row, source))),
	);

	return (source, query) => {
		const normalizedQuery = normalizeText(query);
		if (normalizedQuery === "") {
			return getRows(source);
		}
		return searchDocuments(getDocuments(source), normalizedQuery).map(({ row }) => row);
	};
}
