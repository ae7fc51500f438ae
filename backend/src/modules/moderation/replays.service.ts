import { contentTypeSchema, DISMISSAL_REASON, GENERAL_REASON } from '@tapri/contract';
import { eq } from 'drizzle-orm';
import { asyncNoop } from 'es-toolkit';

import type { Database } from '../../db/database';
import { deviceTokens } from '../notifications/notifications.tables';
import { profiles } from '../profiles/profiles.tables';
import type { Official } from './actions.service';
import { actions } from './actions.tables';
import { undoAlone } from './reviews.service';
import { takeDown } from './verdicts.service';

// The journal holds no words, so an action that it brings back has lost its signature and reason.
const SIGNATURE = { operator: 'journal' };

export async function replaySuspension(
  { asOwner: db }: Database,
  id: string,
  memberId: string,
  identifier_hash: string,
  end: string,
): Promise<void> {
  const [member] = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, memberId));
  const ends_at = end === 'never' ? null : new Date(Number(end)).toISOString();

  await db
    .insert(actions)
    .values({
      ...SIGNATURE,
      id,
      kind: ends_at ? 'suspend' : 'ban',
      reason: GENERAL_REASON,
      profile_id: member?.id,
      identifier_hash,
      ends_at,
    })
    .onConflictDoNothing();
  await db.delete(deviceTokens).where(eq(deviceTokens.profile_id, memberId));
}

export function replayHiding(
  database: Database,
  id: string,
  type: string,
  target_id: string,
): Promise<unknown> {
  const hiding = {
    id,
    target_type: contentTypeSchema.parse(type),
    target_id,
    reason: GENERAL_REASON,
  };

  return asTheJournal(database, official => takeDown(official, hiding));
}

export function replayUndoing(database: Database, id: string): Promise<unknown> {
  return asTheJournal(database, official => undoAlone(official, id, DISMISSAL_REASON));
}

function asTheJournal(
  database: Database,
  work: (official: Official) => Promise<unknown>,
): Promise<unknown> {
  return database.inTransaction(db => work({ db, signature: SIGNATURE, record: asyncNoop }));
}
