import {
  CALL_AWAY_SECONDS,
  CALL_PING_SECONDS,
  RING_SECONDS,
  type Call,
  type NewCall,
} from '@tapri/contract';
import { retry } from 'es-toolkit';

import type { CallStream } from '@shared/device/calling';
import { ApiError, codeOf, isTemporary } from '@shared/services/apiError';

import { callService } from '../services/callService';
import type { Ending } from '../store/callState';
import { endingOf, needsAnswer, peopleIn, phaseOf, type Phase } from '../store/selectors';
import { followCamera, openCamera } from './camera';
import { watch, type CallContext } from './context';
import { keepMesh } from './mesh';
import { followSwitches } from './switches';

const PERMISSIONS = { audio: ['microphone'], video: ['microphone', 'camera'] } as const;

// The server ends a call that goes nowhere. A phone that cannot hear it gives up a little later.
const GRACE_SECONDS = 5;

// Long enough for a cut socket to come back, and shorter than the server keeps a silent phone's seat.
const KEEP_TRYING_MS = 20_000;
const RETRY_MS = 500;
const RECONNECT_MS = 5000;

/** The one teardown, safe to run twice. Without an ending, the screen closes without a word. */
export type Finish = (ending?: Ending) => void;

export type CallTarget = NewCall | (Call & Pick<NewCall, 'despite_block'>);

/** Starts a new call or joins one. All that the call takes is tied to the context's scope. */
export function enterCall(context: CallContext, target: CallTarget): Finish {
  const { memberId, api, socket, device, dispatch, scope, t } = context;
  const { conversation_id, media, despite_block } = target;
  const existing = 'id' in target ? target : null;
  const over = new AbortController();

  const finish: Finish = ending => {
    if (over.signal.aborted) return;

    over.abort();
    scope.close();
    if (existing && !mayRingAgain(ending)) dispatch({ type: 'declined', callId: existing.id });
    dispatch(ending ? { type: 'ended', ending } : { type: 'closed' });
  };

  async function connect(): Promise<void> {
    if (!device.network.getState().isOnline) throw new ApiError('offline');

    for (const permission of PERMISSIONS[media]) {
      const isGranted = await device.permissions.request(permission);
      if (!isGranted) return finish({ reason: 'denied', permission });
    }
    if (over.signal.aborted) return;

    // After a few failures the socket's own backoff would outlast the seat.
    scope.repeat(RECONNECT_MS, () => socket.isConnected() || socket.reconnect());
    const [microphone, iceServers] = await Promise.all([
      capture(),
      keepTrying(() => callService.iceServers(api)),
    ]);
    if (over.signal.aborted) return;

    followSwitches(context, microphone);
    followCamera(context);

    const call = await keepTrying(askForSeat);
    scope.onClose(() => socket.notify('call.end', { call_id: call.id }));
    if (over.signal.aborted) return;

    dispatch({ type: 'heard', call });
    dispatch({ type: 'joined', call });
    watch(context, state => state.calls[call.id], followServer);
    if (over.signal.aborted) return;

    // The server counts time away from when it last heard this phone.
    scope.repeat(CALL_PING_SECONDS * 1000, () => socket.notify('call.ping', {}));
    keepMesh(context, { call, microphone, iceServers });
    watch(context, state => state.current && phaseOf(state.current), followPhase);
  }

  /** Repeats a request that got no answer, unless the member has hung up meanwhile. */
  function keepTrying<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    const deadline = Date.now() + KEEP_TRYING_MS;

    return retry(request, {
      delay: RETRY_MS,
      signal: over.signal,
      shouldRetry: error => codeOf(error) === 'offline' && Date.now() < deadline,
    });
  }

  /** Safe to repeat: the server seats this device again in the call that the chat has. */
  function askForSeat(): Promise<Call> {
    if (socket.isConnected()) dispatch({ type: 'askedForSeat' });

    return existing
      ? socket.request('call.accept', { call_id: existing.id, despite_block })
      : socket.request('call.start', { conversation_id, media, despite_block });
  }

  async function capture(): Promise<CallStream> {
    device.callAudio.startSession(media);
    scope.onClose(device.callAudio.stopSession);
    scope.onClose(device.foregroundService.hold('audio', t('calls.ongoing')));

    const microphone = await device.calling.openMicrophone();
    scope.onClose(() => device.calling.closeStream(microphone));

    if (media === 'video' && !over.signal.aborted) await openCamera(context);
    return microphone;
  }

  function followServer(call: Call | undefined): void {
    if (!call) finish({ reason: 'ended' });
    else if (!peopleIn(call).some(({ profile }) => profile.id === memberId)) finish(endingOf(call));
  }

  function followPhase(phase: Phase | null): void {
    if (over.signal.aborted) return;

    const isUnanswered = phase === 'calling' || phase === 'ringing';
    const patience = (isUnanswered ? RING_SECONDS : CALL_AWAY_SECONDS) + GRACE_SECONDS;

    device.callAudio.setRingback(phase === 'ringing');
    scope.schedule('give up', patience * 1000, () => {
      if (phase !== 'connected') finish({ reason: isUnanswered ? 'noAnswer' : 'dropped' });
    });
  }

  dispatch({ type: 'opened', media, call: existing });
  connect().catch((error: unknown) =>
    finish(
      codeOf(error) === 'blocked_in_call'
        ? { reason: 'blockedInCall', target }
        : { reason: 'failed', error },
    ),
  );

  return finish;
}

/** An answer that failed for want of the member's consent or a network can be tried again. */
function mayRingAgain(ending?: Ending): boolean {
  return needsAnswer(ending) || (ending?.reason === 'failed' && isTemporary(ending.error));
}
