import { countBy, groupBy, maxBy, memoize } from 'es-toolkit';
import { getNameKey, normalizeText } from '../geocoding/addressTerms';
import { CONNECTIVES } from '../geocoding/addressVocabulary';

const WORD = /\p{L}+/gu;
const ROMAN_NUMERAL = /^x{0,3}(ix|iv|v?i{0,3})$/;
const ROAD_CODE = /^[a-z]{2}[- ]?\d/;
const ACRONYMS = new Set(['apae', 'caps', 'cmei', 'cras', 'emef', 'emei', 'inss', 'ubs', 'upa']);
// A word of fewer letters, such as "se" and "sé", is too ambiguous to take an accent.
const MIN_ACCENTED_WORD_LENGTH = 3;

/** Frequent words of addresses, for the cities whose map has few names. */
const COMMON_WORDS = `
  açougue agência água américa antônio associação avó barão brasília câmara capitão cartório
  cemitério chácara clínica colégio colônia comércio conceição condomínio consultório escritório
  estação estádio fábrica farmácia fátima fórum getúlio ginásio goiás indústria irmã irmãos joão
  josé júlio lotérica mário mecânica móveis núcleo paraná paróquia polícia praça rodoviária
  rodoviário salão são saúde sebastião sítio suíça união vitória depósito educação esperança
  evangélica independência maranhão piauí paraíso pará ceará república serviço serviços veículos
  araújo barracão café econômica elétrica estética gonçalves guimarães magalhães ótica pátio`;

/** Endings that have these accents in nearly every word. The first that matches applies. */
const ACCENTED_ENDINGS = 'ção ções ão ões ância ência ândia ário ório ônio'.split(' ');
const LOWER_CASE_WORDS = new Set([...CONNECTIVES, 'e', 'em', 'ao', 'com']);

function restoreAccentedEnding(word: string): string {
  const ending = ACCENTED_ENDINGS.find(
    (accented) => word.length > accented.length + 1 && word.endsWith(normalizeText(accented)),
  );
  return ending ? word.slice(0, -ending.length) + ending : word;
}

function countAccents(text: string): number {
  return text.normalize('NFD').length - text.length;
}

/** Maps each key to its most frequent spelling. Mappers omit accents more often than add them. */
function indexSpellings(spellings: string[], getKey: (spelling: string) => string) {
  const counts = countBy(spellings, (spelling) => spelling);
  const getRank = (spelling: string) => (counts[spelling] ?? 0) * (1 + countAccents(spelling));
  return new Map(
    Object.entries(groupBy(spellings, getKey)).map(([key, group]) => [key, maxBy(group, getRank)]),
  );
}

/**
 * Returns a function that restores the case and accents of a name. It takes the spelling of the
 * whole name from `osmNames` where it can, and otherwise that of each word.
 */
export function createNameSpeller(osmNames: string[]): (name: string) => string {
  const mixedCaseNames = osmNames.filter((name) => name !== name.toUpperCase());
  const namesByKey = indexSpellings(mixedCaseNames, getNameKey);
  const words =
    [COMMON_WORDS, ...new Set(mixedCaseNames)].join(' ').toLowerCase().match(WORD) ?? [];
  const accentedWords = indexSpellings(
    words.filter((word) => word.length >= MIN_ACCENTED_WORD_LENGTH),
    normalizeText,
  );

  const spellWord = (word: string, offset: number, name: string) => {
    const isInnerWord = offset > 0 && offset + word.length < name.length;
    if (isInnerWord && LOWER_CASE_WORDS.has(word)) return word;
    const isCode = ROAD_CODE.test(name.slice(offset));
    if (isCode || ROMAN_NUMERAL.test(word) || ACRONYMS.has(word)) return word.toUpperCase();
    const spelling = accentedWords.get(word) ?? restoreAccentedEnding(word);
    return spelling.charAt(0).toUpperCase() + spelling.slice(1);
  };
  return memoize(
    (name: string) =>
      namesByKey.get(getNameKey(name)) ?? name.toLowerCase().replace(WORD, spellWord),
  );
}
