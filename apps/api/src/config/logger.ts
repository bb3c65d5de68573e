import { pino, type Logger } from 'pino';
import type { Config } from './config';

// An error's other properties can hold personal data: PostgreSQL puts row values in `detail`.
function serializeError(error: Error & { code?: unknown }) {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
