import * as z from 'zod';
import { createTextSchema } from '../input/text';
import { userSchema, userStatusSchema } from './account';
import { MAX_SEARCH_TEXT_LENGTH } from './cities';
import {
  categorySchema,
  centsSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  partyRoleSchema,
  positionSchema,
  rideParamsSchema,
} from './common';
import { approvalSchema, driverProfileSchema } from './drivers';
import { ratingSchema } from './history';
import { MAX_COMMENT_LENGTH, rideSchema, rideSnapshotSchema } from './rides';
import { defineRoute } from './route';

export type OperatorErrorCode = 'APPLICATION_CHANGED' | 'LAST_OPERATOR';

const access = ['operator'] as const;
const reasonSchema = createTextSchema(MAX_COMMENT_LENGTH).min(1, 'REQUIRED');
const userParamsSchema = z.object({ userId: idSchema });
const alertParamsSchema = z.object({ alertId: idSchema });

const accountSchema = z.object({ user: userSchema, driverProfile: driverProfileSchema.nullable() });
export type Account = z.infer<typeof accountSchema>;

export const MAX_SEARCH_RADIUS_KM = 50;

export const fareRuleInputSchema = z.object({
  baseCents: centsSchema,
  perKmCents: centsSchema,
  perMinCents: centsSchema,
  // Fares are rounded to 10 centavos, which could take one below any other minimum.
  minimumCents: centsSchema.multipleOf(10, 'AMOUNT_NOT_ROUNDED'),
  searchRadiusKm: z
    .int('OUT_OF_RANGE')
    .min(1, 'OUT_OF_RANGE')
    .max(MAX_SEARCH_RADIUS_KM, 'OUT_OF_RANGE'),
  active: z.boolean(),
});

const fareRuleSchema = fareRuleInputSchema.extend({ cityId: idSchema, category: categorySchema });
export type FareRule = z.infer<typeof fareRuleSchema>;

/** An event that needs an operator. Its ride carries both names and phones until erasure. */
export const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(['emergency', 'lowRating', 'cancelledAfterStart', 'cancelledBeforeQueuedStart']),
  /** The party who raised the emergency, gave the rating, cancelled, or started a cancelled ride. */
  raisedBy: partyRoleSchema,
  createdAtMs: z.int(),
  handled: z.boolean(),
  ride: rideSchema,
  /** For `emergency`: the latest known position of the alerting user. */
  position: positionSchema.extend({ ts: z.int() }).nullable(),
  /** For `lowRating`. */
  rating: ratingSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** A ride with the details that only operators see. */
const rideReviewSchema = rideSnapshotSchema.extend({
  pathPolyline: z.string().nullable(),
  cancelComment: z.string().nullable(),
  passengerStatus: userStatusSchema,
  driverStatus: userStatusSchema.nullable(),
  ratingByPassenger: ratingSchema.nullable(),
  ratingByDriver: ratingSchema.nullable(),
});
export type RideReview = z.infer<typeof rideReviewSchema>;

export const operatorRoutes = {
  listDrivers: defineRoute({
    method: 'get',
    path: '/operator/drivers',
    access,
    query: pageQuerySchema.extend({ approval: approvalSchema }),
    response: createPageSchema(accountSchema).extend({
      countByApproval: z.record(approvalSchema, z.int()),
    }),
  }),
  /** `version` is that of the `DriverProfile` on the operator's screen. */
  approveDriver: defineRoute({
    method: 'post',
    path: '/operator/drivers/:userId/approval',
    access,
    params: userParamsSchema,
    body: z.object({ version: z.int32() }),
    response: accountSchema,
  }),
  rejectDriver: defineRoute({
    method: 'post',
    path: '/operator/drivers/:userId/rejection',
    access,
    params: userParamsSchema,
    body: z.object({ version: z.int32(), reason: reasonSchema }),
    response: accountSchema,
  }),
  listFareRules: defineRoute({
    method: 'get',
    path: '/operator/cities/:cityId/fare-rules',
    access,
    params: z.object({ cityId: idSchema }),
    response: z.array(fareRuleSchema),
  }),
  saveFareRule: defineRoute({
    method: 'put',
    path: '/operator/cities/:cityId/fare-rules/:category',
    access,
    params: z.object({ cityId: idSchema, category: categorySchema }),
    body: fareRuleInputSchema,
    response: fareRuleSchema,
  }),
  /** Emergencies first, then newest first. */
  listAlerts: defineRoute({
    method: 'get',
    path: '/operator/alerts',
    access,
    query: pageQuerySchema.extend({ state: z.enum(['open', 'handled']) }),
    response: createPageSchema(alertSchema).extend({ openCount: z.int() }),
  }),
  getAlert: defineRoute({
    method: 'get',
    path: '/operator/alerts/:alertId',
    access,
    params: alertParamsSchema,
    response: alertSchema,
  }),
  markAlertHandled: defineRoute({
    method: 'post',
    path: '/operator/alerts/:alertId/handling',
    access,
    params: alertParamsSchema,
    response: alertSchema,
  }),
  /** Matches a name, a phone or a plate, as people type them. */
  searchAccounts: defineRoute({
    method: 'get',
    path: '/operator/accounts',
    access,
    query: z.object({ text: createTextSchema(MAX_SEARCH_TEXT_LENGTH).min(1, 'REQUIRED') }),
    response: z.array(accountSchema),
  }),
  getAccount: defineRoute({
    method: 'get',
    path: '/operator/accounts/:userId',
    access,
    params: userParamsSchema,
    response: accountSchema,
  }),
  /** The other accounts with this one's phone or CPF, newest first. Deletion frees both. */
  listLinkedAccounts: defineRoute({
    method: 'get',
    path: '/operator/accounts/:userId/links',
    access,
    params: userParamsSchema,
    response: z.array(accountSchema),
  }),
  suspendAccount: defineRoute({
    method: 'post',
    path: '/operator/accounts/:userId/suspension',
    access,
    params: userParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: accountSchema,
  }),
  reinstateAccount: defineRoute({
    method: 'post',
    path: '/operator/accounts/:userId/reinstatement',
    access,
    params: userParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: accountSchema,
  }),
  /** Newest first. */
  listActiveRides: defineRoute({
    method: 'get',
    path: '/operator/rides',
    access,
    query: pageQuerySchema,
    response: createPageSchema(rideSnapshotSchema.omit({ route: true })).extend({
      activeCount: z.int(),
      /** When the page was read. The age of each `tracking` is measured from it. */
      serverTimeMs: z.int(),
    }),
  }),
  getRideReview: defineRoute({
    method: 'get',
    path: '/operator/rides/:rideId',
    access,
    params: rideParamsSchema,
    response: rideReviewSchema,
  }),
  endRide: defineRoute({
    method: 'post',
    path: '/operator/rides/:rideId/ending',
    access,
    params: rideParamsSchema,
    body: z.object({ action: z.enum(['cancel', 'finish']), reason: reasonSchema }),
    response: rideReviewSchema,
  }),
};
