import { randomUUID } from 'node:crypto';

import {
  whyUnfitFor,
  wordsOnCanvas,
  type Attachment,
  type NewPost,
  type Post,
} from '@tapri/contract';
import { and, eq } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { minutesFromNow, NOW } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { getOwnAttachment } from '../media/media.service';
import { audienceOf } from './audience.service';
import { getPost } from './feed.service';
import { postFiles, posts } from './posts.tables';
import { assertNotWithdrawn } from './withdrawals.service';

const UPDATE_LIFE_MINUTES = 24 * 60;

export async function createPost(me: Actor, draft: NewPost): Promise<Post> {
  const { kind, audience, canvas, client_id = randomUUID() } = draft;
  const text = textOf(draft);
  await assertNotWithdrawn(me, client_id);

  const sentId = await findSentId(me, client_id);
  if (sentId) return getPost(me, sentId);

  const files = await checkedFilesOf(me, draft);
  if (!text && files.length === 0) throw new Refusal('empty_post');

  const [created] = await me.db
    .insert(posts)
    .values({
      author_id: me.id,
      client_id,
      kind,
      audience,
      canvas,
      text: text || null,
      media_urls: files.map(file => file.url),
      expires_at: kind === 'update' ? minutesFromNow(UPDATE_LIFE_MINUTES) : null,
    })
    .onConflictDoNothing()
    .returning({ id: posts.id, kind: posts.kind });
  // The first try made a post that has expired or been hidden since.
  if (!created) throw new Refusal('already_sent');

  for (const [position, file] of files.entries()) {
    await me.db.insert(postFiles).values({ post_id: created.id, position, attachment_id: file.id });
  }

  me.emit(await audienceOf(me, created.id), 'post.new', created);
  return getPost(me, created.id);
}

export async function editPost(me: Actor, id: string, text: string): Promise<Post> {
  const edited = await me.db
    .update(posts)
    .set({ text: text || null, edited_at: NOW })
    .where(eq(posts.id, id))
    .returning()
    .then(firstOrNotFound);
  if (edited.canvas) throw new Refusal('invalid_input', { text: 'invalid_input' });
  if (!text && edited.media_urls.length === 0) throw new Refusal('empty_post');

  me.emit(await audienceOf(me, id), 'post.changed', { id });
  return getPost(me, id);
}

export async function deletePost(me: Actor, id: string): Promise<void> {
  const audience = await audienceOf(me, id);
  await me.db.delete(posts).where(eq(posts.id, id)).returning().then(firstOrNotFound);
  await me.record('post-deleted', id);

  me.emit(audience, 'post.changed', { id });
  me.emit(audience, 'activity.changed', {});
}

export async function deletePostSentAs(me: Actor, clientId: string): Promise<void> {
  const id = await findSentId(me, clientId);

  if (id) await deletePost(me, id);
}

function textOf({ kind, text, canvas }: NewPost): NewPost['text'] {
  if (!canvas) return text;
  if (text || kind !== 'update') throw new Refusal('invalid_input', { canvas: 'invalid_input' });

  return wordsOnCanvas(canvas);
}

async function checkedFilesOf(me: Actor, draft: NewPost): Promise<Attachment[]> {
  const { kind, media_ids, canvas } = draft;
  if (canvas && media_ids.length === 0) return [];
  if (kind !== 'moment' && media_ids.length !== 1) throw new Refusal('one_file_needed');

  const files: Attachment[] = [];
  for (const id of media_ids) {
    const file = await getOwnAttachment(me, id);
    const problem = whyUnfitFor(kind, file);
    if (problem) throw new Refusal(problem);

    files.push(file);
  }

  return files;
}

async function findSentId(me: Actor, clientId: string): Promise<string | undefined> {
  const [sent] = await me.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.author_id, me.id), eq(posts.client_id, clientId)));

  return sent?.id;
}
