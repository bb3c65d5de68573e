import { describe, expect, it } from 'vitest';
import { createTextSchema, nameSchema } from './text';

describe('nameSchema', () => {
  it('collapses white space', () => {
    expect(nameSchema.parse('  Maria \n da  Silva ')).toBe('Maria da Silva');
  });
});

describe('createTextSchema', () => {
  it('accepts emoji', () => {
    expect(createTextSchema(20).parse('Cheguei 👍')).toBe('Cheguei 👍');
  });

  it.each([
    ['a null character', 'a\0b'],
    ['an unpaired surrogate', 'a\ud83d'],
  ])('refuses %s', (_title, text) => {
    expect(createTextSchema(20).safeParse(text).success).toBe(false);
  });
});
