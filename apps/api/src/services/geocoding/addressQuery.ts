import { range } from 'es-toolkit';
import { isNumeral, normalizeText, parseTerms, type Term } from './addressTerms';
import { GENERIC_WORDS } from './addressVocabulary';

const MAX_TERM_COUNT = 12;
const MAX_HOUSE_NUMBER_READING_COUNT = 2;
const MIN_COMPOUND_LENGTH = 7;
const HOUSE_NUMBER = /^[1-9]\d{0,4}$/;

/** Parts of a written address that no entry has. */
const IGNORED_PARTS = [
  /\b(cep\W*)?\d{2}\.?\d{3}-?\d{3}\b/g,
  /(?<=.)\b(ap|apt|apto|apartamento|bl|bloco|casa|sala|qd|quadra|lt|lote)\W*\d+[a-z]?\b/g,
  /\bs\/?n\b|\bfundos\b/g,
  /(?<!^\w+\W+)\b(n|no|num|numero)\W*(?=\d)/g,
];

/** One way to read a query. In "rua a 15", 15 is a house number or part of the street's name. */
export interface QueryReading {
  terms: Term[];
  houseNumber?: number;
  /** The letter after the house number, as in "120A". */
  houseLetter?: string;
}

type IsKnownWord = (word: string) => boolean;

/** Splits an unknown word that is two known ones, such as "beiramar". */
function splitCompound(term: Term, isKnownWord: IsKnownWord): Term[] {
  const { text } = term;
  if (isKnownWord(text) || isNumeral(text) || text.length < MIN_COMPOUND_LENGTH) return [term];
  const words = range(2, text.length - 2)
    .map((index) => [text.slice(0, index), text.slice(index)])
    .find((parts) => parts.every(isKnownWord));
  return words ? parseTerms(words.join(' ')) : [term];
}

function readHouseNumberAt(terms: Term[], index: number): QueryReading | undefined {
  const [term, nextTerm] = terms.slice(index);
  const followsName = terms.slice(0, index).some(({ canonical }) => !GENERIC_WORDS.has(canonical));
  if (!term || !followsName || !isNumeral(term.text) || !HOUSE_NUMBER.test(term.canonical)) {
    return undefined;
  }
  const houseLetter = nextTerm?.text.match(/^[a-f]$/)?.[0].toUpperCase();
  return {
    terms: terms.toSpliced(index, houseLetter ? 2 : 1),
    houseNumber: Number(term.canonical),
    houseLetter,
  };
}

/** Returns the readings of `text`. The first has every term and no house number. */
export function parseAddressQuery(text: string, isKnownWord: IsKnownWord): QueryReading[] {
  const cleanText = IGNORED_PARTS.reduce(
    (rest, part) => rest.replace(part, ' '),
    normalizeText(text),
  )
    .replace(/\b(\d{1,2})\.(\d{3})\b/g, '$1$2')
    .replace(/\bn\W+s(ra)?\b/g, 'nossa senhora');
  const terms = parseTerms(cleanText)
    .flatMap((term) => splitCompound(term, isKnownWord))
    .slice(0, MAX_TERM_COUNT);
  const houseNumberReadings = terms.flatMap(
    (_term, index) => readHouseNumberAt(terms, index) ?? [],
  );
  return [{ terms }, ...houseNumberReadings.slice(0, MAX_HOUSE_NUMBER_READING_COUNT)];
}
