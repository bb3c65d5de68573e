import { selectLanguage } from '.';
import { english } from './en';
import { portuguese } from './pt-BR';

/** Replaces each text with the set of its interpolation names. */
function getPlaceholders(node: object | string): unknown {
  if (typeof node === 'string') return new Set(node.match(/{{\w+}}/g));
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, getPlaceholders(child)]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(getPlaceholders(english)).toEqual(getPlaceholders(portuguese));
});

it.each([
  ['en', 'en'],
  ['pt', 'pt-BR'],
  ['es', 'pt-BR'],
  [null, 'pt-BR'],
])('selects for the device language %j the language %s', (languageCode, expected) => {
  expect(selectLanguage(languageCode)).toBe(expected);
});
