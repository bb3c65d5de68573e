import { i18n } from '../translations';
import { formatDateTime, formatDay, formatIsoMonth, formatTime, getIsoDate } from './dates';

const TIME_ZONE = 'America/Sao_Paulo';
const NOW_MS = Date.parse('2027-01-08T03:05:00Z');

beforeEach(() => i18n.changeLanguage('pt-BR'));

it.each([
  [TIME_ZONE, '00:05'],
  ['America/Rio_Branco', '22:05'],
])('formats the time in %s as %s', (timeZone, expected) => {
  expect(formatTime(NOW_MS, timeZone)).toBe(expected);
});

it.each(['pt-BR', 'en'])('finds the calendar day in %s', async (language) => {
  await i18n.changeLanguage(language);

  expect(getIsoDate(NOW_MS, 'America/Rio_Branco')).toBe('2027-01-07');
});

it.each([
  ['2027-01-08T03:00:00Z', 'Hoje'],
  ['2027-01-08T02:59:00Z', 'Ontem'],
  ['2027-01-05T15:00:00Z', '5 de janeiro'],
  ['2027-01-01T02:00:00Z', '31 de dezembro de 2026'],
])("names the city's day at %s as %s", (timestamp, expected) => {
  expect(formatDay(Date.parse(timestamp), TIME_ZONE, NOW_MS)).toBe(expected);
});

it('formats a date with its time', () => {
  expect(formatDateTime(NOW_MS, TIME_ZONE)).toBe('08/01/2027 00:05');
});

it('names a month', () => {
  expect(formatIsoMonth('2027-01')).toBe('janeiro de 2027');
});
