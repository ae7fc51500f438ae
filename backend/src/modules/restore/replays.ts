import { and, eq, not, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { asyncNoop, noop } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../auth/auth.tables';
import { blockMember, unblockMember } from '../blocks/blocks.service';
import { groupBlocks } from '../blocks/groupBlocks.tables';
import { removeCloseFriend } from '../close-friends/close-friends.service';
import { conversations } from '../conversations/conversations.tables';
import { deleteAccount } from '../deletion/deletion.service';
import { friendships } from '../friends/friends.tables';
import { removeMember } from '../groups/groups.service';
import { deleteLinkByHash } from '../groups/links.service';
import { groupRemovals } from '../groups/links.tables';
import { deleteAllCycleLogs, deleteHealthData } from '../health/health.service';
import { cycleLogs } from '../health/health.tables';
import type { JournalKind } from '../journal/entries';
import { deleteForMe } from '../messages/edits.service';
import { eraseMessage } from '../messages/purge.service';
import { replayHiding, replaySuspension, replayUndoing } from '../moderation/replays.service';
import { posts } from '../posts/posts.tables';
import { comments } from '../posts/responses.tables';
import { profiles } from '../profiles/profiles.tables';

/** Takes an entry's ids. It must be safe to run twice, and where they name nothing. */
type Replay = (database: Database, ...ids: string[]) => Promise<unknown>;

export const REPLAYS: Record<JournalKind, Replay> = {
  async 'account-deleted'(database, id) {
    await asTheMember(deleteAccount)(database, id);
    // The backup may hold the account from before it had a profile.
    await deleteRow(accounts.id)(database, id);
  },
  'session-ended': deleteRow(sessions.id),
  blocked: asTheMember(blockMember),
  unblocked: asTheMember(unblockMember),
  'friendship-ended': deleteRow(friendships.id),
  'close-friend-removed': asTheMember(removeCloseFriend),
  'group-left': asTheMember((me, groupId) => removeMember(me, groupId, me.id)),
  'kept-out-of-group': addRow(groupRemovals),
  'group-blocked': addRow(groupBlocks),
  'group-link-revoked': ({ asOwner }, hash) => deleteLinkByHash(asOwner, hash),
  'message-deleted': (database, id) => database.withConnection(db => eraseMessage(db, id)),
  'message-deleted-for-one': asTheMember(deleteForMe),
  'post-deleted': deleteRow(posts.id),
  'comment-deleted': deleteRow(comments.id),
  'health-cleared': asTheMember(deleteHealthData),
  'cycles-cleared': asTheMember(deleteAllCycleLogs),
  'cycle-deleted': deleteRow(cycleLogs.id),
  suspended: replaySuspension,
  'content-hidden': replayHiding,
  'moderator-removed': ({ asOwner }, id) =>
    asOwner.update(profiles).set({ role: 'member' }).where(eq(profiles.id, id)),
  'action-undone': replayUndoing,
};

function deleteRow(key: PgColumn): Replay {
  return ({ asOwner }, id) => asOwner.delete(key.table).where(eq(key, id));
}

/** The backup may lack the member or the group, and then nothing is added. */
function addRow(table: typeof groupRemovals | typeof groupBlocks): Replay {
  return ({ asOwner }, memberId, groupId) =>
    asOwner.execute(sql`
      insert into ${table} (profile_id, conversation_id)
      select ${profiles.id}, ${conversations.id} from ${profiles}, ${conversations}
      where ${profiles.id} = ${memberId} and ${conversations.id} = ${groupId}
      on conflict do nothing`);
}

/** Calls a service as the member whom the entry names first. Nobody is connected yet to hear. */
function asTheMember(service: (me: Actor, ...ids: string[]) => Promise<unknown>): Replay {
  return async (database, id, ...ids) => {
    const isMember = and(eq(profiles.id, id), not(profiles.is_deleted));
    if ((await database.asOwner.$count(profiles, isMember)) === 0) return;

    await database.asMember(id, (db, prepared, startedAt) =>
      service({ id, db, prepared, startedAt, emit: noop, record: asyncNoop }, ...ids),
    );
  };
}
