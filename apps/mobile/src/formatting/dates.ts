import { getLanguage, i18n } from '../translations';

const DAY_MS = 86_400_000;

const PATTERNS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { day: '2-digit', month: '2-digit', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  dayMonthAndYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Hermes builds each formatter through a native call, which is too slow to repeat for a list row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatTimestamp(
  timestampMs: number,
  pattern: keyof typeof PATTERNS,
  timeZone: string | undefined,
): string {
  // British English shares Brazil's day-month order.
  const locale = getLanguage() === 'en' ? 'en-GB' : 'pt-BR';
  const key = `${locale} ${pattern} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...PATTERNS[pattern], timeZone });
  formatters.set(key, formatter);
  return formatter.format(timestampMs);
}

/** Returns `14:33`. Here and below, an undefined `timeZone` means the phone's. */
export function formatTime(timestampMs: number, timeZone: string | undefined): string {
  return formatTimestamp(timestampMs, 'time', timeZone);
}

/** Returns `08/01/2027 14:33`. */
export function formatDateTime(timestampMs: number, timeZone: string | undefined): string {
  return `${formatTimestamp(timestampMs, 'date', timeZone)} ${formatTime(timestampMs, timeZone)}`;
}

/** Returns the calendar day in `timeZone` as `YYYY-MM-DD`. */
export function getIsoDate(timestampMs: number, timeZone: string | undefined): string {
  return formatTimestamp(timestampMs, 'date', timeZone).split('/').reverse().join('-');
}

/** Returns `Hoje`, `Ontem` or `5 de janeiro`, with the year if it is not that of `todayIsoDate`. */
export function formatIsoDate(isoDate: string, todayIsoDate: string): string {
  const midnightMs = Date.parse(isoDate);
  if (isoDate === todayIsoDate) return i18n.t('common.today');
  if (midnightMs === Date.parse(todayIsoDate) - DAY_MS) return i18n.t('common.yesterday');

  const isCurrentYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);
  return formatTimestamp(midnightMs, isCurrentYear ? 'dayAndMonth' : 'dayMonthAndYear', 'UTC');
}

/** Names the calendar day of `timestampMs` in `timeZone`, as `formatIsoDate` does. */
export function formatDay(
  timestampMs: number,
  timeZone: string | undefined,
  nowMs: number,
): string {
  return formatIsoDate(getIsoDate(timestampMs, timeZone), getIsoDate(nowMs, timeZone));
}

/** Formats `YYYY-MM` as `janeiro de 2027`. */
export function formatIsoMonth(isoMonth: string): string {
  return formatTimestamp(Date.parse(`${isoMonth}-01`), 'monthAndYear', 'UTC');
}
