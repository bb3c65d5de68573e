import { memoize, sortBy } from 'es-toolkit';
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
  /** The city's name and state, which people add to any address. */
  cityTerms: IndexedTerm[];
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
  return { termsByText, cityTerms: indexText(cityName) };
}
