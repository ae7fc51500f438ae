import type { Message } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { EDIT, hasContent, useMessageEngine } from '@features/messages';
import { useReportAction } from '@features/moderation';
import { usePinAction } from '@features/pins';
import { ReactionPicker } from '@features/reactions';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { allowedActions, type MessageAction } from '../../store/messageActions';
import { useCardForms } from '../composer/useCardForms';
import { useConversationControls } from '../conversation/useConversation';
import { useBulkActions } from './useBulkActions';
import { useCopyAction } from './useCopyAction';

/** Returns the function that opens the action sheet of a message, or of the album that it begins. */
export function useMessageMenu(
  message: Message,
  isStarred: boolean,
  album?: Message[],
): () => void {
  const { t } = useTranslation();
  const { memberId, outbox, clock } = useSession();
  const { store } = useMessageEngine();
  const { haptics } = useDevice();
  const { replyTo, edit, separate, selection } = useConversationControls();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const copy = useCopyAction(message.body);
  const reportAction = useReportAction();
  const pinAction = usePinAction(message);
  const { id: messageId, conversation_id: chatId } = message;
  const cardForms = useCardForms(chatId);
  const messages = album ?? [message];
  const bulkActions = useBulkActions(messages, isStarred);

  function startEditing(): void {
    edit({
      id: messageId,
      body: message.body ?? '',
      save: body => outbox.add(EDIT, { chatId, message_id: messageId, body }),
    });
  }

  return () => {
    const ids = messages.map(({ id }) => id);
    const choices: Record<MessageAction, MenuAction | MenuAction[]> = {
      reply: { label: t('conversation.reply'), icon: 'reply', onPress: () => replyTo(messageId) },
      newCard: message.card ? cardForms(message.card) : [],
      pin: pinAction(),
      copy,
      edit: { label: t('conversation.edit'), icon: 'edit', onPress: startEditing },
      readBy: {
        label: t('messages.readBy'),
        icon: 'done-all',
        onPress: () => navigation.navigate('ReadBy', { message }),
      },
      report: reportAction({ target_type: 'message', target_id: messageId }, message.sender_id),
      select: {
        label: t('conversation.select'),
        icon: 'checklist',
        onPress: () => selection.getState().toggle(ids),
      },
      separate: album
        ? { label: t('conversation.separate'), icon: 'view-agenda', onPress: () => separate(ids) }
        : [],
      ...bulkActions,
    };
    const isGroup = store.getState().chats[chatId]?.kind === 'group';
    const allowed = allowedActions(message, { memberId, isGroup, now: clock.now() });

    haptics.tick();
    dialogs.showMenu({
      title: t('conversation.menuTitle'),
      Header: ({ close }) =>
        hasContent(message) && <ReactionPicker message={message} close={close} />,
      actions: allowed.flatMap(action => choices[action]),
    });
  };
}
