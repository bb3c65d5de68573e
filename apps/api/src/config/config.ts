import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;

const countSchema = z.coerce.number().int().min(0);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
// Express would read a hop count such as "1" as the address 0.0.0.1, and so trust no proxy.
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'must be a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

/** The variables that the administration commands need. */
export const storageConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  TILES_DIRECTORY: z.string().default('tiles'),
});

export const configSchema = storageConfigSchema.extend({
  DATABASE_POOL_SIZE: countSchema.min(4).default(12),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: countSchema.max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  TRUSTED_PROXIES: proxyListSchema.default('loopback'),
  CORS_ORIGIN: z.string().optional(),
  TOKEN_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      `must be at least ${MIN_SECRET_LENGTH} random characters; use: openssl rand -base64 32`,
    ),
  COMPANY_NAME: z.string(),
  SUPPORT_PHONE: z.e164('must be in E.164 form, such as +556432220000'),
  RETENTION_DAYS: countSchema.min(1).default(90),
  DAILY_UNREGISTERED_CODE_LIMIT: countSchema.default(1_000),
  IP_REQUESTS_PER_MINUTE: countSchema.min(1).default(6_000),
  SOCKET_PING_INTERVAL_S: countSchema.min(1).max(900).default(240),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.output<typeof configSchema>;
