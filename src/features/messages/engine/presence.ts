import { PRESENCE_PING_SECONDS, type Presence } from '@tapri/contract';
import { omit } from 'es-toolkit';

import { chatService } from '../services/chatService';
import type { EngineContext } from './context';

/** Says that the member is here while the app is in front, and tracks which friends are. */
export function followPresence(context: EngineContext): void {
  const { store, api, socket, link, clock, scope, log } = context;
  const { lifecycle } = context.device;

  function show(friend: Presence): void {
    const remainingMs = Date.parse(friend.online_until) - clock.now();
    const isOnline = remainingMs > 0 && link.getState().status !== 'lost';

    store.setState(({ presence }) => ({
      presence: { ...presence, [friend.profile_id]: { ...friend, isOnline } },
    }));
    if (isOnline) scope.schedule(`presence:${friend.profile_id}`, remainingMs, () => show(friend));
  }

  function showAllAgain(): void {
    Object.values(store.getState().presence).forEach(show);
  }

  function ping(): void {
    if (!lifecycle.getState().isInFront) return;

    socket.notify('presence.ping', {});
    scope.schedule('ping', PRESENCE_PING_SECONDS * 1000, ping);
  }

  function arrive(): void {
    if (!socket.isConnected() || !lifecycle.getState().isInFront) return;

    ping();
    // If this fails, each friend's next ping fills the gap.
    chatService
      .onlineFriends(api)
      .then(online => online.forEach(show))
      .catch(log.failureOf('fetching presence'));
  }

  /** The two may no longer see each other, or only just have begun to. */
  function askAgainAbout({ profile_id }: { profile_id: string }): void {
    store.setState(({ presence }) => ({ presence: omit(presence, [profile_id]) }));
    arrive();
  }

  scope.onClose(socket.on('presence', show));
  scope.onClose(socket.on('friendship.changed', askAgainAbout));
  scope.onClose(clock.store.subscribe(showAllAgain));
  scope.onClose(link.subscribe(showAllAgain));
  scope.onClose(socket.afterConnect(arrive));
  scope.onClose(lifecycle.subscribe(arrive));
}
