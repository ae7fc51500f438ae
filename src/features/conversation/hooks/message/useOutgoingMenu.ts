import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useUnsentActions, type OutgoingMessage } from '@features/messages';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';

import { useConversationControls } from '../conversation/useConversation';
import { useCopyAction } from './useCopyAction';

/** Returns the function that opens the action sheet of a message that has not been sent yet. */
export function useOutgoingMenu(
  outgoing: OutgoingMessage,
  album: OutgoingMessage[] = [outgoing],
): () => void {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { edit } = useConversationControls();
  const dialogs = useDialogs();
  const unsent = useUnsentActions();
  const { content, original } = outgoing.payload;
  const body = content.body ?? '';
  const copy = useCopyAction(body);

  const change: MenuAction = {
    label: t('conversation.edit'),
    icon: 'edit',
    onPress: () => edit({ id: outgoing.id, body, save: edited => unsent.edit(outgoing, edited) }),
  };
  const remove: MenuAction = {
    label: t('common.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () =>
      dialogs.confirm({
        title: t('conversation.deleteTitle', { count: album.length }),
        message: t('conversation.deleteUnsent', { count: album.length }),
        confirmLabel: t('common.delete'),
        onConfirm: () => album.forEach(unsent.remove),
      }),
  };

  return () => {
    haptics.tick();
    dialogs.showMenu({
      title: t('conversation.menuTitle'),
      actions: compact([body && copy, body && !original && change, remove]),
    });
  };
}
