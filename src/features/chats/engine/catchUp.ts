import { mapValues } from 'es-toolkit';

import { chatService } from '../services/chatService';
import { applyCatchUp } from '../store/changes';
import { RETRY_DELAY_MS, type EngineContext } from './context';

/** Fetches whatever had changed by the time of the call, and says whether that worked. */
export type CatchUpNow = () => Promise<boolean>;

export function createCatchUp({ store, api, socket, scope }: EngineContext): CatchUpNow {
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
      if (socket.isConnected()) scope.schedule('catch-up', RETRY_DELAY_MS, () => void catchUp());
      return false;
    }
  }

  // One runs at a time. Calls that come meanwhile share the next run.
  function catchUp(): Promise<boolean> {
    if (!isWaiting) latest = latest.then(run);
    isWaiting = true;

    return latest;
  }

  return catchUp;
}
