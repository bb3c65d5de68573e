import { memoize, sortBy, uniq } from 'es-toolkit';
import type { AddressEntry } from '../../database/repositories/addresses';
import { parseTerms, type Term } from './addressTerms';

/** A distinct term of the city, with the entries that have it in a name or a keyword. */
export interface IndexedTerm extends Term {
  /** The term's position in `SearchIndex.termsByText`. */
  termIndex: number;
  /** The most important first. */
  entries: IndexedEntry[];
}

export interface IndexedEntry {
  entry: AddressEntry;
  entryIndex: number;
  /** The label, then each alias. */
  names: IndexedTerm[][];
  keywords: IndexedTerm[];
  detail: IndexedTerm[];
}

export interface SearchIndex {
  termsByText: Map<string, IndexedTerm>;
  termsByLookupKey: Map<string, IndexedTerm[]>;
  /** The city's name and state, which people add to any address. */
  cityTerms: IndexedTerm[];
}

/** Returns each pair among the first three letters. One typo leaves one of the pairs intact. */
function listLetterPairs([first = '', second = '', third = '']: string): string[] {
  return third ? [first + second, first + third, second + third] : [first + second];
}

function listLookupKeys({ text, canonical, phoneticKey }: Term): string[] {
  return [canonical, phoneticKey, ...listLetterPairs(text), ...listLetterPairs(canonical)];
}

function groupByLookupKey(terms: Iterable<IndexedTerm>): Map<string, IndexedTerm[]> {
  const termsByLookupKey = new Map<string, IndexedTerm[]>();
  for (const term of terms) {
    for (const key of new Set([
      ...listLookupKeys(term),
      term.text.charAt(0),
      term.canonical.charAt(0),
    ])) {
      const group = termsByLookupKey.get(key) ?? [];
      group.push(term);
      termsByLookupKey.set(key, group);
    }
  }
  return termsByLookupKey;
}

/** Returns the small share of the city's terms that `typed` could mean. */
export function listComparableTerms(index: SearchIndex, typed: Term): Set<IndexedTerm> {
  return new Set(
    uniq(listLookupKeys(typed)).flatMap((key) => index.termsByLookupKey.get(key) ?? []),
  );
}

export function createSearchIndex(entries: AddressEntry[], cityName: string): SearchIndex {
  const termsByText = new Map<string, IndexedTerm>();
  const indexText = memoize((text: string) =>
    parseTerms(text).map((term) => {
      const indexedTerm = termsByText.get(term.text) ?? {
        termIndex: termsByText.size,
        entries: [],
        ...term,
      };
      termsByText.set(term.text, indexedTerm);
      return indexedTerm;
    }),
  );

  const rankedEntries = sortBy([...entries.entries()], [([, entry]) => -entry.importance]);
  for (const [entryIndex, entry] of rankedEntries) {
    const names = [entry.label, ...entry.aliases].map(indexText).filter((name) => name.length > 0);
    const keywords = indexText(entry.keywords);
    const detail = indexText(entry.detail).filter((term) => !term.isGeneric);
    const indexedEntry = { entry, entryIndex, names, keywords, detail };
    for (const term of new Set(keywords.concat(...names))) term.entries.push(indexedEntry);
  }
  const cityTerms = indexText(cityName);
  return { termsByText, termsByLookupKey: groupByLookupKey(termsByText.values()), cityTerms };
}
