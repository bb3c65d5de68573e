import { ABBREVIATIONS, CONNECTIVES, GENERIC_WORDS, NUMBER_WORDS } from './addressVocabulary';
import { getPhoneticKey } from './phoneticKey';

/** A word of a name or a query, in lower case and without accents. */
export interface Term {
  text: string;
  /** What the word stands for: "avenida" for "av", "21" for "vinte e um" and "5" for "05". */
  canonical: string;
  phoneticKey: string;
  /** A word such as "rua", which does not identify an entry. */
  isGeneric: boolean;
  /** A number or a single letter. Without either of its codes, "Rua 15-A" is another street. */
  isCode: boolean;
}

export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function isNumeral(text: string): boolean {
  return /^\d+$/.test(text);
}

function getCanonicalForm(text: string): string {
  return isNumeral(text)
    ? text.replace(/^0+(?=\d)/, '')
    : (NUMBER_WORDS.get(text) ?? ABBREVIATIONS.get(text) ?? text);
}

function createTerm(text: string, canonical: string): Term {
  return {
    text,
    canonical,
    phoneticKey: getPhoneticKey(text),
    isGeneric: GENERIC_WORDS.has(canonical),
    isCode: /^(\d+|[a-z])$/.test(canonical),
  };
}

/** Returns whether `next` completes the number that `previous` spells, as "um" does "vinte". */
function isNumberContinuation(previous: Term, next: Term): boolean {
  if (isNumeral(previous.text) || !NUMBER_WORDS.has(next.text)) return false;
  return Number(previous.canonical) % 10 ** next.canonical.length === 0;
}

/** Splits `text` into terms. "Rua 15-A" and "r. quinze a" give the same canonical forms. */
export function parseTerms(text: string): Term[] {
  const words =
    normalizeText(text)
      .replace(/['’´`]/g, '')
      .match(/[a-z]+|\d+/g) ?? [];
  const terms: Term[] = [];
  for (const word of words) {
    if (CONNECTIVES.has(word) && words.length > 1) continue;
    // Only at the start is "r" short for "rua". Elsewhere a letter is a name, as in "Rua R".
    const isLetterName = /^[a-z]$/.test(word) && terms.length > 0;
    const term = createTerm(word, isLetterName ? word : getCanonicalForm(word));
    const numberStartIndex = terms.at(-1)?.text === 'e' ? -2 : -1;
    const numberStart = terms.at(numberStartIndex);
    if (numberStart && isNumberContinuation(numberStart, term)) {
      terms.splice(numberStartIndex);
      const sum = Number(numberStart.canonical) + Number(term.canonical);
      terms.push(createTerm(`${numberStart.text} ${term.text}`, String(sum)));
    } else {
      terms.push(term);
    }
  }
  return terms;
}

/** Returns a key that the different spellings of `name` have in common. */
export function getNameKey(name: string): string {
  return parseTerms(name)
    .map((term) => term.canonical)
    .join(' ');
}
