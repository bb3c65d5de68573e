import { describe, expect, it } from 'vitest';
import { formatPhone, formatPhoneInput, phoneSchema } from './phone';

describe('phoneSchema', () => {
  it.each([
    ['(64) 99999-0000', '+5564999990000'],
    ['64 9 9999 0000', '+5564999990000'],
    ['064999990000', '+5564999990000'],
    ['5564999990000', '+5564999990000'],
    ['+55 64 99999-0000', '+5564999990000'],
    ['0 15 64 99999-0000', '+5564999990000'],
    ['55999990000', '+5555999990000'],
  ])('parses %s as %s', (text, expectedPhone) => {
    expect(phoneSchema.parse(text)).toBe(expectedPhone);
  });

  it.each([
    ['(64) 3222-0000', 'PHONE_LANDLINE'],
    ['99999-0000', 'PHONE_AREA_CODE_MISSING'],
    ['(20) 99999-0000', 'PHONE_AREA_CODE_UNKNOWN'],
    ['(64) 9999-0000', 'PHONE_NINTH_DIGIT_MISSING'],
    ['+1 415 555 2671', 'PHONE_NOT_BRAZILIAN'],
    ['(64) 89999-0000', 'PHONE_INVALID'],
    ['celular', 'PHONE_INVALID'],
    [' ', 'REQUIRED'],
  ])('refuses "%s" with %s', (text, expectedCode) => {
    expect(phoneSchema.safeParse(text).error?.issues).toMatchObject([{ message: expectedCode }]);
  });
});

describe('formatPhone', () => {
  it('writes a stored number in national form', () => {
    expect(formatPhone('+5564999990000')).toBe('(64) 99999-0000');
  });
});

describe('formatPhoneInput', () => {
  it.each([
    ['64', '(64'],
    ['6499999', '(64) 99999'],
    ['64999990000', '(64) 99999-0000'],
    ['+55 64 99999-0000', '(64) 99999-0000'],
  ])('formats %s as %s', (text, expectedText) => {
    expect(formatPhoneInput(text)).toBe(expectedText);
  });

  it.each(['5564999990000', '064999990000', '+5564999990000'])(
    'keeps the number when %s is typed one character at a time',
    (text) => {
      const fieldText = [...text].reduce((typed, key) => formatPhoneInput(typed + key), '');

      expect(phoneSchema.parse(fieldText)).toBe('+5564999990000');
    },
  );
});
