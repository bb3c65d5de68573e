import * as z from 'zod';
import { PARTY_ROLES, idSchema } from './common';
import { offerSchema } from './offers';
import { defineRoute } from './route';
import { trackingUpdateSchema } from './tracking';

export const SAMPLE_INTERVAL_MS = 5_000;
export const MAX_SAMPLE_BATCH_SIZE = 200;

/** Sent after the samples are committed. The phone then deletes them from its queue. */
export const sampleAcknowledgementSchema = z.object({
  serverTimeMs: z.int(),
  /** The latest update of the driver's ride. Sending it here saves a packet for each sample. */
  tracking: trackingUpdateSchema.optional(),
});

export const locationRoutes = {
  /** Takes a backlog, and live samples while the socket is down. */
  uploadSamples: defineRoute({
    method: 'post',
    path: '/locations',
    access: PARTY_ROLES,
    allowsSuspended: true,
    // Each sample is validated on its own, so that an invalid one cannot block the phone's queue.
    body: z.object({ samples: z.array(z.unknown()).max(MAX_SAMPLE_BATCH_SIZE) }),
    response: sampleAcknowledgementSchema.extend({
      rejections: z.array(z.object({ index: z.int(), reason: z.string() })),
      offer: offerSchema.nullable(),
      /** The caller's open ride. A difference from the phone's copy calls for `GET /me/state`. */
      ride: z.object({ id: idSchema, version: z.int(), messageCount: z.int() }).nullable(),
    }),
  }),
};
