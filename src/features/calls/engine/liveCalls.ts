import { isRinging, RING_SECONDS, ringTimeLeft, type Call } from '@tapri/contract';
import { difference } from 'es-toolkit';

import { callService } from '../services/callService';
import { isAwaitingSeat, ongoingCallOf, ringOf, unheardDeclineOf } from '../store/selectors';
import { watch, type CallContext } from './context';

/** Keeps the store's calls equal to the server's, across gaps in the connection. */
export function followCalls(context: CallContext): void {
  const { socket, device, store, dispatch, scope, log } = context;

  // How far the server's clock is ahead of the phone's, once that is known.
  let clockOffset: number | null = null;

  function hear(call: Call): void {
    if (isRinging(call)) limitRing(call);

    dispatch({ type: 'heard', call });
  }

  /** A ring stops at its deadline without word from the server, and a late one never starts. */
  function limitRing(call: Call): void {
    const expire = (): void => dispatch({ type: 'expired', callId: call.id });
    const timeLeft =
      clockOffset === null ? RING_SECONDS * 1000 : ringTimeLeft(call, Date.now() + clockOffset);
    if (timeLeft <= 0) return expire();

    scope.schedule(`ring ${call.id}`, timeLeft, expire);
  }

  async function sync(): Promise<void> {
    const before = store.getState();
    // It would give up the seat that is being taken. One follows when that is settled.
    if (isAwaitingSeat(before)) return;

    const call_id = ongoingCallOf(before)?.call?.id ?? null;

    const { calls, server_time } = await socket.request('call.sync', { call_id });
    const liveIds = calls.map(call => call.id);

    clockOffset = Date.parse(server_time) - Date.now();
    calls.forEach(hear);
    dispatch({ type: 'synced', goneIds: difference(Object.keys(before.calls), liveIds) });
  }

  // A sync fails when the connection does, and the next connection makes another.
  const trySync = (): void => void sync().catch(log.failureOf('syncing calls'));

  scope.onClose(socket.on('call.ring', hear));
  scope.onClose(socket.on('call.updated', hear));
  scope.onClose(device.push.onIncoming(push => push.kind === 'ring' && hear(push.call)));
  scope.onClose(socket.onConnect(trySync));

  // A group that the member has just joined may be in a call.
  scope.onClose(socket.on('conversation.changed', trySync));

  // Each copy of a declined call that still rings is declined again, so a lost decline is mended.
  watch(context, unheardDeclineOf, call => {
    if (call) socket.notify('call.decline', { call_id: call.id });
  });

  // A request that got no answer may still have taken a seat on the server.
  scope.onClose(
    store.subscribe((state, before) => {
      if (isAwaitingSeat(before) && !isAwaitingSeat(state)) trySync();
    }),
  );
}

/** Plays the ringtone while the app is in front. In the background a notification rings instead. */
export function playRingtone({ api, device, store, scope, log }: CallContext): void {
  let ringingId: string | undefined;

  function ringFor(callId?: string): void {
    if (callId === ringingId) return;

    ringingId = callId;
    device.callAudio.setRingtone(callId !== undefined);
    if (callId) callService.reportRinging(api, callId).catch(log.failureOf('reporting a ring'));
  }

  function update(): void {
    ringFor(device.lifecycle.getState().isInFront ? ringOf(store.getState())?.id : undefined);
  }

  scope.onClose(store.subscribe(update));
  scope.onClose(device.lifecycle.subscribe(update));
  scope.onClose(() => ringFor());
}
