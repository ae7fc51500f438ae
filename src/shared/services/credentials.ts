export interface Credentials {
  token: string;
  /** Called when the server no longer accepts the token. */
  onRejected: () => void;
}
