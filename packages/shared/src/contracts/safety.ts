import * as z from 'zod';
import { phoneSchema } from '../input/phone';
import { nameSchema } from '../input/text';
import { PARTY_ROLES, idSchema, positionSchema } from './common';
import { commandBaseSchema } from './rides';
import { defineRoute } from './route';

export type SafetyErrorCode = 'CONTACT_LIMIT_REACHED' | 'CONTACT_DUPLICATE' | 'CONTACT_OWN_PHONE';

export const MAX_TRUSTED_CONTACT_COUNT = 3;
export const POLICE_PHONE = '190';

export const trustedContactInputSchema = z.object({ name: nameSchema, phone: phoneSchema });

export const trustedContactSchema = z.object({ id: idSchema, name: z.string(), phone: z.string() });
export type TrustedContact = z.infer<typeof trustedContactSchema>;

const contactParamsSchema = z.object({ contactId: idSchema });

const emergencyCommandSchema = commandBaseSchema.extend({
  // An unusable position must not cost the alert.
  position: positionSchema.nullable().catch(null),
});
export type EmergencyCommand = z.infer<typeof emergencyCommandSchema>;

/** An alert, as the user who raised it sees it. */
export const emergencyReceiptSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  createdAtMs: z.int(),
  /** Until then the phone uploads its position for the live link. */
  linkExpiresAtMs: z.int(),
  /** How many trusted contacts are sent an SMS. It is 0 past the per-user limit. */
  notifiedContactCount: z.int(),
});
export type EmergencyReceipt = z.infer<typeof emergencyReceiptSchema>;

export const safetyRoutes = {
  /** The HTTP form of the `emergency:alert` event. */
  raiseEmergency: defineRoute({
    method: 'post',
    path: '/emergencies',
    access: PARTY_ROLES,
    allowsSuspended: true,
    body: emergencyCommandSchema,
    response: emergencyReceiptSchema,
  }),
  /** Expires the live links of the caller's alerts. */
  stopEmergencyLinks: defineRoute({
    method: 'delete',
    path: '/emergency-links',
    access: PARTY_ROLES,
    allowsSuspended: true,
  }),
  // `GET /me/state` lists the contacts, and each change answers with the new list.
  addTrustedContact: defineRoute({
    method: 'post',
    path: '/trusted-contacts',
    access: PARTY_ROLES,
    body: trustedContactInputSchema,
    response: z.array(trustedContactSchema),
  }),
  updateTrustedContact: defineRoute({
    method: 'put',
    path: '/trusted-contacts/:contactId',
    access: PARTY_ROLES,
    params: contactParamsSchema,
    body: trustedContactInputSchema,
    response: z.array(trustedContactSchema),
  }),
  deleteTrustedContact: defineRoute({
    method: 'delete',
    path: '/trusted-contacts/:contactId',
    access: PARTY_ROLES,
    params: contactParamsSchema,
    response: z.array(trustedContactSchema),
  }),
};
