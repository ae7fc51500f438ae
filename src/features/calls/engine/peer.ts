import type {
  Call,
  IceCandidate,
  IceServer,
  Negotiation,
  SessionDescription,
} from '@tapri/contract';
import { isEqual } from 'es-toolkit';

import type { CallStream } from '@shared/device/calling';
import { createScope } from '@shared/utils/scope';

import type { Link } from '../store/callState';
import type { CallContext } from './context';
import type { VideoLimit } from './video';

const FIRST_RETRY_MS = 8000;

export interface MediaSetup {
  call: Call;
  microphone: CallStream;
  iceServers: IceServer[];
}

export interface Peer {
  takeOffer(offer: Negotiation): void;
  takeAnswer(answer: Negotiation): void;
  takeCandidate(candidate: IceCandidate): void;
  restartIce(): void;
  /** Adds a camera to a connection that began without one. */
  addCamera(camera: CallStream): void;
  limitVideo(limit: VideoLimit): void;
  /** Silences the other person while this phone is on hold. */
  followHold(): void;
  close(): void;
}

/** The connection to one other person. Only one of the two ever offers, so offers never cross. */
export function openPeer(
  { store, device, socket, dispatch, log }: CallContext,
  { call, microphone, iceServers }: MediaSetup,
  { profileId, isOfferer }: { profileId: string; isOfferer: boolean },
): Peer {
  const timers = createScope();
  const address = { call_id: call.id, to: profileId };
  let steps = Promise.resolve();
  let videoLimit: VideoLimit | null = null;
  let round = 0;
  let retries = 0;
  let isConnected = false;
  let isClosed = false;

  const connection = device.calling.createPeer(iceServers, {
    onCandidate: candidate => socket.notify('call.candidate', { ...address, candidate }),
    onTrack: (kind, stream) => (kind === 'video' ? report({ video: stream }) : followHold()),
    onConnectionChange(isNowConnected) {
      if (isNowConnected === isConnected) return;

      isConnected = isNowConnected;
      retries = 0;
      report({ isConnected });
      retryUnlessConnected();
    },
  });

  function report(link: Link): void {
    if (!isClosed) dispatch({ type: 'linked', profileId, link, at: Date.now() });
  }

  /** Steps run in order, so a candidate waits for its description. The retry mends a failed one. */
  function inTurn(step: () => Promise<void>): void {
    steps = steps
      .then(() => (isClosed ? undefined : step()))
      .catch(log.failureOf('connecting a call'));
  }

  /** Each wait is twice the last, so that a slow link is not restarted before it can connect. */
  function retryUnlessConnected(): void {
    timers.schedule('retry', FIRST_RETRY_MS * 2 ** retries, () => {
      if (!isOfferer || isConnected) return;

      retries++;
      offer(true);
    });
  }

  /** A description is sent before it is set, so that it travels ahead of its own candidates. */
  async function describe(type: SessionDescription['type'], { sdp = '' }): Promise<void> {
    socket.notify(`call.${type}`, { ...address, round, description: { type, sdp } });
    await connection.setLocalDescription({ type, sdp });
    await applyVideoLimit();
  }

  function offer(iceRestart: boolean): void {
    // An audio call too leaves room for video, because an answer cannot add any.
    const options = { iceRestart, offerToReceiveVideo: true };

    inTurn(async () => {
      round++;
      await describe('offer', await connection.createOffer(options));
    });
    retryUnlessConnected();
  }

  async function applyVideoLimit(): Promise<void> {
    const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
    if (!sender) return;

    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) Object.assign(encoding, videoLimit);
    await sender.setParameters(parameters);
  }

  function restartIce(): void {
    if (isOfferer) offer(true);
    else socket.notify('call.restart', address);
  }

  /** Every track goes under the microphone's stream, which keeps lips and voice in step. */
  function send(stream?: CallStream | null): void {
    for (const track of stream?.getTracks() ?? []) connection.addTrack(track, microphone);
  }

  function followHold(): void {
    for (const { track } of connection.getReceivers()) {
      if (track?.kind === 'audio') track.enabled = !store.getState().current?.isOnHold;
    }
  }

  send(microphone);
  send(store.getState().current?.camera);
  if (isOfferer) offer(false);

  return {
    takeOffer: theirs =>
      inTurn(async () => {
        round = theirs.round ?? 0;
        await connection.setRemoteDescription(theirs.description);
        await describe('answer', await connection.createAnswer());
      }),
    takeAnswer: theirs =>
      inTurn(async () => {
        if (theirs.round === round) await connection.setRemoteDescription(theirs.description);
      }),
    takeCandidate: candidate => inTurn(() => connection.addIceCandidate(candidate)),
    restartIce,
    followHold,

    addCamera(camera) {
      send(camera);
      restartIce();
    },

    limitVideo(limit) {
      if (isEqual(limit, videoLimit)) return;

      videoLimit = limit;
      inTurn(applyVideoLimit);
    },

    close() {
      isClosed = true;
      timers.close();
      dispatch({ type: 'unlinked', profileId });
      connection.close();
    },
  };
}
