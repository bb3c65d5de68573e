import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never its URL, which can hold a token, an address or coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route: unknown = request.route?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'Request',
      );
    });
    next();
  };
}
