import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppContext } from './context';
import { NotFoundError } from './errors/appErrors';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createApiRouter } from './routes';
import { createBaseMapRouter } from './routes/baseMap';
import { createPageRouter } from './routes/pages';
import { consumeRateLimit } from './services/rateLimits';

const MAX_BODY_SIZE = '64kb';

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const ipLimiter = new RateLimiterMemory({ points: config.IP_REQUESTS_PER_MINUTE, duration: 60 });
  const app = express();

  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // The web pages set their own policy. On JSON it would only cost mobile data.
  app.use(helmet({ contentSecurityPolicy: false }));
  if (config.CORS_ORIGIN) app.use(cors({ origin: config.CORS_ORIGIN, maxAge: 3600 }));
  app.use(async (request, _response, next) => {
    await consumeRateLimit(ipLimiter, request.ip ?? 'unknown');
    next();
  });
  app.use(compression());
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  app.use(createApiRouter(context));
  app.use(createBaseMapRouter(context));
  app.use(createPageRouter(context));

  app.use(() => {
    throw new NotFoundError();
  });
  app.use(createErrorHandler(logger));
  return app;
}
