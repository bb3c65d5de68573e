import { apiRoutes } from '@pertinho/shared';
import { ApiError } from '../../api/apiError';
import { useAppClient } from '../../hooks/AppClientContext';

const RESEND_INTERVAL_S = 60;

/** Returns a function that has a code sent to a phone and resolves to the time of the next resend. */
export function useCodeRequest() {
  const { callRoute, getNowMs } = useAppClient();

  return async function requestCode(phone: string): Promise<number> {
    try {
      const { resendAfterS } = await callRoute(apiRoutes.requestCode, { body: { phone } });
      return getNowMs() + resendAfterS * 1000;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'CODE_RATE_LIMITED') throw error;
      const { retryAfterS = Infinity } = error.details;
      if (retryAfterS > RESEND_INTERVAL_S) throw error;
      // A code went out within the last minute and is still valid.
      return getNowMs() + retryAfterS * 1000;
    }
  };
}
