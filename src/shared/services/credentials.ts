import { APP_VERSION_HEADER, type ErrorCode } from '@tapri/contract';

/** Who is calling the server. */
export interface Credentials {
  /** Missing before sign-in. */
  token?: string;
  appVersion: string;
  /** Hears each refusal, among them those of the token and of this version of the app. */
  onRefused?: (code: ErrorCode) => void;
}

export function headersFor({ token, appVersion }: Credentials): Record<string, string> {
  return { [APP_VERSION_HEADER]: appVersion, ...(token && { Authorization: `Bearer ${token}` }) };
}
