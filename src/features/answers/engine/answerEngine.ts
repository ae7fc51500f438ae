import { QueryObserver } from '@tanstack/react-query';
import { ballotOf, type Card, type Message } from '@tapri/contract';

import { afterChanges, createMessageEngine, type MessageChange } from '@features/messages';
import type { Engine, Session } from '@shared/session/session';

import { CLOSE } from '../store/kinds';
import { OPEN_CARDS_KEY, openCardsQuery, stillOpen, type WithCard } from '../store/openCards';

/** Keeps the open polls and plans at hand, apart from the histories in which they sink. */
interface AnswerEngine extends Engine {
  /** Reports the open cards of a kind whenever they may have changed, until the session ends. */
  follow<Kind extends Card['kind']>(kind: Kind, listener: (open: WithCard<Kind>[]) => void): void;
}

export function createAnswerEngine(session: Session): AnswerEngine {
  const { api, device, socket, scope, outbox, queryClient, memberId } = session;
  const messageEngine = session.engineOf(createMessageEngine);
  const queryKey = OPEN_CARDS_KEY;
  const held = (): Message[] | undefined => queryClient.getQueryData(queryKey);
  const holds = (id: string): boolean => held()?.some(message => message.id === id) ?? false;

  outbox.handle(CLOSE, ({ payload: { message_id } }) =>
    socket.request('message.close', { message_id }).then(messageEngine.catchUp.run),
  );

  // An answer that is on its way may be from before the event, so it is dropped first.
  function refetch(): void {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }

  function apply(id: string, change: MessageChange): void {
    if (queryClient.isFetching({ queryKey })) return refetch();
    if (holds(id))
      queryClient.setQueryData(
        queryKey,
        held()?.flatMap(each => afterChanges(each, [change]) ?? []),
      );
  }

  return {
    start() {
      messageEngine.onStored(message => {
        const { id, card } = message;

        if (card && ballotOf(card) && !holds(id)) refetch();
        else if (holds(id) || message.deleted_for_all) apply(id, { kind: 'stored', message });
      });
      scope.onClose(
        socket.on('message.responded', event =>
          apply(event.message_id, { kind: 'responded', event }),
        ),
      );
      // In the background other queries wait for the app's return, but reminders hang on this one.
      scope.onClose(
        socket.afterConnect(() => {
          if (!device.lifecycle.getState().isInFront && held()?.length) refetch();
        }),
      );
    },

    follow(kind, listener) {
      function report(): void {
        const messages = held();

        if (messages)
          listener(stillOpen(kind, messages, outbox.store.getState().entries, memberId));
      }

      scope.onClose(new QueryObserver(queryClient, openCardsQuery(api)).subscribe(report));
      scope.onClose(outbox.store.subscribe(report));
      report();
    },
  };
}
