import { serverNow } from '../store/chatStore';
import { useChatEngine } from './useChatEngine';

/** Tells the server's time in milliseconds, whatever the phone's clock says. */
export function useServerClock(): () => number {
  const { store } = useChatEngine();

  return () => serverNow(store.getState());
}
