import type { Receipt } from '@tapri/contract';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import type { Prepared, Queries } from '../../db/database';
import { ME } from '../../db/policies';
import { isAnyOfPlaceholder } from '../../db/rows';
import { conversations, members } from '../conversations/conversations.tables';
import { unreadCount } from '../messages/unread.service';

/** Every transaction with a lower id has ended, so no mark can still slip in behind it. */
export const MARKS_CURSOR = sql<string>`pg_snapshot_xmin(pg_current_snapshot())::text`;

// A dump from another PostgreSQL server may hold ids that this one has yet to reach.
const NEXT_TRANSACTION = sql`pg_snapshot_xmax(pg_current_snapshot())::text::bigint`;

interface MovedMark extends Receipt {
  count: number | null;
  until: string;
}

/** The marks in these chats that have moved since a cursor. One may come again, to no harm. */
export async function listReceipts(me: Actor, ids: string[], since: string): Promise<Receipt[]> {
  const rows = await me.prepared(movedMarks).execute({ ids, since });

  return rows.map(({ count, until, ...receipt }) =>
    count === null ? receipt : { ...receipt, unread: { count, until } },
  );
}

function movedMarks(db: Queries): Prepared<MovedMark> {
  const { conversation_id, profile_id, last_delivered_at, last_read_at, marked_in } = members;

  return db
    .select({
      conversation_id,
      revision: conversations.revision,
      profile_id,
      last_delivered_at,
      last_read_at,
      count: sql<number | null>`case when ${eq(profile_id, ME)} then ${unreadCount(db)} end`,
      until: conversations.active_at,
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, conversation_id))
    .where(
      and(
        isAnyOfPlaceholder(conversation_id, 'ids'),
        gte(marked_in, sql.placeholder('since')),
        lt(marked_in, NEXT_TRANSACTION),
      ),
    )
    .prepare('moved_marks');
}
