import type { FetchQueryOptions } from '@tanstack/react-query';
import { heardMessageSchema, type Card, type CardOf, type Message } from '@tapri/contract';

import { withWaitingChanges } from '@features/messages';
import type { Entry } from '@shared/outbox/entry';
import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';
import { KEPT_OFFLINE } from '@shared/session/queryClient';

import { isClosing } from './kinds';

export const OPEN_CARDS_KEY = ['openCards'];

export type WithCard<Kind extends Card['kind']> = Message & { card: CardOf<Kind> };

/** The polls and plans of every chat that can still be answered. Events keep it current. */
export function openCardsQuery(api: Api): FetchQueryOptions<Message[]> {
  return {
    ...KEPT_OFFLINE,
    queryKey: OPEN_CARDS_KEY,
    queryFn: async () => readList(heardMessageSchema, (await api.get('/open-cards')).data).items,
  };
}

export function entriesChanging(held: Message[], entries: Entry[], memberId: string): Entry[] {
  return entries.filter(entry =>
    held.some(
      message =>
        isClosing([entry], message.id) ||
        withWaitingChanges(message, [entry], memberId) !== message,
    ),
  );
}

/** Those of one kind, as they will be once the server has what waits in the outbox. */
export function stillOpen<Kind extends Card['kind']>(
  kind: Kind,
  held: Message[],
  entries: Entry[],
  memberId: string,
): WithCard<Kind>[] {
  return held
    .flatMap(message => withWaitingChanges(message, entries, memberId) ?? [])
    .filter(message => !message.closed && !isClosing(entries, message.id))
    .filter((message): message is WithCard<Kind> => message.card?.kind === kind);
}

export function idsChoosing(message: Message | undefined, choice: number): string[] {
  return (message?.responses ?? [])
    .filter(({ choices }) => choices?.includes(choice))
    .map(response => response.profile_id);
}
