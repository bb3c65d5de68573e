import { z } from 'zod';
import { rideParamsSchema } from './common';
import { defineRoute } from './route';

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
};
