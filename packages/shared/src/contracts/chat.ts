import * as z from 'zod';
import { createTextSchema } from '../input/text';
import { PARTY_ROLES, idSchema, rideParamsSchema, roleSchema } from './common';
import { commandBaseSchema } from './rides';
import { defineRoute } from './route';

export const MAX_MESSAGE_LENGTH = 500;

const chatCommandSchema = commandBaseSchema.extend({
  text: createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'REQUIRED'),
});
export type ChatCommand = z.infer<typeof chatCommandSchema>;

export const messageSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  rideId: idSchema,
  senderId: idSchema,
  text: z.string(),
  sentAtMs: z.int(),
});
export type Message = z.infer<typeof messageSchema>;

export const chatRoutes = {
  /** Oldest first. */
  listMessages: defineRoute({
    method: 'get',
    path: '/rides/:rideId/messages',
    access: roleSchema.options,
    allowsSuspended: true,
    params: rideParamsSchema,
    response: z.array(messageSchema),
  }),
  /** The HTTP form of the `chat:send` event. */
  sendMessage: defineRoute({
    method: 'post',
    path: '/messages',
    access: PARTY_ROLES,
    allowsSuspended: true,
    body: chatCommandSchema,
    response: messageSchema,
  }),
};
