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
  const messageEngine = session.engineOf(createMessageEngine);
  const refetch = (): Promise<void> => queryClient.invalidateQueries({ queryKey: MONEY_KEY });

  outbox.handle(CANCEL, async ({ payload }) => {
    await billService.cancel(api, payload.chatId, payload.entry.id);
    await Promise.all([refetch(), messageEngine.catchUp.run()]);
  });
  outbox.handle(SET_UPI_ID, ({ payload }) =>
    billService.setUpiId(api, payload.chatId, payload.upi_id).then(refetch),
  );

  // A payment leaves the outbox before the accounts are fetched again, and must not look unpaid.
  function countOwnEntry(message: Message): void {
    const entry = ledgerEntryOf({ ...message, id: message.client_id });
    if (!entry || !outbox.has(entry.id)) return;

    const queryKey = accountsKeyOf(message.conversation_id);
    queryClient.setQueryData<Accounts>(queryKey, held => held && withEntry(held, entry, 1));
    // Setting them marks them as fresh, although they may lack someone else's entry.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  return { start: () => messageEngine.onStored(countOwnEntry) };
}
