import { range } from 'es-toolkit';
import { isNumeral, normalizeText, parseTerms, type Term } from './addressTerms';
import { MONTHS } from './addressVocabulary';

const MAX_TERM_COUNT = 12;
const MAX_HOUSE_NUMBER_READING_COUNT = 2;
const MIN_COMPOUND_LENGTH = 7;
const MAX_DAY_OF_MONTH = 31;
const HOUSE_NUMBER = /^[1-9]\d{0,4}$/;
const REFERENCE = /(perto|proxim[oa]|prox|em frente|ao lado|atras|esquina)\W+(d[aeo]s?|ao?|com)\b/;

/** Parts of a written address that no entry has. They are removed in order. */
const IGNORED_PARTS = [
  // In "perto da rodoviária" the reference is the target. After an address it is a remark.
  new RegExp(`^\\W*${REFERENCE.source}`),
  new RegExp(`\\b${REFERENCE.source}.*`),
  /[,-]\s*bra[sz]il\W*$/,
  /\b(cep\W*)?\d{2}\.?\d{3}-?\d{3}\b/g,
  /(?<=.)\b(ap|apt|apto|apartamento|bl|bloco|sala|qd|quadra|lt|lote|km)\W*\d+[a-z]?\b/g,
  /(?<=\d.*)\bcasa\W*\d+[a-z]?\b/g,
  /\bs\/?n\b|\bfundos\b/g,
  /(?<!^(r|rua|av|avenida|tv|travessa)\W+)\b(n|no|nr|num|numero|(?<=.)casa)\W*(?=\d)/g,
];

/** One way to read a query. In "rua a 15", 15 is a house number or part of the street's name. */
export interface QueryReading {
  terms: Term[];
  houseNumber?: number;
  /** The letter after the house number, as in "120A". */
  houseLetter?: string;
  /** Set when a street can match only a reading that has the house number. */
  excludesStreets?: boolean;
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
  if (!term || !isNumeral(term.text) || !HOUSE_NUMBER.test(term.canonical)) return undefined;
  const houseNumber = Number(term.canonical);
  const isDate = houseNumber <= MAX_DAY_OF_MONTH && MONTHS.has(nextTerm?.text ?? '');
  if (isDate) return undefined;

  if (index === 0) {
    // A small leading number starts a name, such as "18 do Forte".
    const precedesName = nextTerm && (nextTerm.isGeneric || houseNumber > MAX_DAY_OF_MONTH);
    return precedesName ? { terms: terms.slice(1), houseNumber } : undefined;
  }
  if (terms.slice(0, index).every(({ isGeneric }) => isGeneric)) return undefined;
  const houseLetter = nextTerm?.text.match(/^[a-f]$/)?.[0].toUpperCase();
  return { terms: terms.toSpliced(index, houseLetter ? 2 : 1), houseNumber, houseLetter };
}

/** The punctuation of `text` tells the street "rua b15" from the house "rua b, 15". */
function listReadings(text: string, terms: Term[]): QueryReading[] {
  const joinedNumbers = text.match(/(?<=\b[a-z]{1,2})\d+/g)?.map(Number) ?? [];
  const houseNumberReadings = terms
    .flatMap((_term, index) => readHouseNumberAt(terms, index) ?? [])
    .filter(({ houseNumber }, index) => houseNumber !== joinedNumbers[index])
    .slice(0, MAX_HOUSE_NUMBER_READING_COUNT);
  const excludesStreets = houseNumberReadings.length > 0 && /,\s*\d+\b(?! d[eo] )/.test(text);
  return [{ terms, excludesStreets }, ...houseNumberReadings];
}

export function parseAddressQuery(text: string, isKnownWord: IsKnownWord): QueryReading[] {
  const cleanText = IGNORED_PARTS.reduce(
    (rest, part) => rest.replace(part, ' '),
    normalizeText(text),
  )
    .replace(/\b(\d{1,2})\.(\d{3})\b/g, '$1$2')
    .replace(/\bn\W+s(ra)?\b/g, 'nossa senhora')
    .replace(/\bjk\b/, isKnownWord('jk') ? 'jk' : 'juscelino');
  const terms = parseTerms(cleanText);
  // What looks like a compound may be a typo: "saltiago" is Santiago, not "sal" and "Tiago".
  const splitTerms = terms.flatMap((term) => splitCompound(term, isKnownWord));
  const termLists = splitTerms.length > terms.length ? [terms, splitTerms] : [terms];
  return termLists.flatMap((list) => listReadings(cleanText, list.slice(0, MAX_TERM_COUNT)));
}
