import { MAX_ADDRESS_TEXT_LENGTH } from '@pertinho/shared';

// The margin leaves room for the house number or the note that a search result adds.
const MAX_STORED_TEXT_LENGTH = MAX_ADDRESS_TEXT_LENGTH - 30;

export function formatStreetAddress(street: string, houseNumber?: number | string | null): string {
  return houseNumber ? `${street}, ${houseNumber}` : street;
}

export function formatDetail(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `text` in a length and with characters that a quote request accepts. */
export function sanitizeAddressText(text: string): string {
  return text.slice(0, MAX_STORED_TEXT_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');
}
