import type { Message } from '@tapri/contract';

import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useSession } from '@shared/session/useSession';

import { AnswerList, type AnswerGroup } from '../components/AnswerList';
import { CLOSE } from '../store/kinds';

interface AnswersSheet {
  title: string;
  groups: AnswerGroup[];
  /** The words with which the card's author is offered to close it, while it is open. */
  closing?: { label: string; title: string; message: string };
}

/** Returns the function that shows who answered what. */
export function useAnswersSheet(): (message: Message, sheet: AnswersSheet) => void {
  const { memberId, outbox } = useSession();
  const dialogs = useDialogs();

  return ({ id, conversation_id: chatId, sender_id }, { title, groups, closing }) => {
    const actions: MenuAction[] = [];

    if (closing && sender_id === memberId) {
      const onConfirm = (): string => outbox.add(CLOSE, { chatId, message_id: id });

      actions.push({
        label: closing.label,
        icon: 'do-not-disturb-on',
        isDestructive: true,
        onPress: () => dialogs.confirm({ ...closing, confirmLabel: closing.label, onConfirm }),
      });
    }
    dialogs.showMenu({
      title,
      Header: () => <AnswerList chatId={chatId} groups={groups} />,
      actions,
    });
  };
}
