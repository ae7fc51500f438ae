import { sql, type Column, type SQL } from 'drizzle-orm';
import { pgRole, type PgTable } from 'drizzle-orm/pg-core';

/** The role that does all of a member's work. It owns nothing, so every policy binds it. */
export const memberRole = pgRole('tapri_member').existing();

/** The acting member's id. The sub-select makes PostgreSQL read it once, not once a row. */
export const ME = sql`(select current_member_id())`;

/** The acting member's friends, without anyone on either side of a block. */
export const MY_FRIENDS = sql`(select friend_ids())`;

/**
 * For the policy of a table that is read in pages. Without `offset 0`, PostgreSQL may read the
 * whole of the other table ahead, as though every row were going to be tested.
 */
export function seesOneOf(table: PgTable, which: SQL): SQL {
  return sql`exists (select from ${table} where ${which} offset 0)`;
}

/** For a `where`. There `in` may become a join that calls `friend_ids()` once for each row. */
export function isMyFriend(profileId: Column): SQL {
  return sql`${profileId} = any(array${MY_FRIENDS})`;
}

/** For a `where`, for the same reason. */
export function isMyChat(conversationId: Column): SQL {
  return sql`${conversationId} = any(array(select conversation_ids()))`;
}
