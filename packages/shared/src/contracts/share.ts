import * as z from 'zod';
import { idSchema, partyRoleSchema, positionSchema, rideParamsSchema } from './common';
import { vehicleSchema } from './drivers';
import { rideStatusSchema } from './rides';
import { defineRoute } from './route';
import { trackingRouteSchema, trackingUpdateSchema } from './tracking';

export const SHARED_RIDE_POLL_INTERVAL_MS = 2_000;

const liveSharedRideSchema = z.object({
  state: z.literal('live'),
  serverTimeMs: z.int(),
  cityId: idSchema,
  /** An emergency link outlives its ride, so it can carry an ended status. */
  status: rideStatusSchema,
  /** Who raised the alert. Null on a passenger's share link. */
  emergency: z.object({ firstName: z.string(), role: partyRoleSchema }).nullable(),
  driverFirstName: z.string().nullable(),
  vehicle: vehicleSchema.nullable(),
  /** The end of the current leg. */
  target: positionSchema.extend({ label: z.string() }).nullable(),
  /** The id of the current route, or null with none. */
  routeId: z.int().nullable(),
  /** Null when `routeId` is null or equals the query's `knownRouteId`. */
  route: trackingRouteSchema.nullable(),
  tracking: trackingUpdateSchema.nullable(),
  /** Whose phone measured `tracking`. */
  positionSource: partyRoleSchema,
});
export type LiveSharedRide = z.infer<typeof liveSharedRideSchema>;

/** An expired, a revoked and an unknown token all read as `ended`. */
const sharedRideSchema = z.discriminatedUnion('state', [
  liveSharedRideSchema,
  z.object({ state: z.literal('ended') }),
]);
export type SharedRide = z.infer<typeof sharedRideSchema>;

export const shareRoutes = {
  /** Returns the ride's existing link, or creates one. */
  createShareLink: defineRoute({
    method: 'post',
    path: '/rides/:rideId/share-link',
    access: ['passenger'],
    params: rideParamsSchema,
    response: z.object({ url: z.string() }),
  }),
  revokeShareLink: defineRoute({
    method: 'delete',
    path: '/rides/:rideId/share-link',
    access: ['passenger'],
    allowsSuspended: true,
    params: rideParamsSchema,
  }),
  /** The data of the page behind a share link or an emergency link. */
  getSharedRide: defineRoute({
    method: 'get',
    path: '/shared-rides/:token',
    access: 'public',
    params: z.object({ token: z.string().regex(/^[\w-]{1,64}$/) }),
    query: z.object({ knownRouteId: z.coerce.number<number>().int().optional() }),
    response: sharedRideSchema,
  }),
};
