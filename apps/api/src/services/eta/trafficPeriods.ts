import type { Position } from '@pertinho/shared';

const PERIOD_HOUR_COUNT = 2;
const PERIODS_PER_DAY = 24 / PERIOD_HOUR_COUNT;
const MS_PER_LONGITUDE_DEG = 4 * 60_000;
const WEEKEND_DAYS = [0, 6];

/**
 * Numbers the two-hour periods of a weekday, and after them those of a weekend day. The time is
 * solar, which is near enough to local time and needs no time zone.
 */
export function getTrafficPeriod({ lng }: Position, timeMs: number): number {
  const solarTime = new Date(timeMs + lng * MS_PER_LONGITUDE_DEG);
  const period = Math.floor(solarTime.getUTCHours() / PERIOD_HOUR_COUNT);
  return WEEKEND_DAYS.includes(solarTime.getUTCDay()) ? PERIODS_PER_DAY + period : period;
}
