import { createStore, type StoreApi } from 'zustand';

import type { Socket } from '../services/socket';
import type { Scope } from '../utils/scope';

// Longer than the socket's first wait, so that an ordinary reconnection goes unmentioned.
const LOST_AFTER_MS = 6000;

/** How the socket stands. It is `lost` once it has been `down` for some seconds. */
export type Link = StoreApi<{ status: 'up' | 'down' | 'lost' }>;

export function createLink(): Link {
  return createStore(() => ({ status: 'down' }));
}

export function followSocket(link: Link, socket: Socket, scope: Scope): void {
  function markUp(): void {
    scope.cancel(link);
    link.setState({ status: 'up' });
  }

  function markDown(): void {
    link.setState({ status: 'down' });
    scope.schedule(link, LOST_AFTER_MS, () => link.setState({ status: 'lost' }));
  }

  scope.onClose(socket.onConnect(markUp));
  scope.onClose(socket.onDisconnect(markDown));
  markDown();
}
