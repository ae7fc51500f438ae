export interface Credentials {
  token: string;
  /** Called when the server no longer accepts the token. */
  onRejected: () => void;
}

export function headersFor({ token }: Credentials): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
