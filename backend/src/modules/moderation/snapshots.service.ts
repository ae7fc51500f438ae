import { wordsOnCard, type ContextLine, type Message, type ReportTarget } from '@tapri/contract';
import { and, eq, inArray, isNull, lt, not, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { getConversation } from '../conversations/conversations.service';
import { conversations } from '../conversations/conversations.tables';
import { findMessages, getMessage } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { getComment } from '../posts/comments.service';
import { getPost, readPosts } from '../posts/feed.service';
import { assertAnotherMember } from '../profiles/profiles.service';
import { profiles } from '../profiles/profiles.tables';

const CONTEXT_LENGTH = 5;

export interface Snapshot extends ReportTarget {
  author_id: string;
  text: string;
  fileIds: string[];
  /** Selects the messages that led up to it. */
  history?: SQL;
  /** The clip that a message shares. It is someone else's work, and is judged as theirs. */
  clip?: Snapshot;
}

type Content = Omit<Snapshot, keyof ReportTarget>;

const READERS: Record<ReportTarget['target_type'], (me: Actor, id: string) => Promise<Content>> = {
  post: readPost,
  comment: readComment,
  message: readMessage,
  profile: readProfile,
  group: readGroup,
};

/** Reads the target as the reporter, so nobody reports what they may not see. */
export async function snapshotOf(
  me: Actor,
  { target_type, target_id }: ReportTarget,
): Promise<Snapshot> {
  return { target_type, target_id, ...(await READERS[target_type](me, target_id)) };
}

/** Oldest first. A line says only whether the author wrote it, so that it names no reporter. */
export async function contextOf(
  me: Actor,
  { history, author_id }: Snapshot,
): Promise<ContextLine[]> {
  if (!history) return [];

  const isSaid = and(isNull(messages.notice), not(messages.deleted_for_all));
  const earlier = await findMessages(me, and(history, isSaid), CONTEXT_LENGTH);

  return earlier
    .toReversed()
    .map(message => ({
      by_author: message.sender_id === author_id,
      text: toLines(wordsIn(message), message.attachment?.name),
    }))
    .filter(line => line.text !== '');
}

async function readPost(me: Actor, id: string): Promise<Content> {
  const { author_id, text, media } = await getPost(me, id);

  return { author_id, text: text ?? '', fileIds: media.map(file => file.id) };
}

async function readComment(me: Actor, id: string): Promise<Content> {
  const { author_id, body } = await getComment(me, id);

  return { author_id, text: body, fileIds: [] };
}

async function readMessage(me: Actor, id: string): Promise<Content> {
  const message = await getMessage(me, id);
  if (message.deleted_for_all) throw new Refusal('message_deleted');

  const { sender_id, conversation_id, sent_at, attachment, post_id } = message;
  const [shared] = await readPosts(me, compact([post_id]));

  return {
    author_id: sender_id,
    text: wordsIn(message),
    fileIds: compact([attachment?.id]),
    history: and(eq(messages.conversation_id, conversation_id), lt(messages.sent_at, sent_at)),
    clip:
      shared?.kind === 'clip'
        ? await snapshotOf(me, { target_type: 'post', target_id: shared.id })
        : undefined,
  };
}

async function readProfile(me: Actor, id: string): Promise<Content> {
  await assertAnotherMember(me, id);

  const { display_name, handle, bio, avatar_id } = profiles;
  const profile = await me.db
    .select({ display_name, handle, bio, avatar_id })
    .from(profiles)
    .where(eq(profiles.id, id))
    .then(firstOrNotFound);
  const ourChat = me.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.pair, [me.id, id].sort()));

  return {
    author_id: id,
    text: toLines(profile.display_name, `@${profile.handle}`, profile.bio),
    fileIds: compact([profile.avatar_id]),
    history: inArray(messages.conversation_id, ourChat),
  };
}

/** A group is answered for by its longest-standing admin, other than the reporter. */
async function readGroup(me: Actor, id: string): Promise<Content> {
  const { kind, title, members } = await getConversation(me, id);
  if (kind !== 'group') throw new Refusal('not_a_group');

  const others = members.filter(member => member.profile_id !== me.id);
  const answerable = others.find(member => member.role === 'admin') ?? others[0];
  if (!answerable) throw new Refusal('not_yourself');

  const [group] = await me.db.select().from(conversations).where(eq(conversations.id, id));
  return {
    author_id: answerable.profile_id,
    text: toLines(title, group?.description),
    fileIds: compact([group?.avatar_id]),
    history: eq(messages.conversation_id, id),
  };
}

function wordsIn({ body, card }: Message): string {
  return toLines(body, card && wordsOnCard(card));
}

function toLines(...texts: (string | null | undefined)[]): string {
  return compact(texts).join('\n');
}
