import { useQuery } from '@tanstack/react-query';
import type { Accounts, LedgerEntry } from '@tapri/contract';

import type { Loadable } from '@shared/components/QueryView';
import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { useWaiting } from '@shared/outbox/useOutbox';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { billService } from '../services/billService';
import { withWaiting } from '../store/accounts';
import { accountsKeyOf, ledgerKeyOf } from '../store/keys';
import { unsentEntriesIn } from '../store/ledger';

/** With the member's unsent bills, payments and cancellations counted in. */
export function useAccounts(chatId: string): Loadable<Accounts> {
  const { api, memberId } = useSession();
  const waiting = useWaiting(entries => entries);
  const { data, error, refetch } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: accountsKeyOf(chatId),
    queryFn: () => billService.accounts(api, chatId),
  });

  return { data: data && withWaiting(data, waiting, chatId, memberId), error, refetch };
}

/** Newest first, from those that are still in the outbox. */
export function useLedger(chatId: string): PagedList<LedgerEntry> {
  const { api, memberId } = useSession();
  const waiting = useWaiting(entries => entries);
  const list = usePagedList(
    ledgerKeyOf(chatId),
    cursor => billService.ledger(api, chatId, cursor),
    KEPT_OFFLINE,
  );
  // One whose acknowledgement was lost still waits, although the server lists it.
  const unsent = unsentEntriesIn(waiting, chatId, memberId)
    .filter(({ id }) => !list.data?.some(stored => stored.client_id === id))
    .reverse();

  return { ...list, data: list.data && [...unsent, ...list.data] };
}
