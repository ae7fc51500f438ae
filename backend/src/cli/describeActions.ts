import { desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { compact } from 'es-toolkit';

import type { Queries } from '../db/database';
import { actions } from '../modules/moderation/actions.tables';
import { profiles } from '../modules/profiles/profiles.tables';

const MOST_LISTED = 100;

/** Shows a member's text in a terminal, where a control character could otherwise act. */
export function quote(text: string): string {
  return JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\ufffd');
}

/** One line for each of the latest actions. */
export async function describeActions(db: Queries, filter?: SQL): Promise<string[]> {
  const moderators = alias(profiles, 'moderators');
  const rows = await db
    .select({ action: actions, member: profiles.handle, moderator: moderators.handle })
    .from(actions)
    .leftJoin(profiles, eq(profiles.id, actions.profile_id))
    .leftJoin(moderators, eq(moderators.id, actions.moderator_id))
    .where(filter)
    .orderBy(desc(actions.created_at))
    .limit(MOST_LISTED);

  return rows.map(({ action, member, moderator }) =>
    compact([
      action.id,
      action.created_at,
      action.kind,
      member && `@${member}`,
      action.target_id && `${action.target_type ?? 'of'} ${action.target_id}`,
      action.ends_at && `until ${action.ends_at}`,
      moderator ? `by @${moderator}` : `by ${action.operator ?? 'a deleted moderator'}`,
      quote(action.reason),
      action.appeal && `appeal: ${quote(action.appeal)}`,
      action.undone_at && '(undone)',
    ]).join('  '),
  );
}
