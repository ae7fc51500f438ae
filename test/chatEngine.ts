import { createMessageEngine } from '@features/messages/engine/messageEngine';
import { SEND } from '@features/messages/store/kinds';
import { messagesIn, START } from '@features/messages/store/pages';

import { BILAL } from './builders';
import { aDevice } from './device';
import { aServer } from './server';
import { aSession } from './session';

export function settle(ms = 0) {
  return jest.advanceTimersByTimeAsync(ms);
}

/** Long enough for events to be applied, reported and saved. */
export const A_MOMENT = 1000;

/** `ME`'s running message engine, with a chat with Bilal open. Pass an earlier result to relaunch it. */
export async function anEngine({
  device = aDevice(),
  server = aServer(),
  chat = server.addChat(BILAL),
} = {}) {
  const session = await aSession({ device, server }, [createMessageEngine]);
  const engine = session.engineOf(createMessageEngine);
  await settle();
  const closeChat = engine.history.open(chat.id);
  await settle();

  const state = () => engine.store.getState();
  const history = () => state().histories[chat.id];
  const timeline = () => messagesIn(history().pages, history().shown);

  return {
    device,
    server,
    chat,
    engine,
    state,
    history,
    timeline,
    closeChat,
    outbox: session.outbox,
    row: () => state().chats[chat.id],
    waiting: () => session.outbox.store.getState().entries,
    add: (kind, payload) => session.outbox.add(kind, { chatId: chat.id, ...payload }),
    send: (body, files?) => session.outbox.add(SEND, { chatId: chat.id, content: { body } }, files),
    /** The chat's messages on the phone and on the server, oldest first. */
    shown: () => timeline().map(message => message.body),
    stored: () => chat.messages.map(message => message.body).reverse(),
    async scrollToStart() {
      while (history().shown.from !== START) await engine.history.loadOlder(chat.id);
    },
    async kill() {
      await settle(A_MOMENT);
      await session.close();
    },
  };
}

/** Restarts the app with no network. */
export async function relaunchOffline(phone) {
  await phone.kill();
  phone.server.goDown();

  return anEngine(phone);
}
