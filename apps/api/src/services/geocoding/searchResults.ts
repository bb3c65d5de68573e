import type { AddressResult, Position } from '@pertinho/shared';
import { groupBy, minBy, orderBy, uniqBy } from 'es-toolkit';
import { formatDetail, formatStreetAddress } from './addressFormat';
import type { EntryMatch } from './entryMatching';

const MAX_RESULT_COUNT = 8;
const MAX_SCORE_GAP = 0.3;
const EXACT_HOUSE_NUMBER_BONUS = 0.15;
const NEARBY_HOUSE_NUMBER_BONUS = 0.13;
// Brazilian house numbers count metres along the street, with odd and even on opposite sides.
const NEARBY_HOUSE_NUMBER_GAP = 100;
const OPPOSITE_SIDE_GAP = 20;
// It keeps the stretches of one long avenue from filling the list.
const REPEATED_LABEL_PENALTY = 0.04;

type KnownHouseNumber = Position & { entryIndex: number; houseNumber: number };

interface ScoredResult {
  result: AddressResult;
  score: number;
}

function createResult(match: EntryMatch, knownNumbers: KnownHouseNumber[]): ScoredResult {
  const { kind, label, detail, lat, lng } = match.entry;
  const { houseNumber, houseLetter = '' } = match.reading;
  const result = { kind, label, detail, lat, lng };
  if (!houseNumber) return { result, score: match.score };

  result.label = formatStreetAddress(label, houseNumber + houseLetter);
  const getGap = (known: KnownHouseNumber) => {
    const gap = Math.abs(known.houseNumber - houseNumber);
    return gap + (gap % 2) * OPPOSITE_SIDE_GAP;
  };
  const nearest = minBy(
    knownNumbers.filter((known) => known.entryIndex === match.entryIndex),
    getGap,
  );
  if (!nearest) return { result, score: match.score };

  const houseNumberGap = getGap(nearest);
  const isExact = houseNumberGap === 0;
  const bonus = isExact
    ? EXACT_HOUSE_NUMBER_BONUS
    : NEARBY_HOUSE_NUMBER_BONUS / (1 + houseNumberGap / NEARBY_HOUSE_NUMBER_GAP);
  return {
    result: {
      kind: 'houseNumber',
      label: result.label,
      detail: isExact ? detail : formatDetail(detail, `perto do nº ${nearest.houseNumber}`),
      lat: nearest.lat,
      lng: nearest.lng,
    },
    score: match.score + bonus,
  };
}

function penalizeRepeats(sameLabelResults: ScoredResult[]): ScoredResult[] {
  return orderBy(sameLabelResults, ['score'], ['desc']).map((scoredResult, rank) => ({
    ...scoredResult,
    score: scoredResult.score - rank * REPEATED_LABEL_PENALTY,
  }));
}

/** Positions each match at its house number, if it has one, and returns the best results. */
export function selectResults(
  matches: EntryMatch[],
  knownNumbers: KnownHouseNumber[],
): AddressResult[] {
  const scoredResults = matches.map((match) => createResult(match, knownNumbers));
  const minScore = Math.max(...scoredResults.map(({ score }) => score)) - MAX_SCORE_GAP;
  const resultsByLabel = groupBy(
    scoredResults.filter(({ score }) => score >= minScore),
    ({ result }) => result.label,
  );
  const ranked = orderBy(
    Object.values(resultsByLabel).flatMap(penalizeRepeats),
    ['score'],
    ['desc'],
  );
  return uniqBy(
    ranked.map(({ result }) => result),
    ({ label, detail }) => `${label}\n${detail}`,
  ).slice(0, MAX_RESULT_COUNT);
}
