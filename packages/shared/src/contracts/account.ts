import * as z from 'zod';
import { nameSchema } from '../input/text';
import { citySchema } from './cities';
import { idSchema, partyRoleSchema, photoUrlSchema, roleSchema } from './common';
import { defineRoute } from './route';

export type AccountErrorCode =
  | 'ACCOUNT_NOT_FOUND'
  | 'ALREADY_REGISTERED'
  | 'CITY_UNAVAILABLE'
  | 'PROFILE_LOCKED'
  | 'PHOTO_INVALID'
  | 'PHOTO_TOO_LARGE';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const userStatusSchema = z.enum(['active', 'suspended', 'deleted']);
export type UserStatus = z.infer<typeof userStatusSchema>;

/** An account, as its owner and operators see it. */
export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string(),
  photoUrl: photoUrlSchema.nullable(),
  role: roleSchema,
  /** Null for an operator, who serves every city. */
  city: citySchema.nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  status: userStatusSchema,
  suspensionReason: z.string().nullable(),
  createdAtMs: z.int(),
});
export type User = z.infer<typeof userSchema>;

export const registrationSchema = z.object({
  role: partyRoleSchema,
  name: nameSchema,
  cityId: idSchema,
});

export const photoKindSchema = z.enum(['face', 'licence', 'vehicle']);
export type PhotoKind = z.infer<typeof photoKindSchema>;

export const photoSchema = z.object({ id: idSchema, url: photoUrlSchema });
export type Photo = z.infer<typeof photoSchema>;

export const accountRoutes = {
  registerUser: defineRoute({
    method: 'post',
    path: '/me/registration',
    access: 'signedIn',
    body: registrationSchema,
    response: userSchema,
  }),
  updateProfile: defineRoute({
    method: 'patch',
    path: '/me',
    access: roleSchema.options,
    body: z.object({ name: nameSchema, photoId: idSchema, cityId: idSchema }).partial(),
    response: userSchema,
  }),
  /** The body is multipart/form-data with one file in the field `photo`. */
  uploadPhoto: defineRoute({
    method: 'post',
    path: '/photos',
    access: roleSchema.options,
    query: z.object({ kind: photoKindSchema }),
    response: photoSchema,
  }),
  /** Answers with a JPEG. */
  getPhoto: defineRoute({
    method: 'get',
    path: '/photos/:photoId',
    access: roleSchema.options,
    allowsSuspended: true,
    params: z.object({ photoId: idSchema }),
  }),
};
