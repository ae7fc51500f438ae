import { mayCancel, type LedgerEntry } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { EntryDetails } from '../components/balances/EntryDetails';
import { CANCEL } from '../store/kinds';

interface EntrySheet {
  /** Also while the cancellation waits in the outbox. */
  isCancelled: boolean;
  /** Shows who paid for whom, and offers to cancel it to those who may. */
  open: () => void;
}

export function useEntrySheet(
  chatId: string,
  entry: LedgerEntry | undefined,
  wasCancelled: boolean,
): EntrySheet {
  const { t } = useTranslation();
  const { memberId, outbox } = useSession();
  const dialogs = useDialogs();
  const isCancelling = useWaiting(entries =>
    entriesOf(CANCEL, entries).some(({ payload }) => payload.entry.id === entry?.id),
  );
  const isCancelled = wasCancelled || isCancelling;

  function open(): void {
    if (!entry) return;

    const { label, title, message } = t(`bills.cancel.${entry.kind}`, { returnObjects: true });
    const onConfirm = (): string => outbox.add(CANCEL, { chatId, entry });
    const cancel: MenuAction = {
      label,
      icon: 'undo',
      isDestructive: true,
      onPress: () => dialogs.confirm({ title, message, confirmLabel: label, onConfirm }),
    };

    dialogs.showMenu({
      title: entry.title ?? t(`bills.untitled.${entry.kind}`),
      Header: () => <EntryDetails chatId={chatId} entry={entry} />,
      actions: mayCancel(entry, memberId) && !isCancelled ? [cancel] : [],
    });
  }

  return { isCancelled, open };
}
