import { PRESENCE_PING_SECONDS, type Presence } from '@tapri/contract';

import { chatService } from '../services/chatService';
import { serverNow } from '../store/chatStore';
import type { EngineContext } from './context';

/** Says that the member is here while the app is in front, and tracks which friends are. */
export function followPresence({ store, api, socket, lifecycle, scope }: EngineContext): void {
  function show(friend: Presence): void {
    const remainingMs = Date.parse(friend.online_until) - serverNow(store.getState());
    const isOnline = remainingMs > 0;

    store.setState(({ presence }) => ({
      presence: { ...presence, [friend.profile_id]: { ...friend, isOnline } },
    }));
    if (isOnline) scope.schedule(`presence:${friend.profile_id}`, remainingMs, () => show(friend));
  }

  function ping(): void {
    if (!lifecycle.getState().isInFront) return;

    socket.notify('presence.ping', {});
    scope.schedule('ping', PRESENCE_PING_SECONDS * 1000, ping);
  }

  async function arrive(): Promise<void> {
    if (!socket.isConnected() || !lifecycle.getState().isInFront) return;

    ping();
    // If this fails, each friend's next ping fills the gap.
    const online = await chatService.onlineFriends(api).catch(() => []);
    online.forEach(show);
  }

  scope.onClose(socket.on('presence', show));
  scope.onClose(socket.onConnect(() => void arrive()));
  scope.onClose(lifecycle.subscribe(() => void arrive()));
  scope.onClose(
    store.subscribe((state, before) => {
      if (state.clockOffset !== before.clockOffset) Object.values(state.presence).forEach(show);
    }),
  );
  void arrive();
}
