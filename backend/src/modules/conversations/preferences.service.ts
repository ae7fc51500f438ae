import type { ChatArrangement } from '@tapri/contract';
import { pick } from 'es-toolkit';

import type { Actor } from '../../actor';
import { lockConversation, raiseRevision } from '../revisions/revisions.service';
import { chatPreferences } from './preferences.tables';

export const preferenceFields = pick(chatPreferences, ['pinned', 'muted', 'archived']);

/** Sets one preference, so that two phones that change different ones keep both changes. */
export async function arrangeChat(
  me: Actor,
  { conversation_id, preference, value }: ChatArrangement,
): Promise<void> {
  await lockConversation(me, conversation_id);
  const { revision } = await raiseRevision(me, conversation_id);

  await me.db
    .insert(chatPreferences)
    .values({ profile_id: me.id, conversation_id, [preference]: value })
    .onConflictDoUpdate({
      target: [chatPreferences.profile_id, chatPreferences.conversation_id],
      set: { [preference]: value },
    });

  me.emit([me.id], 'conversation.changed', { conversation_id, revision });
}
