import { searchTextOf, searchWordsOf, type SearchedContent } from '@tapri/contract';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Queries } from '../../db/database';
import { attachments } from '../media/media.tables';
import { messages } from './messages.tables';

const MAX_INDEXED_BYTES = 2000;
const MESSAGES_PER_ROUND = 2000;

type WordColumns = Pick<typeof messages.$inferSelect, 'words' | 'long_words'>;

const lacksWords = and(isNull(messages.words), isNull(messages.long_words));

export function wordColumnsOf(content: SearchedContent): WordColumns {
  const words = searchWordsOf(searchTextOf(content));

  return Buffer.byteLength(words) <= MAX_INDEXED_BYTES
    ? { words, long_words: null }
    : { words: null, long_words: words };
}

/** Gives words to the messages that have none, as after a migration that changes the tokeniser. */
export async function fillInWords(asOwner: Queries, afterId?: string): Promise<void> {
  const rows = await asOwner
    .select({
      id: messages.id,
      body: messages.body,
      card: messages.card,
      attachment: { name: attachments.name, waveform: attachments.waveform },
    })
    .from(messages)
    .leftJoin(attachments, eq(attachments.id, messages.attachment_id))
    .where(and(lacksWords, afterId ? gt(messages.id, afterId) : undefined))
    .orderBy(messages.id)
    .limit(MESSAGES_PER_ROUND);
  if (rows.length === 0) return;

  const filled = JSON.stringify(rows.map(row => ({ id: row.id, ...wordColumnsOf(row) })));
  await asOwner
    .update(messages)
    .set({ words: sql`filled.words`, long_words: sql`filled.long_words` })
    .from(sql`json_to_recordset(${filled}) as filled (id uuid, words text, long_words text)`)
    .where(and(eq(messages.id, sql`filled.id`), lacksWords));

  return fillInWords(asOwner, rows.at(-1)?.id);
}
