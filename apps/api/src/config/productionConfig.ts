import { z } from 'zod';
import { configSchema } from './config';
import { parseEnvironment } from './environment';
import { smsGatewayConfigSchema } from './smsGatewayConfig';

// Share links carry a live position, so only a trial on the machine itself may use plain HTTP.
const SECURE_ORIGIN = /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$)/;

const productionConfigSchema = configSchema
  .extend({
    PUBLIC_URL: configSchema.shape.PUBLIC_URL.pipe(
      z.string().regex(SECURE_ORIGIN, 'must use https'),
    ),
  })
  .and(smsGatewayConfigSchema);

export function loadProductionConfig(environment: NodeJS.ProcessEnv) {
  return parseEnvironment(productionConfigSchema, environment);
}
