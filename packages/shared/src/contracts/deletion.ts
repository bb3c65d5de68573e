import { codeVerificationSchema } from './auth';
import { defineRoute } from './route';

/** Erasure waits this long after the user's last ride, so that a late alert has its evidence. */
export const ERASURE_DELAY_DAYS = 7;

/** Erasure waits this long after the request if the user is suspended or a ride had an emergency. */
export const EXTENDED_ERASURE_DELAY_DAYS = 29;

export const deletionRoutes = {
  deleteAccount: defineRoute({
    method: 'delete',
    path: '/me',
    access: 'signedIn',
    allowsSuspended: true,
  }),
  /** Serves the public deletion page. The code comes from `POST /auth/code`. */
  deleteAccountByCode: defineRoute({
    method: 'post',
    path: '/account-deletions',
    access: 'public',
    body: codeVerificationSchema,
  }),
};
