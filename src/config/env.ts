import * as z from 'zod';

// Babel replaces the read with the variable's value when it builds the bundle.
declare const process: { env: { TAPRI_SERVER_URL?: string } };

const serverUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Set TAPRI_SERVER_URL to an https address when you build a release.',
});

export function releaseServerUrl(): string {
  return new URL(serverUrlSchema.parse(process.env.TAPRI_SERVER_URL)).origin;
}
