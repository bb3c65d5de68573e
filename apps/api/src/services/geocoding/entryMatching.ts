import { memoize, orderBy, sumBy } from 'es-toolkit';
import type { QueryReading } from './addressQuery';
import { isNumeral, type Term } from './addressTerms';
import {
  listComparableTerms,
  type IndexedEntry,
  type IndexedTerm,
  type SearchIndex,
} from './searchIndex';
import { getTermSimilarity } from './termSimilarity';

const GENERIC_WORD_WEIGHT = 0.25;
const MIN_QUERY_COVERAGE = 0.55;
const MAX_CANDIDATE_COUNT = 1_000;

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
  numberedName: 0.09,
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
  /** The similarity to each term of the city, by `termIndex`. */
  similarities: Float32Array;
  citySimilarity: number;
  /** The terms whose entries are worth scoring, and the number of those entries. */
  selectingTerms: IndexedTerm[];
  entryCount: number;
}

function getTermWeight(term: Term): number {
  return term.isGeneric ? GENERIC_WORD_WEIGHT : 1;
}

function getBestSimilarity(similarities: Float32Array, terms: IndexedTerm[]): number {
  return terms.reduce((best, term) => Math.max(best, similarities[term.termIndex] ?? 0), 0);
}

function createTypedTerm(index: SearchIndex, typed: Term): TypedTerm {
  const similarities = new Float32Array(index.termsByText.size);
  const similarTerms: IndexedTerm[] = [];
  for (const term of listComparableTerms(index, typed)) {
    const similarity = getTermSimilarity(typed, term);
    similarities[term.termIndex] = similarity;
    if (similarity > 0) similarTerms.push(term);
  }
  const citySimilarity = getBestSimilarity(similarities, index.cityTerms);
  // A letter starts thousands of words, so it selects only the entries named after it, if any are.
  const letterTerm = /^[a-z]$/.test(typed.canonical)
    ? index.termsByText.get(typed.text)
    : undefined;
  const selectingTerms = letterTerm?.entries.length ? [letterTerm] : similarTerms;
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
    const similarity = typed.similarities[term.termIndex] ?? 0;
    if (similarity > best.similarity && !usedIndexes.includes(index)) {
      best = { index, similarity, weight: getTermWeight(term) };
    }
  });
  return best;
}

/** Pairs each typed term with a term of `name`, or else with another field of `candidate`. */
function alignTerms(typedTerms: TypedTerm[], candidate: IndexedEntry, name: IndexedTerm[]) {
  const usedIndexes: number[] = [];
  let queryWeight = 0;
  let matchedQueryWeight = 0;
  let matchedNameWeight = 0;
  for (const typed of typedTerms) {
    const nameTerm = findNameTerm(typed, name, usedIndexes);
    const similarity = Math.max(nameTerm.similarity, getSimilarityOutsideName(typed, candidate));
    queryWeight += typed.weight;
    matchedQueryWeight += typed.weight * similarity;
    if (nameTerm.similarity > 0) {
      usedIndexes.push(nameTerm.index);
      matchedNameWeight += nameTerm.weight * similarity;
    }
  }
  return {
    usedIndexes,
    queryCoverage: matchedQueryWeight / queryWeight,
    nameCoverage: matchedNameWeight / sumBy(name, getTermWeight),
  };
}

function isFullyTyped(typedTerms: TypedTerm[], name: IndexedTerm[]): boolean {
  return name.every(
    (term) =>
      term.isGeneric || typedTerms.some((typed) => typed.similarities[term.termIndex] === 1),
  );
}

/** Returns the score of one name of `candidate`, or 0 if too little of the query matches. */
function scoreName(typedTerms: TypedTerm[], candidate: IndexedEntry, name: IndexedTerm[]): number {
  const { usedIndexes, queryCoverage, nameCoverage } = alignTerms(typedTerms, candidate, name);
  const hasFullName = isFullyTyped(typedTerms, name);
  // A full name counts among any number of unknown words, as Atalaia does in "orla de atalaia".
  const isIdentified = hasFullName && name.some((term) => !term.isGeneric && !term.isCode);
  if (queryCoverage < MIN_QUERY_COVERAGE && !isIdentified) return 0;

  const startIndex = name.findIndex((term) => !term.isGeneric);
  // A street's name often starts with a title that nobody types, such as "Doutor".
  const hasNameStart = candidate.entry.kind === 'street' || usedIndexes.includes(startIndex);
  const omitsCode = name.some((term, index) => term.isCode && !usedIndexes.includes(index));
  const isInOrder = usedIndexes.every(
    (nameIndex, index) => nameIndex > (usedIndexes[index - 1] ?? -1),
  );
  // "Rua B15" competes with number 15 of each Rua B, which gets a bonus for its house number.
  const hasNumberedName =
    hasFullName &&
    isInOrder &&
    name.slice(startIndex + 1).some((term) => isNumeral(term.canonical));
  return (
    queryCoverage +
    SCORE_WEIGHTS.nameCoverage * nameCoverage +
    SCORE_WEIGHTS.nameStart * Number(hasNameStart) +
    SCORE_WEIGHTS.termOrder * Number(isInOrder) +
    SCORE_WEIGHTS.numberedName * Number(hasNumberedName) +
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
    for (const term of selectingTerms) {
      term.entries.slice(0, MAX_CANDIDATE_COUNT).forEach((entry) => candidates.add(entry));
    }
  }
  return candidates;
}

/** Returns the entries that match one of `readings`, each under its best reading, best first. */
export function matchEntries(index: SearchIndex, readings: QueryReading[]): EntryMatch[] {
  const getTypedTerm = memoize((term: Term) => createTypedTerm(index, term));
  const bestReadings = new Map<IndexedEntry, { reading: QueryReading; nameScore: number }>();
  for (const reading of readings) {
    const typedTerms = reading.terms.map(getTypedTerm);
    for (const candidate of listCandidates(typedTerms)) {
      const isStreet = candidate.entry.kind === 'street';
      if (isStreet ? reading.excludesStreets : reading.houseNumber) continue;
      for (const name of candidate.names) {
        const nameScore = scoreName(typedTerms, candidate, name);
        if (nameScore > (bestReadings.get(candidate)?.nameScore ?? 0)) {
          bestReadings.set(candidate, { reading, nameScore });
        }
      }
    }
  }
  const matches = [...bestReadings].map(([{ entry, entryIndex }, { reading, nameScore }]) => {
    // A house number selects the stretch of a street, however minor that stretch is.
    const importance = reading.houseNumber ? 0 : entry.importance;
    return { entry, entryIndex, reading, score: nameScore + SCORE_WEIGHTS.importance * importance };
  });
  return matches.sort((first, second) => second.score - first.score);
}
