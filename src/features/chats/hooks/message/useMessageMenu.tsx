import type { Message } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '@features/moderation';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { ReactionPicker } from '../../components/message/ReactionPicker';
import { serverNow } from '../../store/chatStore';
import { allowedActions, hasContent, type MessageAction } from '../../store/messageActions';
import { responseOf } from '../../store/responses';
import { useConversationControls } from '../conversation/useConversation';
import { useJumpOnReturn } from '../conversation/useJumpOnReturn';
import { useChatEngine } from '../useChatEngine';
import { useRespond } from './useRespond';
import { useSetStar } from './useStars';
import { summaryOf } from './useSummary';

/** Returns the function that opens a message's action sheet. */
export function useMessageMenu(message: Message, isStarred: boolean): () => void {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { store, outbox } = useChatEngine();
  const { clipboard, haptics } = useDevice();
  const { aim } = useConversationControls();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const setStar = useSetStar();
  const reportAction = useReportAction();
  const respond = useRespond(message);
  const jumpOnReturn = useJumpOnReturn();
  const { id: messageId, conversation_id: conversationId } = message;

  function copy(): void {
    clipboard.copy(message.body ?? '');
    toast.show(t('chats.copied'));
  }

  function splitFare(): void {
    navigation.navigate('NewSplit', { conversationId, title: summaryOf(t, message).text });
    jumpOnReturn();
  }

  function deletion(scope: 'me' | 'everyone'): MenuAction {
    const label = t(`chats.deleteFor.${scope}.label`);
    const question = {
      title: t('chats.deleteTitle'),
      message: t(`chats.deleteFor.${scope}.message`),
      confirmLabel: label,
      onConfirm: () => outbox.add(conversationId, { kind: 'delete', message_id: messageId, scope }),
    };

    return {
      label,
      icon: scope === 'me' ? 'delete' : 'delete-forever',
      isDestructive: true,
      onPress: () => dialogs.confirm(question),
    };
  }

  return () => {
    const choices: Record<MessageAction, MenuAction> = {
      reply: { label: t('chats.reply'), icon: 'reply', onPress: () => aim('reply', message) },
      forward: {
        label: t('chats.forward'),
        icon: 'shortcut',
        onPress: () => navigation.navigate('Share', { original: message }),
      },
      splitFare: {
        label: t('chats.split.startFromRide'),
        icon: 'currency-rupee',
        onPress: splitFare,
      },
      star: {
        label: t(isStarred ? 'chats.unstar' : 'chats.star'),
        icon: 'star',
        onPress: () => setStar({ messageId, isStarred: !isStarred }),
      },
      copy: { label: t('chats.copy'), icon: 'content-copy', onPress: copy },
      edit: { label: t('chats.edit'), icon: 'edit', onPress: () => aim('edit', message) },
      readBy: {
        label: t('chats.readBy'),
        icon: 'done-all',
        onPress: () => navigation.navigate('ReadBy', { conversationId, messageId }),
      },
      report: reportAction({ target_type: 'message', target_id: messageId }, message.sender_id),
      deleteForMe: deletion('me'),
      deleteForEveryone: deletion('everyone'),
    };
    const state = store.getState();
    const isGroup = state.chats[conversationId]?.kind === 'group';
    const allowed = allowedActions(message, { memberId, isGroup, now: serverNow(state) });

    haptics.tick();
    dialogs.showMenu({
      title: t('chats.menuTitle'),
      Header: ({ close }) =>
        hasContent(message) && (
          <ReactionPicker
            current={responseOf(message, memberId).emoji}
            onPick={emoji => close(() => respond({ emoji }))}
          />
        ),
      actions: allowed.map(action => choices[action]),
    });
  };
}
