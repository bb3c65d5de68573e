import { amountTextSchema, fareRuleInputSchema, type FareRule } from '@pertinho/shared';
import { z } from 'zod';

const DEFAULT_SEARCH_RADIUS_KM = 5;

export const RATE_NAMES = ['baseCents', 'perKmCents', 'perMinCents', 'minimumCents'] as const;

const ruleFields = fareRuleInputSchema.shape;

export const rateTextsSchema = z.object({
  baseCents: amountTextSchema,
  perKmCents: amountTextSchema,
  perMinCents: amountTextSchema,
  minimumCents: amountTextSchema.pipe(ruleFields.minimumCents),
});

export const fareFormSchema = rateTextsSchema.extend({
  searchRadiusKm: z.string().transform(Number).pipe(ruleFields.searchRadiusKm),
  active: ruleFields.active,
});

export function formatAmountText(amountCents: number | undefined): string {
  return amountCents === undefined ? '' : (amountCents / 100).toFixed(2).replace('.', ',');
}

/** `rule` is undefined for a category that has no fare yet. */
export function getFareFormValues(rule: FareRule | undefined): z.input<typeof fareFormSchema> {
  return {
    baseCents: formatAmountText(rule?.baseCents),
    perKmCents: formatAmountText(rule?.perKmCents),
    perMinCents: formatAmountText(rule?.perMinCents),
    minimumCents: formatAmountText(rule?.minimumCents),
    searchRadiusKm: String(rule?.searchRadiusKm ?? DEFAULT_SEARCH_RADIUS_KM),
    active: rule?.active ?? true,
  };
}
