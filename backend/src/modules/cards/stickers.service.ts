import type { Attachment, NewMessage, Sticker } from '@tapri/contract';
import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { findAttachments, getOwnAttachment } from '../media/media.service';
import { isNotHidden } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';

const MAX_OWN_STICKERS = 31;

export async function checkSticker(
  me: Actor,
  { attachment_id }: NewMessage,
  { emoji }: Sticker,
): Promise<void> {
  const file = attachment_id && (await getOwnAttachment(me, attachment_id));
  const hasOnePicture = file ? file.kind === 'image' && !emoji : emoji;

  if (!hasOnePicture) throw new Refusal('not_a_photo');
}

/** The pictures that the member has sent as stickers, the last used first. */
export async function listOwnStickers(me: Actor): Promise<Attachment[]> {
  const { attachment_id, card, sender_id, sent_at } = messages;
  const isSticker = and(sql`${card} ->> 'kind' = 'sticker'`, isNotNull(attachment_id));
  const used = await me.db
    .select({ id: attachment_id })
    .from(messages)
    .where(and(eq(sender_id, me.id), isSticker, isNotHidden))
    .groupBy(attachment_id)
    .orderBy(desc(max(sent_at)))
    .limit(MAX_OWN_STICKERS);

  const ids = used.flatMap(({ id }) => id ?? []);
  const files = await findAttachments(me, ids);

  return ids.flatMap(id => files.get(id) ?? []);
}
