import type { NotificationPreferences } from '@tapri/contract';
import { sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { notificationPreferences } from './notifications.tables';

const DEFAULTS = { messages: true, calls: true, show_previews: true, activity: true };

const { profile_id, messages, calls, show_previews, activity } = notificationPreferences;
const preferences = { messages, calls, show_previews, activity };

export async function readPreferences(me: Actor): Promise<NotificationPreferences> {
  const [saved] = await me.db.select(preferences).from(notificationPreferences);

  return saved ?? DEFAULTS;
}

/** One of the member's preferences, as a condition inside another query. */
export function prefers(name: keyof NotificationPreferences): SQL {
  return sql`coalesce((select ${preferences[name]} from ${notificationPreferences}), ${DEFAULTS[name]})`;
}

export function changePreferences(
  me: Actor,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const row = { ...changes, profile_id: me.id };

  me.emit([me.id], 'notifications.changed', {});
  return me.db
    .insert(notificationPreferences)
    .values(row)
    .onConflictDoUpdate({ target: profile_id, set: row })
    .returning(preferences)
    .then(firstOrNotFound);
}
