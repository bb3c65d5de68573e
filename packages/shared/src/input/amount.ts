import * as z from 'zod';
import { centsSchema } from '../contracts/common';

const PLAIN_AMOUNT = /^(\d+|\d*[.,]\d{1,2})$/;
const GROUPED_AMOUNT = /^\d{1,3}(\.\d{3})+,\d{1,2}$/;
// "1.250" is either R$ 1.250,00 or R$ 1,25.
const AMBIGUOUS_AMOUNT = /^\d+[.,]\d{3}$/;

/** Parses an amount in reais, as people type it, to centavos. */
export const amountTextSchema = z
  .string('REQUIRED')
  .overwrite((text) => text.replace(/^\s*R\$/i, '').trim())
  .overwrite((text) => (GROUPED_AMOUNT.test(text) ? text.replaceAll('.', '') : text))
  .min(1, { error: 'REQUIRED', abort: true })
  .refine((text) => !AMBIGUOUS_AMOUNT.test(text), { error: 'AMOUNT_AMBIGUOUS', abort: true })
  .regex(PLAIN_AMOUNT, 'AMOUNT_INVALID')
  .transform((text) => Math.round(Number(text.replace(',', '.')) * 100))
  .pipe(centsSchema);

const currencyFormat = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });

/** Formats `amountCents` as `R$ 12,80`, with a no-break space, in every language. */
export function formatCents(amountCents: number): string {
  return currencyFormat.format(amountCents / 100);
}
