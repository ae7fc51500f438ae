import { RING_SECONDS, type Call, type PushPayload } from '@tapri/contract';
import { v4 as randomUuid } from 'uuid';

import type { Push } from '@shared/device/notifications';

export interface FakePush extends Push {
  /** Rings as a real call would. The server does not know the call, so Accept finds nobody. */
  fireIncomingCall(): void;
}

/** Passes on every real push, and makes up an incoming call on demand. */
export function createFakePush(real: Push): FakePush {
  const handlers = new Set<(push: PushPayload) => void>();

  return {
    ...real,

    onIncoming(handler) {
      const stopListening = real.onIncoming(handler);
      handlers.add(handler);

      return () => {
        stopListening();
        handlers.delete(handler);
      };
    },

    fireIncomingCall() {
      const push = { kind: 'ring', call: aCall(), time_left_ms: RING_SECONDS * 1000 } as const;

      for (const handler of handlers) handler(push);
    },
  };
}

function aCall(): Call {
  const now = new Date().toISOString();
  const profile = { id: randomUuid(), display_name: 'Test Caller', avatar_url: null };

  return {
    id: randomUuid(),
    conversation_id: randomUuid(),
    kind: 'direct',
    title: null,
    media: 'audio',
    started_by: profile.id,
    status: 'ringing',
    direction: 'incoming',
    started_at: now,
    ended_at: null,
    duration_s: 0,
    has_rung: true,
    revision: 1,
    participants: [
      {
        profile,
        state: 'joined',
        joined_at: now,
        is_muted: false,
        is_camera_on: false,
        is_on_hold: false,
        has_rung: false,
      },
    ],
  };
}
