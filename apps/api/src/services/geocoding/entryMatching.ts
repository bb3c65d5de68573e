import { memoize, orderBy, sumBy } from 'es-toolkit';
import type { QueryReading } from './addressQuery';
import type { Term } from './addressTerms';
import { GENERIC_WORDS } from './addressVocabulary';
import type { IndexedEntry, IndexedTerm, SearchIndex } from './searchIndex';
import { getTermSimilarity } from './termSimilarity';

const GENERIC_WORD_WEIGHT = 0.25;
const MIN_QUERY_COVERAGE = 0.55;
const MAX_CANDIDATE_COUNT = 1_000;
// People skip words of a name, but without its letter or number "Rua 15-A" is another street.
const CODE = /^(\d+|[a-z])$/;

/**
 * What a typed term counts for when it is found outside the entry's name. A category outweighs a
 * name, so that "rodoviária" finds the bus terminal before the Polícia Rodoviária.
 */
const FIELD_WEIGHTS = { keywords: 1.05, detail: 0.85, city: 0.8 };

/** A score is the share of the query that an entry covers, from 0 to 1, plus these parts. */
const SCORE_WEIGHTS = {
  nameCoverage: 0.2,
  nameStart: 0.05,
  termOrder: 0.05,
  importance: 0.2,
  alias: -0.1,
  omittedCode: -0.1,
};

export interface EntryMatch extends Pick<IndexedEntry, 'entry' | 'entryIndex'> {
  reading: QueryReading;
  score: number;
}

interface TypedTerm {
  weight: number;
  similarities: Map<IndexedTerm, number>;
  citySimilarity: number;
  /** The terms whose entries are worth scoring, and the number of those entries. */
  selectingTerms: IndexedTerm[];
  entryCount: number;
}

function getTermWeight(term: Term): number {
  return GENERIC_WORDS.has(term.canonical) ? GENERIC_WORD_WEIGHT : 1;
}

function getBestSimilarity(similarities: TypedTerm['similarities'], terms: IndexedTerm[]): number {
  return terms.reduce((best, term) => Math.max(best, similarities.get(term) ?? 0), 0);
}

function createTypedTerm(index: SearchIndex, typed: Term): TypedTerm {
  const similarities = new Map<IndexedTerm, number>();
  for (const term of index.termsByText.values()) {
    const similarity = getTermSimilarity(typed, term);
    if (similarity > 0) similarities.set(term, similarity);
  }
  const citySimilarity = getBestSimilarity(similarities, index.cityTerms);
  // A letter starts thousands of words, so it selects only the entries named after it, if any are.
  const letterTerm = /^[a-z]$/.test(typed.canonical)
    ? index.termsByText.get(typed.text)
    : undefined;
  const selectingTerms = letterTerm?.entries.length ? [letterTerm] : [...similarities.keys()];
  const entryCount = sumBy(selectingTerms, (term) => term.entries.length);
  return { weight: getTermWeight(typed), similarities, citySimilarity, selectingTerms, entryCount };
}

function getSimilarityOutsideName(typed: TypedTerm, { keywords, detail }: IndexedEntry): number {
  return Math.max(
    FIELD_WEIGHTS.keywords * getBestSimilarity(typed.similarities, keywords),
    FIELD_WEIGHTS.detail * getBestSimilarity(typed.similarities, detail),
    FIELD_WEIGHTS.city * typed.citySimilarity,
  );
}

function findNameTerm(typed: TypedTerm, name: IndexedTerm[], usedIndexes: number[]) {
  let best = { index: -1, similarity: 0, weight: 0 };
  name.forEach((term, index) => {
    const similarity = typed.similarities.get(term) ?? 0;
    if (similarity > best.similarity && !usedIndexes.includes(index)) {
      best = { index, similarity, weight: getTermWeight(term) };
    }
  });
  return best;
}

/** Returns the score of one name of `candidate`, or 0 if too little of the query matches. */
function scoreName(typedTerms: TypedTerm[], candidate: IndexedEntry, name: IndexedTerm[]): number {
  const usedIndexes: number[] = [];
  let matchedQueryWeight = 0;
  let matchedNameWeight = 0;
  for (const typed of typedTerms) {
    const nameTerm = findNameTerm(typed, name, usedIndexes);
    const similarity = Math.max(nameTerm.similarity, getSimilarityOutsideName(typed, candidate));
    matchedQueryWeight += typed.weight * similarity;
    if (nameTerm.similarity > 0) {
      usedIndexes.push(nameTerm.index);
      matchedNameWeight += nameTerm.weight * similarity;
    }
  }

  const queryCoverage = matchedQueryWeight / sumBy(typedTerms, (typed) => typed.weight);
  if (queryCoverage < MIN_QUERY_COVERAGE) return 0;
  const startIndex = name.findIndex((term) => !GENERIC_WORDS.has(term.canonical));
  // A street's name often starts with a title that nobody types, such as "Doutor".
  const hasNameStart = candidate.entry.kind === 'street' || usedIndexes.includes(startIndex);
  const omitsCode = name.some(
    (term, index) => CODE.test(term.canonical) && !usedIndexes.includes(index),
  );
  const isInOrder = usedIndexes.every(
    (nameIndex, index) => nameIndex > (usedIndexes[index - 1] ?? -1),
  );
  return (
    queryCoverage +
    (SCORE_WEIGHTS.nameCoverage * matchedNameWeight) / sumBy(name, getTermWeight) +
    SCORE_WEIGHTS.nameStart * Number(hasNameStart) +
    SCORE_WEIGHTS.termOrder * Number(isInOrder) +
    SCORE_WEIGHTS.omittedCode * Number(omitsCode) +
    SCORE_WEIGHTS.alias * Number(name !== candidate.names[0])
  );
}

/** Returns the entries that have a typed term, leaving out the terms that too many entries have. */
function listCandidates(typedTerms: TypedTerm[]): Set<IndexedEntry> {
  const orderedTerms = orderBy(typedTerms, ['weight', 'entryCount'], ['desc', 'asc']);
  const candidates = new Set<IndexedEntry>();
  for (const { selectingTerms, entryCount, weight } of orderedTerms) {
    const isBroad = weight < 1 || candidates.size + entryCount > MAX_CANDIDATE_COUNT;
    if (isBroad && candidates.size > 0) continue;
    for (const term of selectingTerms)
      term.entries.slice(0, MAX_CANDIDATE_COUNT).forEach((entry) => candidates.add(entry));
  }
  return candidates;
}

/** Returns the entries that match one of `readings`, each under its best reading, best first. */
export function matchEntries(index: SearchIndex, readings: QueryReading[]): EntryMatch[] {
  const getTypedTerm = memoize((term: Term) => createTypedTerm(index, term));
  const matches = new Map<number, EntryMatch>();
  for (const reading of readings) {
    const typedTerms = reading.terms.map(getTypedTerm);
    for (const candidate of listCandidates(typedTerms)) {
      const { entry, entryIndex, names } = candidate;
      if (reading.houseNumber && entry.kind !== 'street') continue;
      const nameScore = Math.max(...names.map((name) => scoreName(typedTerms, candidate, name)));
      if (nameScore === 0) continue;
      // A house number selects the stretch of a street, however minor that stretch is.
      const importance = reading.houseNumber ? 0 : entry.importance;
      const score = nameScore + SCORE_WEIGHTS.importance * importance;
      if (score > (matches.get(entryIndex)?.score ?? 0)) {
        matches.set(entryIndex, { entry, entryIndex, reading, score });
      }
    }
  }
  return [...matches.values()].sort((first, second) => second.score - first.score);
}
