import { createStore } from 'zustand';

import { createChatEngine } from '@features/chats/engine/chatEngine';
import { ApiError } from '@shared/services/apiError';
import { serverAt } from '@shared/services/server';
import { openSession } from '@shared/session/session';

import { inMemoryStorage } from '../device/storage';

/** The real socket, except that it can be told to lose its next acknowledgement or event. */
function withFaults(socket, faults) {
  return {
    ...socket,
    async request(event, input) {
      const result = await socket.request(event, input);
      if (!faults.delete('acknowledgement')) return result;

      if (socket.isConnected()) socket.reconnect();
      throw new ApiError('offline');
    },
    on: (event, listener) => socket.on(event, payload => faults.delete(event) || listener(payload)),
  };
}

/** A member's phone: the real session and chat engine, talking to a real server. */
export async function aPhone(url: string, member) {
  const faults = new Set();
  const device = {
    storage: inMemoryStorage(),
    network: createStore(() => ({ isOnline: true })),
    lifecycle: createStore(() => ({ isInFront: true })),
  };
  const server = {
    url,
    createSocket: credentials => withFaults(serverAt(url).createSocket(credentials), faults),
  };

  const phone = {
    member,
    faults,
    /** Every message typed on this phone, in order. */
    typed: [],
    state: () => phone.engine.store.getState(),
    async launch() {
      phone.session = openSession({ device, server }, { token: member.token }, member);
      phone.engine = createChatEngine(phone.session, device);
      await phone.engine.start();
    },
    async kill() {
      phone.engine.stop();
      await phone.session.close();
    },
    until: condition =>
      new Promise(resolve => {
        const check = () => condition(phone.state()) && resolve();
        phone.engine.store.subscribe(check);
        check();
      }),
  };

  await phone.launch();
  await phone.engine.catchUp();
  return phone;
}
