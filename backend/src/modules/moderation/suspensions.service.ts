import { eq } from 'drizzle-orm';

import { daysFromNow } from '../../db/columns';
import { Refusal } from '../../errors';
import { accounts } from '../auth/auth.tables';
import { keyedHash } from '../auth/keyedHash';
import { deviceTokens } from '../notifications/notifications.tables';
import { logAction, type Official } from './actions.service';
import type { Action } from './actions.tables';

interface Suspension extends Partial<Pick<Action, 'target_type' | 'target_id'>> {
  profile_id: string;
  reason: string;
  /** Without it, this is a ban. */
  days?: number;
}

export async function suspend(
  official: Official,
  codeSecret: string,
  { days, ...fields }: Suspension,
): Promise<Action> {
  const { db } = official;
  const [account] = await db.select().from(accounts).where(eq(accounts.id, fields.profile_id));
  if (!account) throw new Refusal('member_unavailable');

  const identifier_hash = keyedHash(codeSecret, account.identifier);
  const action = await logAction(official, {
    ...fields,
    identifier_hash,
    kind: days ? 'suspend' : 'ban',
    ends_at: days ? daysFromNow(days) : null,
  });
  await db.delete(deviceTokens).where(eq(deviceTokens.profile_id, account.id));

  const end = action.ends_at ? String(Date.parse(action.ends_at)) : 'never';
  await official.record('suspended', action.id, account.id, identifier_hash, end);
  return action;
}
