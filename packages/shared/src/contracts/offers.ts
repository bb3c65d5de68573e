import * as z from 'zod';
import { addressSchema } from './cities';
import { categorySchema, centsSchema, idSchema, paymentMethodSchema } from './common';
import { rideSnapshotSchema } from './rides';
import { defineRoute } from './route';

export type OfferErrorCode = 'OFFER_UNAVAILABLE';

/** A ride proposed to one driver. It omits the passenger's name and phone. */
export const offerSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  sentAtMs: z.int(),
  expiresAtMs: z.int(),
  category: categorySchema,
  paymentMethod: paymentMethodSchema,
  estimatedFareCents: centsSchema,
  passengerRatingAvg: z.number().nullable(),
  pickup: addressSchema,
  destination: addressSchema,
  /** From the driver to the pickup. */
  pickupDistanceM: z.int(),
  pickupEtaS: z.int(),
  /** From the pickup to the destination. */
  polyline: z.string(),
  distanceM: z.int(),
  durationS: z.int(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offerRoutes = {
  /** The HTTP form of the `offer:respond` event. `snapshot` is null after a decline. */
  respondToOffer: defineRoute({
    method: 'post',
    path: '/offer-responses',
    access: ['driver'],
    body: z.object({ offerId: idSchema, response: z.enum(['accepted', 'declined']) }),
    response: z.object({ snapshot: rideSnapshotSchema.nullable() }),
  }),
};
