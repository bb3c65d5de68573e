import type { ErrorCode, ErrorDetails } from '@pertinho/shared';
import type { z } from 'zod';

/** A refusal that the user sees. `i18n/` holds the message of each code. */
export class AppError extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code: ErrorCode,
    readonly details: Omit<ErrorDetails, 'fields'> = {},
  ) {
    super(code);
  }
}

export class ValidationError extends AppError {
  constructor(readonly issues: Pick<z.core.$ZodIssue, 'path' | 'message'>[]) {
    super(400, 'VALIDATION_FAILED');
  }
}

export class UnauthenticatedError extends AppError {
  constructor(code: ErrorCode = 'UNAUTHENTICATED') {
    super(401, code);
  }
}

export class ForbiddenError extends AppError {
  constructor(code: ErrorCode = 'FORBIDDEN') {
    super(403, code);
  }
}

export class NotFoundError extends AppError {
  constructor() {
    super(404, 'NOT_FOUND');
  }
}

export class ConflictError extends AppError {
  constructor(code: ErrorCode) {
    super(409, code);
  }
}

export class UnprocessableError extends AppError {
  constructor(code: ErrorCode, details?: AppError['details']) {
    super(422, code, details);
  }
}

export class RateLimitError extends AppError {
  constructor(retryAfterMs: number, code: ErrorCode = 'RATE_LIMITED') {
    super(429, code, { retryAfterS: Math.ceil(retryAfterMs / 1000) });
  }
}
