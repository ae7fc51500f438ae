import { mapValues } from 'es-toolkit';

import { chatService } from '../services/chatService';
import { applyCatchUp } from '../store/changes';
import { RETRY_DELAY_MS, type EngineContext } from './context';

/** Each call resolves with whether it worked. */
export interface CatchUp {
  /** Fetches whatever had changed by the time of the call. */
  now: () => Promise<boolean>;
  /** Fetches nothing if what is awaited is here, or comes with the answer that is on its way. */
  unless: (hasArrived: () => boolean) => Promise<boolean>;
}

export function createCatchUp({ store, api, socket, scope }: EngineContext): CatchUp {
  let latest = Promise.resolve(true);
  let isWaiting = false;

  async function fetchChanges(): Promise<void> {
    const asked = mapValues(store.getState().chats, chat => chat.revision);
    const answer = await chatService.catchUp(api, asked);

    store.setState(({ chats }) => ({
      chats: applyCatchUp(chats, answer, asked),
      clockOffset: Date.parse(answer.server_time) - Date.now(),
      catchUpError: null,
    }));

    if (answer.has_more) await fetchChanges();
  }

  async function run(): Promise<boolean> {
    isWaiting = false;

    try {
      await fetchChanges();
      return true;
    } catch (error) {
      store.setState({ catchUpError: error });
      if (socket.isConnected()) scope.schedule('catch-up', RETRY_DELAY_MS, () => void now());
      return false;
    }
  }

  // One runs at a time. Calls that come meanwhile share the next run.
  function now(): Promise<boolean> {
    if (!isWaiting) latest = latest.then(run);
    isWaiting = true;

    return latest;
  }

  async function unless(hasArrived: () => boolean): Promise<boolean> {
    if (!hasArrived()) await latest;

    return hasArrived() || now();
  }

  return { now, unless };
}
