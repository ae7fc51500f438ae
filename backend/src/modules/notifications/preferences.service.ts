import type { NotificationPreferences } from '@tapri/contract';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { notificationPreferences } from './notifications.tables';

const { profile_id, messages, calls, show_previews } = notificationPreferences;
const preferences = { messages, calls, show_previews };

export async function readPreferences(me: Actor): Promise<NotificationPreferences> {
  const [saved] = await me.db.select(preferences).from(notificationPreferences);

  return saved ?? { messages: true, calls: true, show_previews: true };
}

export function changePreferences(
  me: Actor,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const row = { ...changes, profile_id: me.id };

  return me.db
    .insert(notificationPreferences)
    .values(row)
    .onConflictDoUpdate({ target: profile_id, set: row })
    .returning(preferences)
    .then(firstOrNotFound);
}
