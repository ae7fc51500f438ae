import type { Message } from '@tapri/contract';
import { isEqual, union, without } from 'es-toolkit';

import { pagedQuery, type Pages } from '@shared/hooks/usePagedList';
import type { EntryOf } from '@shared/outbox/entry';
import { KEPT_OFFLINE } from '@shared/session/queryClient';

import { starService } from '../services/starService';
import type { STAR } from '../store/kinds';
import { afterChanges, changesOf, type MessageChange } from '../store/messageChanges';
import type { EngineContext } from './context';

export const STARS_KEY = ['stars'];
export const STARRED_IDS_KEY = [...STARS_KEY, 'ids'];
export const STARRED_MESSAGES_KEY = [...STARS_KEY, 'messages'];

/** Keeps the first page of starred messages on the phone, however far back in a chat they lie. */
export function followStars(context: EngineContext): void {
  const { socket, scope } = context;

  scope.onClose(socket.on('star.changed', () => fetchStarred(context, 0)));
  scope.onClose(socket.afterConnect(() => fetchStarred(context, 'static')));
}

function fetchStarred({ queryClient, api }: EngineContext, staleTime: 0 | 'static'): void {
  void queryClient.prefetchInfiniteQuery({
    ...KEPT_OFFLINE,
    ...pagedQuery(STARRED_MESSAGES_KEY, cursor => starService.list(api, cursor)),
    staleTime,
  });
}

/** Changes the starred messages that are held, and says whether any changed. */
function changeHeld(
  { queryClient }: EngineContext,
  change: (held: Message[]) => Message[],
): boolean {
  const held = queryClient.getQueryData<Pages<Message>>(STARRED_MESSAGES_KEY);
  const pages = held?.pages.map(page => ({ ...page, items: change(page.items) }));
  if (isEqual(pages, held?.pages)) return false;

  queryClient.setQueryData(STARRED_MESSAGES_KEY, { ...held, pages });
  return true;
}

export function changeStarred(context: EngineContext, changes: MessageChange[]): void {
  changeHeld(context, held =>
    held
      .flatMap(message => afterChanges(message, changes) ?? [])
      .filter(message => !message.deleted_for_all),
  );
}

export function forgetStarredIn(context: EngineContext, chatId: string): void {
  const hadSome = changeHeld(context, held =>
    held.filter(message => message.conversation_id !== chatId),
  );

  if (hadSome) fetchStarred(context, 0);
}

export async function sendStar(
  context: EngineContext,
  { message, isStarred }: EntryOf<typeof STAR>['payload'],
): Promise<void> {
  const { api, queryClient } = context;
  await starService.set(api, message.id, isStarred);

  queryClient.setQueryData<string[]>(
    STARRED_IDS_KEY,
    ids => ids && (isStarred ? union(ids, [message.id]) : without(ids, message.id)),
  );
  if (!isStarred) changeStarred(context, changesOf([], [message.id]));
}
