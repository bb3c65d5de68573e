import { expect, it } from 'vitest';
import { getPhoneticKey } from './phoneticKey';

it.each([
  ['thereza', 'teresa'],
  ['shopping', 'xoping'],
  ['oswaldo', 'osvaldo'],
  ['bomfim', 'bonfim'],
  ['geronimo', 'jeronimo'],
  ['raphael', 'rafael'],
])('gives "%s" and "%s" the same key', (word, homophone) => {
  expect(getPhoneticKey(word)).toBe(getPhoneticKey(homophone));
});

it.each([
  ['vinho', 'vino'],
  ['cala', 'sala'],
  ['100', '10'],
])('tells "%s" from "%s"', (word, otherWord) => {
  expect(getPhoneticKey(word)).not.toBe(getPhoneticKey(otherWord));
});
