import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { pickBy } from 'es-toolkit';
import * as z from 'zod';

import { appVersionSchema } from '../src/config/settings';

export const DEV_CODE_SECRET = 'a secret that is for development only';

const ENV_FILE = path.join(__dirname, '../../.env');

// `process.loadEnvFile` would miss the copy of `process.env` that Jest gives a test file.
if (existsSync(ENV_FILE)) {
  Object.assign(process.env, { ...parseEnv(readFileSync(ENV_FILE, 'utf8')), ...process.env });
}

/** The settings of everything that runs on a developer's machine. `.env.example` lists them. */
export const devSettings = z
  .object({
    DATABASE_URL: z.string().default(`postgres://${userInfo().username}@localhost:5432/tapri`),
    MEDIA_DIR: z.string().default(path.join(__dirname, '../.media')),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().default(4000),
    MIN_APP_VERSION: appVersionSchema.optional(),
    METRO_PORT: z.coerce.number().default(8081),
    PREVIEW_PORT: z.coerce.number().default(5173),
  })
  .parse(pickBy(process.env, Boolean));
