import { ALBUM_GAP_MINUTES, type Message } from '@tapri/contract';
import { and, eq, gte, lt } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { attachments } from '../media/media.tables';
import { messages } from '../messages/messages.tables';

/** Only an album's first picture is news. The rest change its notification without a sound. */
export async function continuesAlbum(me: Actor, message: Message): Promise<boolean> {
  const { conversation_id, sender_id, sent_at, attachment } = message;
  if (!attachment?.album_id) return false;

  const since = new Date(Date.parse(sent_at) - ALBUM_GAP_MINUTES * 60_000).toISOString();
  const earlier = await me.db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(attachments, eq(attachments.id, messages.attachment_id))
    .where(
      and(
        eq(messages.conversation_id, conversation_id),
        gte(messages.sent_at, since),
        lt(messages.sent_at, sent_at),
        eq(messages.sender_id, sender_id),
        eq(attachments.album_id, attachment.album_id),
      ),
    )
    .limit(1);

  return earlier.length > 0;
}
