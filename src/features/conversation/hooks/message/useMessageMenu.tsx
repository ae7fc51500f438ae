import type { Message } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import {
  DELETE,
  EDIT,
  hasContent,
  responseOf,
  STAR,
  useMessageEngine,
  useRespond,
} from '@features/messages';
import { useReportAction } from '@features/moderation';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { ReactionPicker } from '../../components/message/ReactionPicker';
import { allowedActions, type MessageAction } from '../../store/messageActions';
import { useCardForms } from '../composer/useCardForms';
import { useConversationControls } from '../conversation/useConversation';
import { useCopyAction } from './useCopyAction';

/** Returns the function that opens a message's action sheet. */
export function useMessageMenu(message: Message, isStarred: boolean): () => void {
  const { t } = useTranslation();
  const { memberId, outbox, clock } = useSession();
  const { store } = useMessageEngine();
  const { haptics } = useDevice();
  const { replyTo, edit } = useConversationControls();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const copy = useCopyAction(message.body);
  const reportAction = useReportAction();
  const respond = useRespond(message);
  const { id: messageId, conversation_id: chatId } = message;
  const cardForms = useCardForms(chatId);

  function startEditing(): void {
    edit({
      id: messageId,
      body: message.body ?? '',
      save: body => outbox.add(EDIT, { chatId, message_id: messageId, body }),
    });
  }

  function deletion(scope: 'me' | 'everyone'): MenuAction {
    const label = t(`conversation.deleteFor.${scope}.label`);
    const question = {
      title: t('conversation.deleteTitle'),
      message: t(`conversation.deleteFor.${scope}.message`),
      confirmLabel: label,
      onConfirm: () => outbox.add(DELETE, { chatId, message_id: messageId, scope }),
    };

    return {
      label,
      icon: scope === 'me' ? 'delete' : 'delete-forever',
      isDestructive: true,
      onPress: () => dialogs.confirm(question),
    };
  }

  return () => {
    const choices: Record<MessageAction, MenuAction | MenuAction[]> = {
      reply: { label: t('conversation.reply'), icon: 'reply', onPress: () => replyTo(messageId) },
      forward: {
        label: t('conversation.forward'),
        icon: 'shortcut',
        onPress: () => navigation.navigate('Share', { original: message }),
      },
      newCard: message.card ? cardForms(message.card) : [],
      star: {
        label: t(isStarred ? 'conversation.unstar' : 'conversation.star'),
        icon: 'star',
        onPress: () => outbox.add(STAR, { message, isStarred: !isStarred }),
      },
      copy,
      edit: { label: t('conversation.edit'), icon: 'edit', onPress: startEditing },
      readBy: {
        label: t('messages.readBy'),
        icon: 'done-all',
        onPress: () => navigation.navigate('ReadBy', { message }),
      },
      report: reportAction({ target_type: 'message', target_id: messageId }, message.sender_id),
      deleteForMe: deletion('me'),
      deleteForEveryone: deletion('everyone'),
    };
    const isGroup = store.getState().chats[chatId]?.kind === 'group';
    const allowed = allowedActions(message, { memberId, isGroup, now: clock.now() });

    haptics.tick();
    dialogs.showMenu({
      title: t('conversation.menuTitle'),
      Header: ({ close }) =>
        hasContent(message) && (
          <ReactionPicker
            current={responseOf(message, memberId).emoji}
            onPick={emoji => close(() => respond({ emoji }))}
          />
        ),
      actions: allowed.flatMap(action => choices[action]),
    });
  };
}
