import { translateFieldError, type ErrorResponse, type Language } from '@pertinho/shared';
import type { Logger } from 'pino';
import { MESSAGES_BY_ERROR_CODE } from '../i18n/errorMessages';
import { AppError, ValidationError } from './appErrors';

/** Returns `error` if it is a refusal. Logs any other error and returns INTERNAL_ERROR. */
export function toAppError(error: unknown, logger: Logger): AppError {
  if (error instanceof AppError) return error;
  logger.error({ err: error }, 'Unexpected error');
  return new AppError(500, 'INTERNAL_ERROR');
}

export function buildErrorResponse(error: AppError, language: Language): ErrorResponse {
  const { code, details } = error;
  const message = MESSAGES_BY_ERROR_CODE[code][language];
  if (!(error instanceof ValidationError)) return { error: { code, message, ...details } };

  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || 'body'] ??= translateFieldError(issue.message, language);
  }
  return { error: { code, message, fields } };
}
