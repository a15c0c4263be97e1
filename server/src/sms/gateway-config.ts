import * as z from 'zod';

const DEFAULT_PORTS = { starttls: 587, tls: 465, none: 25 } as const;

/** `{digits}` is the number without its plus sign, and `{e164}` the number with it. */
export function buildGatewayAddress(addressTemplate: string, phone: string): string {
  return addressTemplate.replace('{digits}', phone.slice(1)).replace('{e164}', phone);
}

const gatewayEnvironmentSchema = z
  .object({
    SMTP_HOST: z.string(),
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_TIMEOUT_MS: z.coerce.number().int().min(100).max(30_000).default(15_000),
    SMS_FROM_ADDRESS: z.email(),
    SMS_ADDRESS_TEMPLATE: z
      .string()
      .regex(
        /^[\w.+-]*\{(digits|e164)\}[\w.+-]*@[\w.-]+$/,
        'Expected an address with {digits} or {e164}, such as {digits}@sms.example.org',
      ),
    SMS_REPORT_SECRET: z.string().min(32).optional(),
  })
  .refine((values) => (values.SMTP_USER === undefined) === (values.SMTP_PASSWORD === undefined), {
    path: ['SMTP_PASSWORD'],
    error: 'Set both SMTP_USER and SMTP_PASSWORD, or neither',
  });

export interface GatewayConfig {
  host: string;
  port: number;
  security: keyof typeof DEFAULT_PORTS;
  credentials: { user: string; pass: string | undefined } | undefined;
  timeoutMs: number;
  fromAddress: string;
  addressTemplate: string;
  /** Undefined when the gateway sends no delivery reports. */
  reportSecret: string | undefined;
}

/** Returns null when no gateway variable is set, and throws when only some are. */
export function parseGatewayConfig(
  environment: Record<string, string | undefined>,
): GatewayConfig | null {
  const entries = Object.entries(environment).filter(
    ([name, value]) => name in gatewayEnvironmentSchema.shape && value,
  );
  if (entries.length === 0) return null;

  const { data: values, error } = gatewayEnvironmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`Invalid SMS gateway configuration:\n${z.prettifyError(error)}`);
  return {
    host: values.SMTP_HOST,
    port: values.SMTP_PORT ?? DEFAULT_PORTS[values.SMTP_SECURITY],
    security: values.SMTP_SECURITY,
    credentials: values.SMTP_USER
      ? { user: values.SMTP_USER, pass: values.SMTP_PASSWORD }
      : undefined,
    timeoutMs: values.SMTP_TIMEOUT_MS,
    fromAddress: values.SMS_FROM_ADDRESS,
    addressTemplate: values.SMS_ADDRESS_TEMPLATE,
    reportSecret: values.SMS_REPORT_SECRET,
  };
}
