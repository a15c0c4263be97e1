import * as z from 'zod';

import { type GatewayConfig, parseGatewayConfig } from './sms/gateway-config';

/**
 * A page of this many records, in which a child counts as two, downloads within the phone's 15 s
 * timeout at 50 kbit/s.
 */
export const DEFAULT_PULL_PAGE_SIZE = 900;

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected an address such as postgres://user:password@host:5432/kula',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** The number of reverse proxies that append to X-Forwarded-For. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** For each session, in each process. */
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
  /** For each address, in each process. A language pack is about 2,000 such requests. */
  MAX_ANONYMOUS_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
  /** False makes this process serve requests only: it sends no SMS and queues no reminder. */
  RUN_JOBS: z.stringbool().default(true),
  PULL_PAGE_SIZE: z.coerce.number().int().min(1).default(DEFAULT_PULL_PAGE_SIZE),
  /** The origin of the browser preview. Phones need none. */
  CORS_ORIGIN: z.url().optional(),
});

export type Config = z.infer<typeof environmentSchema> & { smsGateway: GatewayConfig | null };

/** Treats an empty variable as unset. Throws an error that names each invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return { ...result.data, smsGateway: parseGatewayConfig(environment) };
}
