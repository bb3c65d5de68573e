// Every word in this file is in lower case and has no accents.

function createWordMap(variantsByWord: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(variantsByWord).flatMap(([word, variants]) =>
      variants.split(' ').map((variant) => [variant, word] as const),
    ),
  );
}

export const CONNECTIVES = new Set(['de', 'da', 'do', 'das', 'dos']);

/** People often omit or confuse these, so a search gives them little weight. */
export const GENERIC_WORDS = new Set(
  'rua avenida travessa alameda rodovia estrada viela beco acesso bairro setor'.split(' '),
);

export const MONTHS = new Set(
  'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro'.split(
    ' ',
  ),
);

/** Maps an abbreviation, or another form of a word such as its feminine, to the word. */
export const ABBREVIATIONS = createWordMap({
  alameda: 'al',
  almirante: 'alm',
  avenida: 'av ave avn avda',
  brigadeiro: 'brig',
  capitao: 'cap',
  centro: 'central',
  comendador: 'comend',
  condominio: 'cond',
  conjunto: 'cj conj',
  coronel: 'cel',
  deputado: 'dep deputada',
  desembargador: 'des desemb',
  doutor: 'dr dra doutora',
  engenheiro: 'eng',
  estrada: 'est estr',
  francisco: 'fco',
  general: 'gal gen',
  governador: 'gov',
  jardim: 'jd jdm jard',
  junior: 'jr',
  loteamento: 'lot',
  major: 'maj',
  marechal: 'mal',
  ministro: 'min',
  monsenhor: 'mons',
  nossa: 'nsa',
  padre: 'pe',
  parque: 'pq',
  praca: 'pc pca',
  prefeito: 'pref',
  presidente: 'pres',
  professor: 'prof profa professora',
  residencial: 'res resid',
  rodovia: 'rod',
  rodoviaria: 'rodoviario',
  rua: 'r',
  santa: 'sta',
  santo: 'sto',
  sargento: 'sgt sarg',
  senador: 'sen',
  senhor: 'sr',
  senhora: 'sra',
  setor: 'st',
  tenente: 'ten',
  travessa: 'tv trav',
  vereador: 'ver vereadora',
  vila: 'vl',
  visconde: 'visc',
});

/** Maps a number word or a Roman numeral to its digits. One letter is a name, as in "Rua V". */
export const NUMBER_WORDS = createWordMap({
  1: 'um primeiro primeira',
  2: 'dois segundo segunda ii',
  3: 'tres terceiro terceira iii',
  4: 'quatro iv',
  5: 'cinco',
  6: 'seis vi',
  7: 'sete vii',
  8: 'oito viii',
  9: 'nove ix',
  10: 'dez',
  11: 'onze xi',
  12: 'doze xii',
  13: 'treze xiii',
  14: 'quatorze catorze xiv',
  15: 'quinze xv',
  16: 'dezesseis xvi',
  17: 'dezessete',
  18: 'dezoito',
  19: 'dezenove',
  20: 'vinte',
  23: 'xxiii',
  30: 'trinta',
  40: 'quarenta',
  50: 'cinquenta',
  60: 'sessenta',
  70: 'setenta',
  80: 'oitenta',
  90: 'noventa',
  100: 'cem cento',
  200: 'duzentos',
});
