import * as z from 'zod';

export const MAX_NAME_LENGTH = 80;

// PostgreSQL stores neither U+0000 nor, in JSON, an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Returns a schema for trimmed free text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string('REQUIRED')
    .trim()
    .max(maxLength, 'TOO_LONG')
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'INVALID');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(2, 'NAME_TOO_SHORT');

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
