import { PUSH_CHANNEL, type EventPayload, type ServerEvent } from '@tapri/contract';
import type { Server, Socket } from 'socket.io';

export interface Realtime {
  /** Sends an event to every connected device of the given members. */
  emit: <Event extends ServerEvent>(
    memberIds: string[],
    event: Event,
    payload: EventPayload<Event>,
    exceptSocketId?: string,
  ) => void;
  disconnectSession(sessionId: string): void;
  /** How long a session's sockets on this server process have been silent. Infinity with none. */
  secondsSinceHeard(sessionId: string): number;
}

/** In place of a member's id, reaches only those of their devices that have the app in front. */
export function inFrontRoomOf(memberId: string): string {
  return `in front:${memberId}`;
}

/** A socket's rooms are named by the ids of its member and its session. */
export function createRealtime(io: Server, push: Realtime['emit']): Realtime {
  const heardAt = new WeakMap<Socket, number>();

  io.on('connection', socket => {
    const hear = (): void => void heardAt.set(socket, performance.now());

    hear();
    socket.conn.on('packet', hear);
  });

  return {
    emit(memberIds, event, payload, exceptSocketId) {
      // Socket.IO reads an empty list of rooms as "everyone".
      if (memberIds.length === 0) return;

      io.to(memberIds)
        .except(exceptSocketId ?? [])
        .emit<string>(event, payload);
      push(memberIds, event, payload);
    },
    disconnectSession(sessionId) {
      io.in(sessionId).disconnectSockets(true);
      io.of(PUSH_CHANNEL).in(sessionId).disconnectSockets(true);
    },
    secondsSinceHeard(sessionId) {
      const { adapter, sockets } = io.sockets;
      const times = [...(adapter.rooms.get(sessionId) ?? [])]
        .flatMap(id => sockets.get(id) ?? [])
        .flatMap(socket => heardAt.get(socket) ?? []);

      return (performance.now() - Math.max(...times)) / 1000;
    },
  };
}
