import { getFirstName, type City, type Vehicle } from '@pertinho/shared';
import { i18n } from '../translations';

/** Returns the first name, or "Deleted user" for a null `name`. */
export function formatPartyName(name: string | null): string {
  return name === null ? i18n.t('common.deletedUser') : getFirstName(name);
}

/** Returns the first letters of the first and the last word. */
export function getInitials(name: string): string {
  // Destructuring reads a whole code point, where an index would split an emoji.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function formatCity({ name, state }: Pick<City, 'name' | 'state'>): string {
  return `${name} · ${state}`;
}

export function formatVehicle({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}
