import * as z from 'zod';

export const LANGUAGES = ['pt-BR', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const roleSchema = z.enum(['passenger', 'driver', 'operator']);
export type Role = z.infer<typeof roleSchema>;

/** The two roles that take part in a ride. */
export const PARTY_ROLES = ['passenger', 'driver'] as const;
export const partyRoleSchema = z.enum(PARTY_ROLES, 'REQUIRED');
export type PartyRole = z.infer<typeof partyRoleSchema>;

export const categorySchema = z.enum(['moto', 'car', 'car_plus'], 'REQUIRED');
export type Category = z.infer<typeof categorySchema>;

export const paymentMethodSchema = z.enum(['pix', 'card', 'cash']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const idSchema = z.uuid().toLowerCase();

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

/** Unix time in milliseconds on the server's clock. A client applies its measured offset first. */
export const timestampMsSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

export const MAX_AMOUNT_CENTS = 1_000_000;
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS, 'OUT_OF_RANGE');

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** The path of a photo on the API. Fetching it needs the access token. */
export const photoUrlSchema = z.string();

export const rideParamsSchema = z.object({ rideId: idSchema });

export const PAGE_SIZE = 20;

/** `cursor` is the `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
