import { getLanguage, i18n } from '../translations';

function formatOneDecimal(value: number): string {
  const text = (Math.round(value * 10) / 10).toFixed(1);
  return getLanguage() === 'en' ? text : text.replace('.', ',');
}

/** Returns `350 m` below half a kilometre, and `0,8 km` from there. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 500 ? `${roundedM} m` : `${formatOneDecimal(distanceM / 1000)} km`;
}

/** Returns `4 min` or `1 h 5 min`, and never less than a minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Joins each figure in `text` to its unit with a no-break space. */
export function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** Returns `0:42`. */
export function formatCountdown(remainingS: number): string {
  const seconds = Math.max(0, Math.ceil(remainingS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns `agora`, `há 45 s`, `há 3 min`, `há 2 h` or `há 5 dias`. */
export function formatAge(ageMs: number): string {
  const ageS = Math.max(0, Math.floor(ageMs / 1000));
  if (ageS < 60) return i18n.t('common.age.seconds', { count: ageS });
  if (ageS < 3600) return i18n.t('common.age.minutes', { count: Math.floor(ageS / 60) });
  if (ageS < 86_400) return i18n.t('common.age.hours', { count: Math.floor(ageS / 3600) });
  return i18n.t('common.age.days', { count: Math.floor(ageS / 86_400) });
}

/** Returns `4,9`. */
export function formatRating(rating: number): string {
  return formatOneDecimal(rating);
}
