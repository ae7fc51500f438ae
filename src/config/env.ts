// Babel replaces the read with the variable's value. Metro builds no release unless it is https.
declare const process: { env: { TAPRI_SERVER_URL: string } };

export function releaseServerUrl(): string {
  return new URL(process.env.TAPRI_SERVER_URL).origin;
}
