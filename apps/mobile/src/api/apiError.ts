import { isRetryableErrorCode, type ErrorCode, type ErrorDetails } from '@pertinho/shared';
import { i18n } from '../translations';

/** Failures that the phone detects by itself. */
type ClientErrorCode =
  | 'NETWORK_ERROR'
  | 'SIGNED_OUT'
  | 'NO_CURRENT_RIDE'
  | 'SIGN_OUT_RIDE_ACTIVE'
  | 'OUTBOX_NOT_EMPTY'
  | 'LOCATION_DENIED'
  | 'LOCATION_APPROXIMATE'
  | 'GPS_OFF'
  | 'LOCATION_TASK_FAILED';

/** A failed action. `message` is translated and can be shown to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode | ClientErrorCode;
  readonly details: ErrorDetails;

  constructor({ code, message, ...details }: Pick<ApiError, 'code' | 'message'> & ErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function createClientError(code: ClientErrorCode): ApiError {
  return new ApiError({ code, message: i18n.t(`notifications.errors.${code}`) });
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether `error` is a final answer, so that sending the same request again is useless. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'NETWORK_ERROR') return false;
  return !isRetryableErrorCode(error.code as ErrorCode);
}

/** Returns a translated sentence for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('notifications.errors.UNEXPECTED');
}
