import * as z from 'zod';
import { positionSchema, timestampMsSchema } from './common';

export const legSchema = z.enum(['pickup', 'destination']);
export type Leg = z.infer<typeof legSchema>;

/** One GPS reading. A negative optional value means unknown, as iOS reports it. */
export const locationSampleSchema = positionSchema.extend({
  ts: timestampMsSchema,
  accuracyM: z.number().nullish(),
  speedMps: z.number().nullish(),
  headingDeg: z.number().nullish(),
  isMocked: z.boolean().optional(),
});
export type LocationSample = z.infer<typeof locationSampleSchema>;

/** The road ahead of the vehicle on one leg. The server sends it once per change. */
export const trackingRouteSchema = z.object({
  /** Increases with each new route of a ride. */
  id: z.int(),
  leg: legSchema,
  /** Encoded with precision 6, like every polyline of the API. */
  polyline: z.string(),
  lengthM: z.number(),
});
export type TrackingRoute = z.infer<typeof trackingRouteSchema>;

/** The time between two values of `TrackingUpdate.forecastM`. */
export const FORECAST_STEP_S = 2;

/**
 * The position, route offset and ETA that the server sends to viewers after a sample. A new route
 * is followed by a second update with the same `ts`.
 */
export const trackingUpdateSchema = positionSchema.extend({
  ts: timestampMsSchema,
  /** Above `MAX_ACCURACY_M` only while the phone delivers nothing better. */
  accuracyM: z.number().nullable(),
  speedMps: z.number(),
  headingDeg: z.number().nullable(),
  routeId: z.int().nullable(),
  /** Distance along the route, or null while the vehicle is off it. */
  offsetM: z.number().nullable(),
  /** The expected distance past `offsetM` after each `FORECAST_STEP_S`. Absent off the route. */
  forecastM: z.array(z.number()).optional(),
  /** Time from `ts` to the leg's target, or null when it is unknown. */
  etaS: z.number().nullable(),
});
export type TrackingUpdate = z.infer<typeof trackingUpdateSchema>;
