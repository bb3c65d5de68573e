import * as z from 'zod';
import { createTextSchema } from '../input/text';
import { addressSchema } from './cities';
import { PARTY_ROLES, createPageSchema, pageQuerySchema, rideParamsSchema } from './common';
import { MAX_COMMENT_LENGTH, rideSchema } from './rides';
import { defineRoute } from './route';

export type HistoryErrorCode = 'RIDE_ALREADY_RATED' | 'RIDE_NOT_COMPLETED' | 'RATING_PERIOD_ENDED';

const starsSchema = z.int().min(1).max(5);

export const ratingSchema = z.object({ stars: starsSchema, comment: z.string().nullable() });
export type Rating = z.infer<typeof ratingSchema>;

const historyItemSchema = z.object({
  ride: rideSchema,
  /** The rating that the caller gave. */
  ownRating: ratingSchema.nullable(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;

const rideDetailsSchema = historyItemSchema.extend({
  /** The path driven, or null if the ride has none or it was purged. */
  pathPolyline: z.string().nullable(),
});
export type RideDetails = z.infer<typeof rideDetailsSchema>;

const periodTotalSchema = z.object({
  /** `YYYY-MM-DD` or `YYYY-MM`, in the city's time zone. */
  period: z.string(),
  rideCount: z.int(),
  totalCents: z.int(),
});
export type PeriodTotal = z.infer<typeof periodTotalSchema>;

export const historyRoutes = {
  /** The caller's ended rides, newest first. */
  listHistory: defineRoute({
    method: 'get',
    path: '/history',
    access: PARTY_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(historyItemSchema),
  }),
  getRideDetails: defineRoute({
    method: 'get',
    path: '/history/:rideId',
    access: PARTY_ROLES,
    params: rideParamsSchema,
    response: rideDetailsSchema,
  }),
  listRecentDestinations: defineRoute({
    method: 'get',
    path: '/recent-destinations',
    access: ['passenger'],
    response: z.array(addressSchema),
  }),
  /** The last 31 days and 12 months that have completed rides, newest first. */
  getDriverTotals: defineRoute({
    method: 'get',
    path: '/driver/totals',
    access: ['driver'],
    response: z.object({
      today: periodTotalSchema,
      days: z.array(periodTotalSchema),
      months: z.array(periodTotalSchema),
    }),
  }),
  submitRating: defineRoute({
    method: 'post',
    path: '/rides/:rideId/rating',
    access: PARTY_ROLES,
    params: rideParamsSchema,
    body: z.object({
      stars: starsSchema,
      comment: createTextSchema(MAX_COMMENT_LENGTH).optional(),
    }),
    response: ratingSchema,
  }),
};
