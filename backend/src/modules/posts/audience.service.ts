import { sql } from 'drizzle-orm';

import type { Actor } from '../../actor';

/** Everyone who may have a post on screen, its author included. */
export async function audienceOf(me: Actor, postId: string): Promise<string[]> {
  const { rows } = await me.db.execute<{ id: string }>(sql`select post_audience(${postId}) as id`);

  return rows.map(member => member.id);
}
