import type { EventPayload, ServerEvent } from '@tapri/contract';
import type { Server } from 'socket.io';

export interface Realtime {
  /** Sends an event to every connected device of the given members. */
  emit: <Event extends ServerEvent>(
    memberIds: string[],
    event: Event,
    payload: EventPayload<Event>,
  ) => void;
  disconnectSession(sessionId: string): void;
  /** Whether a session has a socket on this server process. */
  isConnectedHere(sessionId: string): boolean;
}

/** Each socket is in two rooms, named by the ids of its member and its session. */
export function createRealtime(io: Server): Realtime {
  return {
    emit(memberIds, event, payload) {
      // Socket.IO reads an empty list of rooms as "everyone".
      if (memberIds.length > 0) io.to(memberIds).emit<string>(event, payload);
    },
    disconnectSession(sessionId) {
      io.in(sessionId).disconnectSockets(true);
    },
    isConnectedHere: sessionId => io.sockets.adapter.rooms.has(sessionId),
  };
}
