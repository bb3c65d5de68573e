import * as z from 'zod';
import { createTextSchema } from '../input/text';
import { addressSchema } from './cities';
import {
  PARTY_ROLES,
  categorySchema,
  centsSchema,
  idSchema,
  paymentMethodSchema,
  photoUrlSchema,
  rideParamsSchema,
  roleSchema,
  timestampMsSchema,
} from './common';
import { vehicleSchema } from './drivers';
import { defineRoute } from './route';
import { trackingRouteSchema, trackingUpdateSchema } from './tracking';

export type RideErrorCode =
  | 'RIDE_ACTIVE'
  | 'RIDE_NOT_ACTIVE'
  | 'RIDE_CANCELLED'
  | 'RIDE_TRANSITION_INVALID'
  | 'CANCEL_REASON_REQUIRED'
  | 'NO_SHOW_TOO_EARLY'
  | 'CHAT_CLOSED'
  | 'CHAT_LIMIT_REACHED';

export const MAX_COMMENT_LENGTH = 300;

export const rideStatusSchema = z.enum([
  'requested',
  'accepted',
  'driver_arrived',
  'in_progress',
  'completed',
  'cancelled',
  'no_driver',
]);
export type RideStatus = z.infer<typeof rideStatusSchema>;

export const CANCEL_REASONS_BY_ROLE = {
  passenger: ['driverLate', 'changedPlans', 'wrongPickup', 'wrongVehicle', 'unreachable', 'other'],
  driver: ['passengerNoShow', 'unreachable', 'vehicleProblem', 'unsafe', 'other'],
} as const;

const partyCancelReasonSchema = z.enum([
  ...CANCEL_REASONS_BY_ROLE.passenger,
  ...CANCEL_REASONS_BY_ROLE.driver,
]);
export type PartyCancelReason = z.infer<typeof partyCancelReasonSchema>;

const cancelReasonSchema = z.enum([
  ...partyCancelReasonSchema.options,
  'operatorDecision',
  'accountSuspended',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

export const distanceSourceSchema = z.enum(['mapMatched', 'rawTrace', 'quote']);
export type DistanceSource = z.infer<typeof distanceSourceSchema>;

/** One side of a ride, as the other side sees it. */
export const ridePartySchema = z.object({
  id: idSchema,
  /** Null once the account is deleted; the app shows "Deleted user". */
  name: z.string().nullable(),
  photoUrl: photoUrlSchema.nullable(),
  ratingAvg: z.number().nullable(),
  /** Present from acceptance until the ride ends. */
  phone: z.string().nullable(),
});
export type RideParty = z.infer<typeof ridePartySchema>;

/** A ride. Both parties receive the same value. */
export const rideSchema = z.object({
  id: idSchema,
  /** Increments on each change. A lower version never replaces a higher one. */
  version: z.int(),
  status: rideStatusSchema,
  cityId: idSchema,
  category: categorySchema,
  passenger: ridePartySchema,
  driver: ridePartySchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  /** `pickup` and `destination` are null once the passenger's account is deleted. */
  pickup: addressSchema.nullable(),
  destination: addressSchema.nullable(),
  /** As quoted. */
  distanceM: z.int(),
  durationS: z.int(),
  /** As billed; set on completion. */
  actualDistanceM: z.int().nullable(),
  actualDurationS: z.int().nullable(),
  distanceSource: distanceSourceSchema.nullable(),
  estimatedFareCents: centsSchema,
  finalFareCents: centsSchema.nullable(),
  collectedFareCents: centsSchema.nullable(),
  paymentMethod: paymentMethodSchema,
  paymentConfirmed: z.boolean(),
  requestedAtMs: z.int(),
  acceptedAtMs: z.int().nullable(),
  arrivedAtMs: z.int().nullable(),
  startedAtMs: z.int().nullable(),
  endedAtMs: z.int().nullable(),
  closedAtMs: z.int().nullable(),
  cancelledBy: z.enum(['passenger', 'driver', 'system']).nullable(),
  cancelReason: cancelReasonSchema.nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

export const rideSnapshotSchema = z.object({
  ride: rideSchema,
  /** `route` and `tracking` are null before acceptance and after the ride ends. */
  route: trackingRouteSchema.nullable(),
  tracking: trackingUpdateSchema.nullable(),
});
export type RideSnapshot = z.infer<typeof rideSnapshotSchema>;

/** The fields of every outbox entry. A repeated `clientId` returns the first result. */
export const commandBaseSchema = z.object({
  clientId: idSchema,
  rideId: idSchema,
  /** The time of the tap. The server clamps it between the previous transition and receipt. */
  occurredAtMs: timestampMsSchema,
});

export const rideCommandSchema = z.discriminatedUnion('type', [
  commandBaseSchema.extend({ type: z.enum(['arrive', 'start', 'finish', 'reportUnpaid']) }),
  commandBaseSchema.extend({ type: z.literal('confirmPayment'), collectedFareCents: centsSchema }),
  // From a passenger on a started ride, `cancel` completes the ride at the distance so far.
  commandBaseSchema.extend({
    type: z.literal('cancel'),
    reason: partyCancelReasonSchema.optional(),
    comment: createTextSchema(MAX_COMMENT_LENGTH).optional(),
  }),
]);
export type RideCommand = z.infer<typeof rideCommandSchema>;

export const rideRoutes = {
  requestRide: defineRoute({
    method: 'post',
    path: '/rides',
    access: ['passenger'],
    body: z.object({
      clientId: idSchema,
      quoteId: idSchema,
      category: categorySchema,
      paymentMethod: paymentMethodSchema,
    }),
    response: rideSnapshotSchema,
  }),
  getRideSnapshot: defineRoute({
    method: 'get',
    path: '/rides/:rideId',
    access: roleSchema.options,
    allowsSuspended: true,
    params: rideParamsSchema,
    response: rideSnapshotSchema,
  }),
  /** The HTTP form of the `ride:command` event. */
  sendRideCommand: defineRoute({
    method: 'post',
    path: '/ride-commands',
    access: PARTY_ROLES,
    allowsSuspended: true,
    body: rideCommandSchema,
    response: rideSnapshotSchema,
  }),
};
