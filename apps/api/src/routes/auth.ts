import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { endSession, refreshSession, signInWithCode } from '../services/auth/sessions';
import { sendSignInCode } from '../services/auth/signInCodes';
import type { MountRoute } from './contractRouter';

export function mountAuthRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.requestCode, ({ body, request, language }) =>
    sendSignInCode(context, { phone: body.phone, ipAddress: request.ip ?? 'unknown', language }),
  );
  mountRoute(apiRoutes.verifyCode, ({ body }) => signInWithCode(context, body));
  mountRoute(apiRoutes.refreshTokens, ({ body }) => refreshSession(context, body.refreshToken));
  mountRoute(apiRoutes.signOut, ({ caller }) => endSession(context, caller));
}
