import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './utils/OperatorError';

export interface Settings {
  port: number;
  host: string;
  /** An origin, with no closing slash. */
  publicUrl: string;
  dataDir: string;
  /** Every photo file lives under this folder, which is what a backup copies and several servers share. */
  photoDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  carrierWebhookSecret: string | undefined;
  /** False, a number of proxies, or their addresses. */
  trustProxy: false | number | string[];
  allowTestPayments: boolean;
  rateLimitFactor: number;
  /** The phone apps that /.well-known vouches for. */
  appId: string;
  appleTeamId: string | undefined;
  androidFingerprints: string[];
  metricsToken: string | undefined;
  logLevel: string;
  /** The Expo server's sign-in return address. Only the `phone` script sets it; no variable does. */
  expoRedirectUri?: string;
}

const urlOf = (protocol: RegExp, example: string): z.ZodURL => z.url({ protocol, error: `must be an address such as ${example}` });
const isSubnet = (text: string): boolean => isIP(text.trim().replace(/\/\d{1,3}$/, '')) !== 0;

const trustProxy = z
  .string()
  .transform(text => (text === 'true' ? '1' : text === 'false' ? '0' : text))
  .refine(
    text => /^\d$/.test(text) || text.split(',').every(isSubnet),
    'must be the number of proxies in front, or a list of their addresses'
  )
  .transform(text => (/^\d$/.test(text) ? Number(text) || (false as const) : text.split(',').map(subnet => subnet.trim())));

const variables = z.object({
  PORT: z.coerce
    .number('must be a number')
    .refine(port => Number.isInteger(port) && port > 0 && port < 65_536, 'must be from 1 to 65535')
    .default(3000),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PUBLIC_URL: urlOf(/^https?$/, 'https://shoes.example.org')
    .pipe(z.string().refine(url => new URL(url).href === `${new URL(url).origin}/`, 'must have no path, query or user name'))
    .transform(url => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/outgrown')
    .optional(),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  CARRIER_WEBHOOK_SECRET: z.string().optional(),
  TRUST_PROXY: trustProxy.default(false),
  ALLOW_TEST_PAYMENTS: z.stringbool('must be 1 or 0').default(false),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
  APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an id such as org.example.shoes')
    .default('app.outgrown'),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform(text => text.toUpperCase().split(/\s*,\s*/))
    .refine(
      prints => prints.every(print => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(print)),
      'must be SHA-256 fingerprints such as AB:CD:..., with commas between'
    )
    .default([]),
  METRICS_TOKEN: z
    .string()
    .regex(/^\S{16,512}$/, 'must have 16 characters or more, and no spaces')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent').default('info'),
});

export const SETTING_NAMES = Object.keys(variables.shape);

/** A variable that is set but blank counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = variables.safeParse(Object.fromEntries(SETTING_NAMES.map(name => [name, environment[name]?.trim() || undefined])));
  if (!parsed.success) throw new OperatorError(parsed.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join(' '));
  const values = parsed.data;
  const dataDir = path.resolve(values.DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL ?? new URL(`http://localhost:${values.PORT}`).origin,
    dataDir,
    photoDir: path.join(dataDir, 'photos'),
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    carrierWebhookSecret: values.CARRIER_WEBHOOK_SECRET,
    trustProxy: values.TRUST_PROXY,
    allowTestPayments: values.ALLOW_TEST_PAYMENTS,
    rateLimitFactor: values.RATE_LIMIT_FACTOR,
    appId: values.APP_ID,
    appleTeamId: values.APPLE_TEAM_ID,
    androidFingerprints: values.ANDROID_CERT_SHA256,
    metricsToken: values.METRICS_TOKEN,
    logLevel: values.LOG_LEVEL,
  };
}
