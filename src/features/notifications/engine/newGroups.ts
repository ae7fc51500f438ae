import { createMessageEngine, memberOf, type Chat } from '@features/messages';
import type { Notice } from '@shared/device/notifications';
import type { Session } from '@shared/session/session';

import { preferencesQuery } from '../services/preferenceService';
import { createPushEngine } from './pushEngine';

/** Announces each group that someone adds the member to. Once it has messages, they do that. */
export function followNewGroups(session: Session, show: (notice: Notice) => void): void {
  const { api, queryClient, memberId, scope, log, t } = session;
  // A phone that has just signed in finds every group new, and has missed none of them.
  const since = session.engineOf(createPushEngine).heardUntil();

  async function announce(chat: Chat): Promise<void> {
    const { notice, sender_id = memberId } = chat.last_message ?? {};
    const wasAdded =
      (notice?.kind === 'added' || notice?.kind === 'created') && sender_id !== memberId;
    const joinedAt = memberOf(chat, memberId)?.joined_at ?? since;
    if (!wasAdded || joinedAt <= since) return;
    if (!(await queryClient.fetchQuery(preferencesQuery(api))).messages) return;

    const name = memberOf(chat, sender_id)?.profile.display_name;
    show({
      kind: 'group_added',
      id: chat.id,
      title: chat.title ?? '',
      body: t('notifications.addedYou', { name }),
    });
  }

  scope.onClose(
    session.engineOf(createMessageEngine).store.subscribe(({ chats }, before) => {
      if (chats === before.chats) return;

      for (const chat of Object.values(chats)) {
        if (!before.chats[chat.id]) announce(chat).catch(log.failureOf('announcing a group'));
      }
    }),
  );
}
