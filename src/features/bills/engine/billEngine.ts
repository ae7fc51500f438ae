import type { Accounts, Message } from '@tapri/contract';

import { createMessageEngine } from '@features/messages';
import type { Engine, Session } from '@shared/session/session';

import { billService } from '../services/billService';
import { withEntry } from '../store/accounts';
import { accountsKeyOf, MONEY_KEY } from '../store/keys';
import { CANCEL, SET_UPI_ID } from '../store/kinds';
import { ledgerEntryOf } from '../store/ledger';

export function createBillEngine(session: Session): Engine {
  const { api, outbox, queryClient } = session;
  const refetch = (): Promise<void> => queryClient.invalidateQueries({ queryKey: MONEY_KEY });

  outbox.handle(CANCEL, ({ payload }) =>
    billService.cancel(api, payload.chatId, payload.entry.id).then(refetch),
  );
  outbox.handle(SET_UPI_ID, ({ payload }) =>
    billService.setUpiId(api, payload.chatId, payload.upi_id).then(refetch),
  );

  // A payment leaves the outbox before the accounts are fetched again, and must not look unpaid.
  function countOwnEntry(message: Message): void {
    const entry = ledgerEntryOf({ ...message, id: message.client_id });
    if (!entry || !outbox.store.getState().entries.some(({ id }) => id === entry.id)) return;

    queryClient.setQueryData<Accounts>(
      accountsKeyOf(message.conversation_id),
      accounts => accounts && withEntry(accounts, entry, 1),
    );
  }

  return { start: () => session.engineOf(createMessageEngine).onStored(countOwnEntry) };
}
