import { createHmac } from 'node:crypto';

import type { IceServer } from '@tapri/contract';

// A change of network makes a new allocation, so the credential has to outlast a long call.
const CREDENTIAL_SECONDS = 4 * 60 * 60;

/** The operator's own coturn, and the `static-auth-secret` that it shares with this server. */
export interface TurnServer {
  urls: string[];
  secret: string;
}

/** Follows coturn's `use-auth-secret` scheme: the name holds the expiry, and the password signs it. */
export function iceServersFor(memberId: string, turn?: TurnServer): IceServer[] {
  if (!turn) return [];

  const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_SECONDS}:${memberId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');

  return [{ urls: turn.urls, username, credential }];
}
