import { pickBy } from 'es-toolkit';
import { Client } from 'pg';
import { coerce } from 'semver';
import * as z from 'zod';

import { smsRequestSchema, smsRulesSchema } from './smsSettings';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]', '::1'];

export function isLoopback(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

/** An address with TLS, which only loopback may do without. */
function secureUrlSchema(plain: 'http' | 'redis'): z.ZodURL {
  return z
    .url({ protocol: new RegExp(`^${plain}s?$`), abort: true })
    .refine(
      url => url.startsWith(`${plain}s:`) || isLoopback(url),
      `must use ${plain}s, except on loopback`,
    );
}

function isSecureDatabase(url: string): boolean {
  const { host, ssl } = new Client(url);

  return Boolean(ssl) || LOOPBACK_HOSTS.includes(host) || host.startsWith('/');
}

const portSchema = z.coerce.number().int().min(1).max(65_535);
const secretSchema = z.string().min(32, 'must have at least 32 characters');

export const appVersionSchema = z
  .string()
  .trim()
  .regex(/^v?\d{1,9}(\.\d{1,9}){0,2}$/, 'must look like 1.2.0')
  .transform(version => coerce(version, { loose: true })?.version);

const turnUrlsSchema = z
  .string()
  .transform(urls => urls.split(',').map(url => url.trim()))
  .pipe(z.array(z.string().regex(/^(stun|turn)s?:[^\s/]+$/, 'must look like turn:host:3478')));

const folderSchema = z.object({ MEDIA_DIR: z.string() });

const s3Schema = z.object({
  S3_URL: secureUrlSchema('http'),
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const databaseSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, abort: true })
    .refine(isSecureDatabase, 'must have ?sslmode=verify-full, except on loopback'),
});

const fingerprintsSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    list => list.split(',').every(one => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one.trim())),
    'must be SHA-256 fingerprints such as AB:01:…, with commas between them',
  );

const storeUrlSchema = z.url({ protocol: /^https$/ });

/** What the public pages say about whoever runs this server. */
export const operatorSchema = z
  .object({
    OPERATOR_NAME: z.string(),
    OPERATOR_ADDRESS: z.string(),
    SUPPORT_EMAIL: z.email(),
    GRIEVANCE_OFFICER: z.string(),
    GRIEVANCE_EMAIL: z.email(),
    PLAY_STORE_URL: storeUrlSchema,
    APP_STORE_URL: storeUrlSchema,
    ANDROID_CERT_FINGERPRINTS: fingerprintsSchema,
    APPLE_TEAM_ID: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits'),
  })
  .partial();

const serverSchema = databaseSchema
  .extend({
    ...operatorSchema.shape,
    ...smsRulesSchema.shape,
    ...smsRequestSchema.shape,
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    METRICS_PORT: portSchema.optional(),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
    REDIS_URL: secureUrlSchema('redis').optional(),
    MIN_APP_VERSION: appVersionSchema.optional(),
    CODE_SECRET: secretSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    SMS_GATEWAY_URL: secureUrlSchema('http'),
    SMS_GATEWAY_TOKEN: z.string(),
    PLACES_FILE: z.string().optional(),
    OPEN_METEO_URL: secureUrlSchema('http').optional(),
    TURN_URLS: turnUrlsSchema.optional(),
    TURN_SECRET: secretSchema.optional(),
  })
  .refine(settings => !settings.TURN_URLS === !settings.TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'must be set together with TURN_URLS',
  });

export type OperatorSettings = z.infer<typeof operatorSchema>;
export type S3Settings = z.infer<typeof s3Schema>;
export type StoreSettings = S3Settings | z.infer<typeof folderSchema>;
export type Settings = z.infer<typeof serverSchema> & StoreSettings;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return read(serverSchema, environment);
}

/** The few settings that operator commands need. */
export function readStorageSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof databaseSchema> & StoreSettings {
  return read(databaseSchema, environment);
}

export function readCodeSecret(environment: NodeJS.ProcessEnv): string {
  return read(z.object({ CODE_SECRET: secretSchema }), environment).CODE_SECRET;
}

/** Throws one error that names every setting that is missing or wrong. An empty one is unset. */
function read<Own>(schema: z.ZodType<Own>, environment: NodeJS.ProcessEnv): Own & StoreSettings {
  const given = pickBy(environment, Boolean);
  const usesS3 = Object.keys(s3Schema.shape).some(name => name in given);

  const settings = schema.and(usesS3 ? s3Schema : folderSchema).safeParse(given, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (settings.success) return settings.data;

  const problems = settings.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(['Check these settings:', ...problems].join('\n'));
}
