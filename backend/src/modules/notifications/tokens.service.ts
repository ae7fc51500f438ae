import type { DeviceToken } from '@tapri/contract';
import { eq } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import type { Database } from '../../db/database';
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

export async function findDevice({ asOwner }: Database, token: unknown): Promise<RegisteredDevice> {
  if (typeof token !== 'string') throw new Refusal('unauthorized');

  const [device] = await asOwner
    .select()
    .from(deviceTokens)
    .where(eq(deviceTokens.token, hashToken(token)));
  if (!device) throw new Refusal('unauthorized');

  return device;
}
