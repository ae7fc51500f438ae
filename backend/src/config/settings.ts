import * as z from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopback(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(url => url.startsWith('https:') || isLoopback(url), 'must use https, except on loopback');

const turnUrlsSchema = z
  .string()
  .transform(urls => urls.split(',').map(url => url.trim()))
  .pipe(z.array(z.string().regex(/^(stun|turn)s?:[^\s/]+$/, 'must look like turn:host:3478')));

/** An optional setting. An empty value counts as none. */
function unlessEmpty<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.preprocess(value => value || undefined, schema.optional());
}

const storageSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  MEDIA_DIR: z.string().min(1),
});

const settingsSchema = storageSettingsSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(1).max(65_535).default(4000),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
    CODE_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    SMS_GATEWAY_URL: secureUrlSchema,
    SMS_GATEWAY_TOKEN: z.string().min(1),
    OPEN_METEO_URL: unlessEmpty(secureUrlSchema),
    TURN_URLS: unlessEmpty(turnUrlsSchema),
    TURN_SECRET: unlessEmpty(z.string().min(32, 'must have at least 32 characters')),
  })
  .refine(settings => !settings.TURN_URLS === !settings.TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'must be set together with TURN_URLS',
  });

export function readSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  return read(settingsSchema, environment);
}

/** The few settings that operator commands need. */
export function readStorageSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof storageSettingsSchema> {
  return read(storageSettingsSchema, environment);
}

/** Throws one error that names every setting that is missing or wrong. */
function read<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const settings = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (settings.success) return settings.data;

  const problems = settings.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(['Check these settings:', ...problems].join('\n'));
}
