import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAreStarred, useTranscript, type Chat } from '@features/messages';
import { useDialogs } from '@shared/components/Dialogs';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useBulkActions } from '../../hooks/message/useBulkActions';
import { allowedActions, type MessageAction } from '../../store/messageActions';

/** Takes the header's place while messages are selected. It offers what all of them allow. */
export function SelectionHeader({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const { memberId, clock } = useSession();
  const { ids, clear } = useStore(useConversationControls().selection);
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const messages = useTranscript(chat.id)?.messages.filter(({ id }) => ids.includes(id)) ?? [];
  const actions = useBulkActions(messages, useAreStarred(ids), clear);

  usePreventRemove(true, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? clear() : navigation.dispatch(action),
  );

  function allows(action: MessageAction): boolean {
    const situation = { memberId, isGroup: chat.kind === 'group', now: clock.now() };

    return (
      messages.length > 0 &&
      messages.every(message => allowedActions(message, situation).includes(action))
    );
  }

  function askWhoFor(): void {
    const deletions = (['deleteForMe', 'deleteForEveryone'] as const).filter(allows);

    dialogs.showMenu({ title: t('common.delete'), actions: deletions.map(name => actions[name]) });
  }

  return (
    <Header title={t('conversation.selected', { count: messages.length })} onBack={clear}>
      <IconButton {...actions.star} disabled={!allows('star')} />
      <IconButton {...actions.forward} disabled={!allows('forward')} />
      <IconButton
        icon="delete"
        label={t('common.delete')}
        disabled={!allows('deleteForMe')}
        onPress={askWhoFor}
      />
    </Header>
  );
}
