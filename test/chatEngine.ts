import { createChatEngine } from '@features/chats/engine/chatEngine';
import { timelineOf } from '@features/chats/store/chat';
import { openSession } from '@shared/session/session';

import { BILAL, ME } from './builders';
import { aDevice } from './device';
import { aServer } from './server';

export function settle(ms = 0) {
  return jest.advanceTimersByTimeAsync(ms);
}

/** `ME`'s running chat engine, with one chat with Bilal. Pass an earlier result to relaunch it. */
export async function anEngine({
  device = aDevice(),
  server = aServer(),
  chat = server.addChat(BILAL),
} = {}) {
  const session = openSession({ device, server }, { token: 'token' }, ME);
  const engine = createChatEngine(session, device);
  await engine.start();
  await settle();

  const state = () => engine.store.getState();

  return {
    device,
    server,
    chat,
    engine,
    state,
    send: (body, file?) => engine.outbox.add(chat.id, { kind: 'send', content: { body }, file }),
    /** The chat's messages on the phone and on the server, oldest first. */
    shown: () => timelineOf(state().chats[chat.id]).map(message => message.body),
    stored: () => chat.messages.map(message => message.body).reverse(),
    async kill() {
      await settle();
      engine.stop();
      await session.storage.close();
    },
  };
}
