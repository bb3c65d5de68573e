import { describe, expect, it } from 'vitest';
import { cpfSchema, licenceNumberSchema, plateSchema } from './documents';

describe('plateSchema', () => {
  it.each([
    ['abc-1234', 'ABC1234'],
    ['abc 1d23', 'ABC1D23'],
  ])('parses %s as %s', (text, expectedPlate) => {
    expect(plateSchema.parse(text)).toBe(expectedPlate);
  });

  it.each(['AB12345', 'ABC12D3', 'ABC12345', 'ABC_1234'])('refuses %s', (text) => {
    expect(plateSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'PLATE_INVALID' }]);
  });
});

describe('cpfSchema', () => {
  it.each([
    ['529.982.247-25', '52998224725'],
    ['52998224725', '52998224725'],
    ['012.345.678-90', '01234567890'],
  ])('parses %s as %s', (text, expectedCpf) => {
    expect(cpfSchema.parse(text)).toBe(expectedCpf);
  });

  it.each(['529.982.247-26', '111.111.111-11', '1234567890'])('refuses %s', (text) => {
    expect(cpfSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'CPF_INVALID' }]);
  });
});

describe('licenceNumberSchema', () => {
  it('keeps leading zeros', () => {
    expect(licenceNumberSchema.parse('012 345 678 90')).toBe('01234567890');
  });

  it('refuses 10 digits', () => {
    expect(licenceNumberSchema.safeParse('1234567890').success).toBe(false);
  });
});
