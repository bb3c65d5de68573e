import * as z from 'zod';
import { phoneSchema } from '../input/phone';
import { userSchema } from './account';
import { defineRoute } from './route';

export type AuthErrorCode =
  | 'CODE_INCORRECT'
  | 'CODE_EXPIRED'
  | 'CODE_RATE_LIMITED'
  | 'PHONE_LOCKED'
  | 'REGISTRATION_UNAVAILABLE'
  | 'SMS_UNAVAILABLE'
  | 'REFRESH_TOKEN_INVALID';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeVerificationSchema = z.object({
  phone: phoneSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH, 'CODE_FORMAT').regex(/^\d+$/, 'CODE_FORMAT'),
});

const tokensSchema = z.object({
  accessToken: z.string(),
  accessTokenExpiresAtMs: z.int(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const authRoutes = {
  requestCode: defineRoute({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: z.object({ phone: phoneSchema }),
    response: z.object({ resendAfterS: z.int() }),
  }),
  /** `user` is null until the number completes `POST /me/registration`. */
  verifyCode: defineRoute({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeVerificationSchema,
    response: tokensSchema.extend({ user: userSchema.nullable() }),
  }),
  refreshTokens: defineRoute({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokensSchema,
  }),
  signOut: defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    access: 'signedIn',
    allowsSuspended: true,
  }),
};
