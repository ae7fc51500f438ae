import { and, eq, inArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { activities } from '../activity/activity.tables';
import { blocks } from '../blocks/blocks.tables';
import { groupBlocks } from '../blocks/groupBlocks.tables';
import { callParticipants, calls } from '../calls/calls.tables';
import { members } from '../conversations/conversations.tables';
import { friendships } from '../friends/friends.tables';
import { removeGroupPhotos } from '../groups/details.service';
import { groupRemovals, joinRequests } from '../groups/links.tables';
import { attachments, uploads } from '../media/media.tables';
import { hiddenMessages } from '../messages/messages.tables';
import {
  eraseMessageMentions,
  removeReactionsAndAnswers,
  removeUpiIds,
  takeFilesOutOfMessages,
} from '../messages/purge.service';
import { takeOutOfModeration } from '../moderation/moderation.jobs';
import { notificationPreferences } from '../notifications/notifications.tables';
import { eraseCommentMentions } from '../posts/mentions.service';
import { posts } from '../posts/posts.tables';
import { comments, reactions, updateViews } from '../posts/responses.tables';
import { withdrawals } from '../posts/withdrawals.tables';
import { fareReports } from '../rides/rides.tables';
import { stars } from '../stars/stars.tables';

/** Removes one kind of a deleted member's data. It must be safe to run twice. */
type PurgeStep = (db: Queries, memberId: string) => Promise<unknown>;

export const PURGE_STEPS: PurgeStep[] = [
  // These three go with the account, but another member's request may have crossed the deletion.
  deleteRows(friendships.requester_id),
  deleteRows(friendships.addressee_id),
  deleteRows(members.profile_id),

  deleteRows(blocks.blocker_id),
  deleteRows(blocks.blocked_id),
  deleteRows(joinRequests.profile_id),
  deleteRows(groupRemovals.profile_id),
  deleteRows(groupBlocks.profile_id),
  takeOutOfModeration,
  deleteRows(stars.profile_id),
  deleteRows(fareReports.profile_id),
  deleteRows(hiddenMessages.profile_id),
  deleteRows(notificationPreferences.profile_id),
  deleteDirectCalls,
  deleteRows(callParticipants.profile_id),
  deleteRows(posts.author_id),
  deleteRows(comments.author_id),
  deleteRows(reactions.profile_id),
  deleteRows(updateViews.viewer_id),
  deleteRows(activities.recipient_id),
  deleteRows(activities.actor_id),
  eraseCommentMentions,
  eraseMessageMentions,
  deleteRows(withdrawals.profile_id),
  removeReactionsAndAnswers,
  removeUpiIds,
  takeFilesOutOfMessages,
  removeGroupPhotos,
  handFilesToTheFilePurge,
];

function deleteRows(owner: PgColumn): PurgeStep {
  return (db, memberId) => db.delete(owner.table).where(eq(owner, memberId));
}

async function deleteDirectCalls(db: Queries, memberId: string): Promise<void> {
  const theirCalls = db
    .select({ id: callParticipants.call_id })
    .from(callParticipants)
    .where(eq(callParticipants.profile_id, memberId));

  await db.delete(calls).where(and(eq(calls.kind, 'direct'), inArray(calls.id, theirCalls)));
}

async function handFilesToTheFilePurge(db: Queries, memberId: string): Promise<void> {
  await db.update(attachments).set({ purge_at: NOW }).where(eq(attachments.owner_id, memberId));
  await db.update(uploads).set({ purge_at: NOW }).where(eq(uploads.owner_id, memberId));
}
