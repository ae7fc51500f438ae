import { eq, sql, sum } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { attachments } from './media.tables';

export const MAX_STORED_BYTES = 20 * 1024 ** 3;

/** Call this in the transaction that gives the member a file of `bytes`. */
export async function assertRoomFor(me: Actor, bytes: number): Promise<void> {
  // Files that arrive together are counted one after the other.
  await me.db.execute(sql`select pg_advisory_xact_lock(hashtext('quota'), hashtext(${me.id}))`);

  const [stored] = await me.db
    .select({ bytes: sum(attachments.size_bytes) })
    .from(attachments)
    .where(eq(attachments.owner_id, me.id));

  if (Number(stored?.bytes) + bytes > MAX_STORED_BYTES) throw new Refusal('storage_full');
}
