import type { callClientEvents } from '@tapri/contract';

import type { Context } from '../../context';
import type { EventHandlers } from '../../socket/events';
import { declineCall, findPeerSession, leaveCall, setSwitches, syncCalls } from './calls.service';
import { acceptCall, startCall } from './joining.service';

type Signal = 'call.offer' | 'call.answer' | 'call.candidate' | 'call.restart';

export function callsEvents({ realtime }: Context): EventHandlers<keyof typeof callClientEvents> {
  function relay(event: Signal): EventHandlers['call.restart'] {
    return async (signal, { id, sessionId, asMember }) => {
      const peerSession = await asMember(me => findPeerSession(me, sessionId, signal));

      realtime.emit([peerSession], event, { ...signal, from: id });
      return {};
    };
  }

  return {
    'call.start': (request, { sessionId, asMember }) =>
      asMember(me => startCall(me, sessionId, request)),
    'call.accept': (request, { sessionId, asMember }) =>
      asMember(me => acceptCall(me, sessionId, request)),
    'call.decline': ({ call_id }, { asMember }) => asMember(me => declineCall(me, call_id)),
    'call.end': ({ call_id }, { sessionId, asMember }) =>
      asMember(me => leaveCall(me, sessionId, call_id)),
    'call.switches': (switches, { sessionId, asMember }) =>
      asMember(me => setSwitches(me, sessionId, switches)),
    // Being heard is all that it is for.
    'call.ping': () => Promise.resolve({}),
    'call.sync': ({ call_id }, { sessionId, asMember }) =>
      asMember(me => syncCalls(me, sessionId, call_id)),
    'call.offer': relay('call.offer'),
    'call.answer': relay('call.answer'),
    'call.candidate': relay('call.candidate'),
    'call.restart': relay('call.restart'),
  };
}
