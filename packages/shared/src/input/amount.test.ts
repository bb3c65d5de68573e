import { describe, expect, it } from 'vitest';
import { amountTextSchema, formatCents } from './amount';

describe('amountTextSchema', () => {
  it.each([
    ['2,50', 250],
    ['2.50', 250],
    ['R$ 2,5', 250],
    ['r$2', 200],
    [',35', 35],
    ['1,15', 115],
    ['1.250,00', 125_000],
  ])('parses %s as %i centavos', (text, expectedCents) => {
    expect(amountTextSchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    ['1.250', 'AMOUNT_AMBIGUOUS'],
    ['2 50', 'AMOUNT_INVALID'],
    ['-2', 'AMOUNT_INVALID'],
    ['20000', 'OUT_OF_RANGE'],
    ['R$', 'REQUIRED'],
  ])('refuses %s with %s', (text, expectedCode) => {
    const result = amountTextSchema.safeParse(text);

    expect(result.error?.issues).toMatchObject([{ message: expectedCode }]);
  });
});

describe('formatCents', () => {
  it('writes reais with a decimal comma', () => {
    expect(formatCents(1280)).toBe('R$\u00a012,80');
  });
});
