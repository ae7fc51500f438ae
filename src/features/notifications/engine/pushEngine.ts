import { delay } from 'es-toolkit';
import * as z from 'zod';

import type { Engine, Session } from '@shared/session/session';
import { createChore } from '@shared/utils/chore';

// Covers what is on its way, and the error in the phone's idea of the server's clock.
const OVERLAP_MS = 5000;
const RECONNECT_MS = 10_000;

/** Has the member's pushes sent to this phone, and after a gap those that it missed. */
interface PushEngine extends Engine {
  /** The server's time up to which this phone has heard everything. */
  heardUntil(): string;
  /** Replaces a connection that has died without a word, as one may while the phone sleeps. */
  checkConnection(): Promise<void>;
}

export function createPushEngine(session: Session): PushEngine {
  const { device, socket, storage, clock, scope, log } = session;
  const justNow = (): string => new Date(clock.now() - OVERLAP_MS).toISOString();
  let heardUntil = justNow();
  let hasGap = true;

  function markHeard(time: string): void {
    heardUntil = time;
    storage.write('pushedUntil', time).catch(log.failureOf('saving how far pushes have come'));
  }

  /** A member with the app in front sees what they missed in the chat list. */
  async function register(): Promise<void> {
    const in_front = device.lifecycle.getState().isInFront;
    const since = hasGap && !in_front ? heardUntil : undefined;
    const askedAt = justNow();

    await device.push.registerToken(socket, { in_front, since });
    hasGap = false;
    // What was missed comes after the answer, so the mark waits for it.
    if (!since) markHeard(askedAt);
  }

  const keepRegistered = createChore('registering for pushes', session, async () => {
    if (socket.isConnected()) await register();
  });

  return {
    heardUntil: () => heardUntil,

    async checkConnection() {
      try {
        await register();
      } catch {
        socket.reconnect();
        await delay(RECONNECT_MS);
      }
    },

    async restore() {
      heardUntil = (await storage.read('pushedUntil', z.string())) ?? heardUntil;
    },

    start() {
      const subscriptions = [
        socket.onConnect(() => {
          hasGap = true;
          keepRegistered.nudge();
        }),
        device.lifecycle.subscribe(keepRegistered.nudge),
        device.push.onIncoming(() => markHeard(justNow())),
        socket.on('message.new', () => hasGap || markHeard(justNow())),
      ];
      subscriptions.forEach(scope.onClose);
    },
  };
}
