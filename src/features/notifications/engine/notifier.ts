import type { PushPayload } from '@tapri/contract';
import { createStore, type StoreApi } from 'zustand';

import { callService, createCallEngine } from '@features/calls';
import { createMessageEngine } from '@features/messages';
import type { NoticePress } from '@shared/device/notifications';
import type { Engine, Session } from '@shared/session/session';
import { createTurns } from '@shared/utils/turns';

import { followLiveChats } from './liveChats';
import { followNewGroups } from './newGroups';
import { createPresenter } from './presenter';
import { answerFromShade } from './shade';

/** Turns a member's pushes into notifications, and acts on presses, with or without a screen. */
export interface Notifier extends Engine {
  /** Holds a press that needs a screen, until there is one. */
  store: StoreApi<{ press: NoticePress | null }>;
  press(press: NoticePress): Promise<void>;
  setChatOnScreen(conversationId: string | null): void;
  stopRinging(callId: string): void;
}

export function createNotifier(session: Session): Notifier {
  const { api, scope, log } = session;
  const { notifications, push, lifecycle } = session.device;
  const store = createStore<{ press: NoticePress | null }>(() => ({ press: null }));
  const presenter = createPresenter(session);
  const inTurn = createQueue(session);
  // A message's notification may wait for the server, which must not hold up a ring.
  const inRingTurn = createQueue(session);
  let chatOnScreen: string | null = null;

  function present(payload: PushPayload): void {
    const queue = payload.kind === 'ring' || payload.kind === 'ring_over' ? inRingTurn : inTurn;

    queue(() => presenter.present(payload, chatOnScreen));
  }

  function presentLater(make: () => Promise<PushPayload | null>): void {
    inTurn(async () => {
      const payload = await make();
      if (payload && !scope.isClosed()) await presenter.present(payload, chatOnScreen);
    });
  }

  function stopRinging(call_id: string): void {
    present({ kind: 'ring_over', call_id });
  }

  function dismissChat(id: string): void {
    inTurn(() => notifications.dismiss({ kind: 'chat', id }));
    inTurn(() => notifications.dismiss({ kind: 'group_added', id }));
  }

  /** A chat that the member is no longer in leaves nothing to tap. */
  function followLostChats(): () => void {
    return session.engineOf(createMessageEngine).store.subscribe(({ chats }, before) => {
      if (chats === before.chats) return;

      for (const id of Object.keys(before.chats)) if (!chats[id]) dismissChat(id);
    });
  }

  /** The call engine repeats a decline that did not get through, once there is a connection. */
  async function decline(callId: string): Promise<void> {
    try {
      await callService.decline(api, callId);
    } catch (error) {
      log.record('declining a call', error);
      session.engineOf(createCallEngine).decline(callId);
    }
  }

  return {
    store,
    stopRinging,

    start() {
      scope.onClose(push.onIncoming(present));
      scope.onClose(lifecycle.subscribe(() => inRingTurn(presenter.refreshRings)));
      scope.onClose(followLostChats());
      followLiveChats(session, presenter, presentLater);
      followNewGroups(session, notice => inTurn(() => notifications.show(notice)));
    },

    async press(press) {
      if (press.kind === 'ring') stopRinging(press.id);

      switch (press.action) {
        case 'decline':
          return decline(press.id);
        case 'reply':
        case 'markRead':
          inTurn(() => notifications.dismiss(press));
          return answerFromShade(session, press);
        default:
          store.setState({ press });
      }
    },

    setChatOnScreen(id) {
      chatOnScreen = id;
      if (id) dismissChat(id);
    },
  };
}

/** Runs steps in order, so that a removal never overtakes what it removes. */
function createQueue({ scope, log }: Session): (step: () => Promise<void>) => void {
  const inTurn = createTurns();

  return step =>
    void inTurn(() => (scope.isClosed() ? undefined : step())).catch(
      log.failureOf('showing a notification'),
    );
}
