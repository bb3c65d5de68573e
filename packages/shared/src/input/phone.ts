import { getAreaCodeInfo } from '@brazilian-utils/brazilian-utils/get-area-code-info';
import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import type { FieldErrorCode } from './fieldErrors';

const MAX_PHONE_TEXT_LENGTH = 40;
const MOBILE_DIGIT_COUNT = 11;

function parsePhone(text: string) {
  return parsePhoneNumberFromString(text, 'BR');
}

function findPhoneError(text: string): FieldErrorCode | undefined {
  const phone = parsePhone(text);
  if (!phone) return 'PHONE_INVALID';
  if (phone.countryCallingCode !== '55') return 'PHONE_NOT_BRAZILIAN';

  const digits = phone.nationalNumber;
  if (/^\d{8,9}$/.test(digits)) return 'PHONE_AREA_CODE_MISSING';
  if (!/^\d{10,11}$/.test(digits)) return 'PHONE_INVALID';
  if (!getAreaCodeInfo(digits.slice(0, 2))) return 'PHONE_AREA_CODE_UNKNOWN';

  const subscriberNumber = digits.slice(2);
  if (/^[2-5]\d{7}$/.test(subscriberNumber)) return 'PHONE_LANDLINE';
  if (/^[6-9]\d{7}$/.test(subscriberNumber)) return 'PHONE_NINTH_DIGIT_MISSING';
  return /^9\d{8}$/.test(subscriberNumber) ? undefined : 'PHONE_INVALID';
}

/** Parses a Brazilian mobile number, as people type it, to E.164. */
export const phoneSchema = z
  .string('REQUIRED')
  .trim()
  .min(1, 'REQUIRED')
  .max(MAX_PHONE_TEXT_LENGTH, 'PHONE_INVALID')
  .transform((text, context): string => {
    const errorCode = findPhoneError(text);
    if (errorCode) context.addIssue(errorCode);
    return parsePhone(text)?.number ?? z.NEVER;
  });

/** Formats an E.164 number as `(64) 99999-0000`. */
export function formatPhone(phone: string): string {
  return parsePhone(phone)?.formatNational() ?? phone;
}

/** Formats a phone field while it is typed. A pasted or autofilled prefix such as +55 is dropped. */
export function formatPhoneInput(text: string): string {
  const phone = parsePhone(text);
  if (phone?.country === 'BR' && phone.nationalNumber.length === MOBILE_DIGIT_COUNT) {
    return phone.formatNational();
  }
  // Trailing punctuation is dropped so that backspace always removes a digit.
  return formatIncompletePhoneNumber(text, 'BR').replace(/[^\d+]+$/, '');
}
