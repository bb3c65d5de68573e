import * as z from 'zod';
import { addressSchema, positionQuerySchema } from './cities';
import { categorySchema, centsSchema, idSchema, positionSchema } from './common';
import { defineRoute } from './route';

export type QuoteErrorCode =
  | 'OUTSIDE_SERVICE_AREA'
  | 'NO_ROAD_NEARBY'
  | 'NO_ROUTE'
  | 'NO_ACTIVE_CATEGORY'
  | 'CATEGORY_UNAVAILABLE'
  | 'QUOTE_EXPIRED';

const quoteOptionSchema = z.object({
  category: categorySchema,
  estimatedFareCents: centsSchema,
  maxFareCents: centsSchema,
  /** The nearest driver's time to the pickup, or null if no driver is nearby. */
  pickupEtaS: z.int().nullable(),
});
export type QuoteOption = z.infer<typeof quoteOptionSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  expiresAtMs: z.int(),
  pickup: addressSchema,
  destination: addressSchema,
  polyline: z.string(),
  distanceM: z.int(),
  durationS: z.int(),
  options: z.array(quoteOptionSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

const nearbyVehicleSchema = positionSchema.extend({
  category: categorySchema,
  headingDeg: z.number(),
});
export type NearbyVehicle = z.infer<typeof nearbyVehicleSchema>;

export const quoteRoutes = {
  listNearbyVehicles: defineRoute({
    method: 'get',
    path: '/nearby-vehicles',
    access: ['passenger'],
    query: positionQuerySchema,
    response: z.array(nearbyVehicleSchema),
  }),
  createQuote: defineRoute({
    method: 'post',
    path: '/quotes',
    access: ['passenger'],
    body: z.object({ pickup: addressSchema, destination: addressSchema }),
    response: quoteSchema,
  }),
};
