import * as z from 'zod';
import { userSchema } from './account';
import { messageSchema } from './chat';
import { idSchema } from './common';
import { driverProfileSchema } from './drivers';
import { offerSchema } from './offers';
import { rideSnapshotSchema } from './rides';
import { defineRoute } from './route';
import { emergencyReceiptSchema, trustedContactSchema } from './safety';

/** All that a phone needs after a cold start, a reconnection or a return to the foreground. */
export const userStateSchema = z.object({
  serverTimeMs: z.int(),
  /** Null until the number completes `POST /me/registration`. */
  user: userSchema.nullable(),
  /** Null until a driver submits the application. */
  driverProfile: driverProfileSchema.nullable(),
  /**
   * The caller's open ride: not ended for a passenger, not closed for a driver. With none open, it
   * is the ride `knownRideId`, so that the phone learns how that ride ended.
   */
  snapshot: rideSnapshotSchema.nullable(),
  /** The chat of the ride in `snapshot`, oldest first. */
  messages: z.array(messageSchema),
  /** The passenger's active share link. */
  shareUrl: z.string().nullable(),
  offer: offerSchema.nullable(),
  /** The caller's latest alert whose live link has not expired. */
  emergency: emergencyReceiptSchema.nullable(),
  trustedContacts: z.array(trustedContactSchema),
  /** Whom a suspended or rejected user contacts. */
  supportPhone: z.string(),
});
export type UserState = z.infer<typeof userStateSchema>;

export const stateRoutes = {
  getUserState: defineRoute({
    method: 'get',
    path: '/me/state',
    access: 'signedIn',
    allowsSuspended: true,
    query: z.object({ knownRideId: idSchema.optional() }),
    response: userStateSchema,
  }),
};
