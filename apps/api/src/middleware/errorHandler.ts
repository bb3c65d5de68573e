import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { AppError, NotFoundError, ValidationError } from '../errors/appErrors';
import { buildErrorResponse, toAppError } from '../errors/errorResponse';
import { getRequestLanguage } from './language';

/** Converts a 4xx error that Express or its body parser raised. Returns any other error as is. */
function convertExpressError(error: Error & { status?: number }): Error {
  if (error.status === undefined || error.status >= 500) return error;
  if (error.status === 404) return new NotFoundError();
  if (error.status === 413) return new AppError(413, 'PAYLOAD_TOO_LARGE');
  return new ValidationError([
    { path: [error instanceof URIError ? 'path' : 'body'], message: 'INVALID' },
  ]);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, request, response, _next) => {
    const appError = toAppError(convertExpressError(error), logger);
    const { retryAfterS } = appError.details;
    if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
    response
      .status(appError.httpStatus)
      .json(buildErrorResponse(appError, getRequestLanguage(request)));
  };
}
