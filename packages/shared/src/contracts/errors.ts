import type { AccountErrorCode } from './account';
import type { AuthErrorCode } from './auth';
import type { DriverErrorCode } from './drivers';
import type { HistoryErrorCode } from './history';
import type { OperatorErrorCode } from './operator';
import type { QuoteErrorCode } from './quotes';
import type { OfferErrorCode } from './offers';
import type { RideErrorCode } from './rides';
import type { SafetyErrorCode } from './safety';

export type CommonErrorCode =
  | 'VALIDATION_FAILED'
  | 'UNAUTHENTICATED'
  | 'FORBIDDEN'
  | 'ACCOUNT_SUSPENDED'
  | 'NOT_FOUND'
  | 'PAYLOAD_TOO_LARGE'
  | 'RATE_LIMITED'
  | 'INTERNAL_ERROR';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | AuthErrorCode
  | DriverErrorCode
  | HistoryErrorCode
  | OfferErrorCode
  | OperatorErrorCode
  | QuoteErrorCode
  | RideErrorCode
  | SafetyErrorCode;

export interface ErrorDetails {
  /** Translated messages by dotted field path, such as `vehicle.plate`. */
  fields?: Record<string, string>;
  retryAfterS?: number;
  remainingAttemptCount?: number;
}

/** The body of a failed REST call and the acknowledgement of a refused socket event. */
export interface ErrorResponse {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}

/** Returns whether the same request can succeed later, in which case a queue must keep it. */
export function isRetryableErrorCode(code: ErrorCode): boolean {
  return code === 'UNAUTHENTICATED' || code === 'RATE_LIMITED' || code === 'INTERNAL_ERROR';
}
