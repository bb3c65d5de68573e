import { i18n } from '../translations';
import {
  formatAge,
  formatCountdown,
  formatDistance,
  formatDuration,
  formatRating,
} from './quantities';

beforeEach(() => i18n.changeLanguage('pt-BR'));

it.each([
  [0, '0 m'],
  [347, '350 m'],
  [496, '0,5 km'],
  [840, '0,8 km'],
  [12_350, '12,4 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [5, '1 min'],
  [250, '4 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [-3, '0:00'],
  [4.2, '0:05'],
  [59.5, '1:00'],
  [600, '10:00'],
])('formats a countdown of %d s as %s', (remainingS, expected) => {
  expect(formatCountdown(remainingS)).toBe(expected);
});

it.each([
  [-500, 'agora'],
  [999, 'agora'],
  [1000, 'há 1\u00A0s'],
  [59_999, 'há 59\u00A0s'],
  [60_000, 'há 1\u00A0min'],
  [7_200_000, 'há 2\u00A0h'],
  [86_400_000, 'há 1\u00A0dia'],
  [259_200_000, 'há 3\u00A0dias'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it.each([
  ['pt-BR', '4,9'],
  ['en', '4.9'],
])('uses the decimal separator of %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRating(4.85)).toBe(expected);
});
