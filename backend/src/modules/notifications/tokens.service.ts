import type { DeviceToken } from '@tapri/contract';
import { inArray } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import type { Database } from '../../db/database';
import { inGroups } from '../../db/inGroups';
import { violates } from '../../db/rows';
import { Refusal } from '../../errors';
import { hashToken, type Session } from '../auth/sessions.service';
import { deviceTokens, UNIQUE_TOKEN } from './notifications.tables';

export type RegisteredDevice = typeof deviceTokens.$inferSelect;

/** A session has one token, and a new one replaces it. */
export async function registerDevice(
  { asOwner }: Database,
  session: Session,
  { token, platform }: DeviceToken,
): Promise<void> {
  const fields = { token: hashToken(token), platform, registered_at: NOW };

  await asOwner
    .insert(deviceTokens)
    .values({ ...fields, session_id: session.id, profile_id: session.account_id })
    .onConflictDoUpdate({ target: deviceTokens.session_id, set: fields })
    .catch((error: unknown) => {
      throw violates(error, UNIQUE_TOKEN)
        ? new Refusal('invalid_input', { token: 'invalid_input' })
        : error;
    });
}

/** After a restart every phone asks at once, so those that have to wait share a query. */
export function prepareFindDevice({
  hot,
}: Database): (token: unknown) => Promise<RegisteredDevice> {
  const findByHash = inGroups(async (hashes: string[]) => {
    const rows = await hot.select().from(deviceTokens).where(inArray(deviceTokens.token, hashes));

    return hashes.map(hash => rows.find(row => row.token === hash));
  });

  return async token => {
    const device = typeof token === 'string' && (await findByHash(hashToken(token)));
    if (!device) throw new Refusal('unauthorized');

    return device;
  };
}
