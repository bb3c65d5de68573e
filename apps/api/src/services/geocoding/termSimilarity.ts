import { distance } from 'fastest-levenshtein';
import { isNumeral, type Term } from './addressTerms';

const MIN_LENGTH_FOR_HOMOPHONE = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const MIN_LENGTH_FOR_PREFIX_TYPO = 5;

const SIMILARITY = {
  homophone: 0.92,
  shortestPrefix: 0.7,
  longestPrefix: 0.9,
  numberPrefix: 0.5,
  oneTypo: 0.8,
  twoTypos: 0.65,
  prefixWithTypo: 0.6,
};

function isTransposition(typed: string, word: string): boolean {
  const index = [...typed].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const swappedPair = typed.charAt(index + 1) + typed.charAt(index);
  return word.slice(index) === swappedPair + typed.slice(index + 2);
}

function getTypoSimilarity(typed: string, word: string): number {
  if (typed.length < MIN_LENGTH_FOR_ONE_TYPO || word.length < typed.length - 2) return 0;

  const editCount = distance(typed, word);
  if (editCount === 1 || (editCount === 2 && isTransposition(typed, word))) {
    return SIMILARITY.oneTypo;
  }
  if (editCount === 2 && typed.length >= MIN_LENGTH_FOR_TWO_TYPOS) return SIMILARITY.twoTypos;
  const isPrefixWithTypo =
    typed.length >= MIN_LENGTH_FOR_PREFIX_TYPO &&
    editCount <= word.length - typed.length + 1 &&
    [0, 1].some((extraLength) => distance(typed, word.slice(0, typed.length + extraLength)) === 1);
  return isPrefixWithTypo ? SIMILARITY.prefixWithTypo : 0;
}

/** Returns how likely it is, from 0 to 1, that someone who types `typed` means `term`. */
export function getTermSimilarity(typed: Term, term: Term): number {
  if (typed.canonical === term.canonical) return 1;
  if (typed.phoneticKey === term.phoneticKey && typed.text.length >= MIN_LENGTH_FOR_HOMOPHONE) {
    return SIMILARITY.homophone;
  }
  if (!term.text.startsWith(typed.text) && !term.canonical.startsWith(typed.text)) {
    return typed.isCode && term.isCode ? 0 : getTypoSimilarity(typed.text, term.text);
  }
  if (isNumeral(typed.text)) return SIMILARITY.numberPrefix;
  const { shortestPrefix, longestPrefix } = SIMILARITY;
  const typedShare = typed.text.length / Math.max(term.text.length, term.canonical.length);
  return shortestPrefix + (longestPrefix - shortestPrefix) * typedShare;
}
