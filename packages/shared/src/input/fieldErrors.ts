import type { Language } from '../contracts/common';

// The schemas use these codes as their issue messages, so a form and the server show the same text.
const FIELD_ERROR_MESSAGES = {
  INVALID: { 'pt-BR': 'Valor inválido.', en: 'Invalid value.' },
  REQUIRED: { 'pt-BR': 'Preencha este campo.', en: 'Fill in this field.' },
  TOO_LONG: { 'pt-BR': 'Texto muito longo.', en: 'This text is too long.' },
  OUT_OF_RANGE: { 'pt-BR': 'Valor fora do limite permitido.', en: 'This value is out of range.' },
  NAME_TOO_SHORT: {
    'pt-BR': 'Digite um nome com pelo menos 2 letras.',
    en: 'Enter a name with at least 2 letters.',
  },
  CODE_FORMAT: { 'pt-BR': 'O código tem 6 dígitos.', en: 'The code has 6 digits.' },
  PHONE_INVALID: {
    'pt-BR': 'Digite o celular com DDD, como (64) 99999-0000.',
    en: 'Enter a mobile number with its area code, like (64) 99999-0000.',
  },
  PHONE_NOT_BRAZILIAN: {
    'pt-BR': 'Use um celular do Brasil (+55).',
    en: 'Use a Brazilian mobile number (+55).',
  },
  PHONE_LANDLINE: {
    'pt-BR': 'Este número é de telefone fixo. Use um celular.',
    en: 'This is a landline. Use a mobile number.',
  },
  PHONE_AREA_CODE_MISSING: {
    'pt-BR': 'Falta o DDD antes do número.',
    en: 'The area code is missing.',
  },
  PHONE_AREA_CODE_UNKNOWN: {
    'pt-BR': 'Este DDD não existe.',
    en: 'This area code does not exist.',
  },
  PHONE_NINTH_DIGIT_MISSING: {
    'pt-BR': 'Falta o nono dígito: o celular tem 9 dígitos depois do DDD.',
    en: 'The ninth digit is missing: a mobile number has 9 digits after the area code.',
  },
  CPF_INVALID: {
    'pt-BR': 'CPF inválido. Confira os 11 dígitos.',
    en: 'Invalid CPF. Check its 11 digits.',
  },
  LICENCE_INVALID: {
    'pt-BR': 'O número de registro da CNH tem 11 dígitos.',
    en: 'A licence number has 11 digits.',
  },
  PLATE_INVALID: {
    'pt-BR': 'Use o formato ABC1D23 ou ABC1234.',
    en: 'Use the format ABC1D23 or ABC1234.',
  },
  YEAR_INVALID: {
    'pt-BR': 'Digite o ano com 4 dígitos, como 2019.',
    en: 'Enter a 4-digit year, like 2019.',
  },
  PHOTO_MISSING: { 'pt-BR': 'Envie esta foto de novo.', en: 'Upload this photo again.' },
  AMOUNT_INVALID: { 'pt-BR': 'Digite um valor como 2,50.', en: 'Enter an amount like 2,50.' },
  AMOUNT_NOT_ROUNDED: {
    'pt-BR': 'Use um múltiplo de R$\u00A00,10.',
    en: 'Use a multiple of R$\u00A00,10.',
  },
  AMOUNT_AMBIGUOUS: {
    'pt-BR': 'Use duas casas para os centavos, como 1,25 ou 1250,00.',
    en: 'Use two decimal places, like 1,25 or 1250,00.',
  },
} satisfies Record<string, Record<Language, string>>;

export type FieldErrorCode = keyof typeof FIELD_ERROR_MESSAGES;

function isFieldErrorCode(text: string): text is FieldErrorCode {
  return Object.hasOwn(FIELD_ERROR_MESSAGES, text);
}

/** Translates the message of a zod issue. A message that is not a code reads as "Invalid value". */
export function translateFieldError(issueMessage: string, language: Language): string {
  return FIELD_ERROR_MESSAGES[isFieldErrorCode(issueMessage) ? issueMessage : 'INVALID'][language];
}
