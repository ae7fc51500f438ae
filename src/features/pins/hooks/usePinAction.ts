import { MAX_PINS, type Message } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useMessageEngine } from '@features/messages';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useSession } from '@shared/session/useSession';

import { PIN, pinnedIdsOf } from '../store/pins';

/** Returns the function that gives a message's menu its Pin or Unpin. */
export function usePinAction({ id, conversation_id: chatId }: Message): () => MenuAction {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { store } = useMessageEngine();
  const dialogs = useDialogs();

  const pin = (): string => outbox.add(PIN, { chatId, message_id: id, pinned: true });
  const unpin = (): string => outbox.add(PIN, { chatId, message_id: id, pinned: false });

  function askToReplace(): void {
    dialogs.confirm({
      title: t('pins.replaceTitle'),
      message: t('pins.replaceMessage', { count: MAX_PINS }),
      confirmLabel: t('pins.pin'),
      variant: 'primary',
      onConfirm: pin,
    });
  }

  return () => {
    const ids = pinnedIdsOf(store.getState().chats[chatId], outbox.store.getState().entries);
    if (ids.includes(id)) return { label: t('pins.unpin'), icon: 'push-pin', onPress: unpin };

    const onPress = ids.length < MAX_PINS ? pin : askToReplace;
    return { label: t('pins.pin'), icon: 'push-pin', onPress };
  };
}
