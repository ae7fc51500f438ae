import type { Call, IceCandidate, IceServer, SessionDescription } from '@tapri/contract';
import { noop } from 'es-toolkit';

import type { CallStream } from '@shared/device/calling';
import { createScope } from '@shared/utils/scope';

import type { Link } from '../store/callState';
import type { CallContext } from './context';
import type { VideoLimit } from './video';

const RETRY_MS = 8000;

export interface MediaSetup {
  call: Call;
  stream: CallStream;
  iceServers: IceServer[];
}

export interface Peer {
  takeOffer(offer: SessionDescription): void;
  takeAnswer(answer: SessionDescription): void;
  takeCandidate(candidate: IceCandidate): void;
  restartIce(): void;
  limitVideo(limit: VideoLimit): void;
  close(): void;
}

/** The connection to one other person. Only one of the two ever offers, so offers never cross. */
export function openPeer(
  { device, socket, dispatch }: CallContext,
  { call, stream, iceServers }: MediaSetup,
  { profileId, isOfferer }: { profileId: string; isOfferer: boolean },
): Peer {
  const timers = createScope();
  const address = { call_id: call.id, to: profileId };
  let steps = Promise.resolve();
  let videoLimit: VideoLimit | null = null;
  let isConnected = false;
  let isClosed = false;

  const connection = device.calling.createPeer(iceServers, {
    onCandidate: candidate => socket.notify('call.candidate', { ...address, candidate }),
    onStream: remote => report({ stream: remote }),
    onConnectionChange(isNowConnected) {
      if (isNowConnected === isConnected) return;

      isConnected = isNowConnected;
      report({ isConnected });
      retryUnlessConnected();
    },
  });

  function report(link: Link): void {
    if (!isClosed) dispatch({ type: 'linked', profileId, link, at: Date.now() });
  }

  /** Steps run in order, so a candidate waits for its description. The retry mends a failed one. */
  function inTurn(step: () => Promise<void>): void {
    steps = steps.then(() => (isClosed ? undefined : step())).catch(noop);
  }

  function retryUnlessConnected(): void {
    timers.schedule('retry', RETRY_MS, () => isOfferer && !isConnected && offer(true));
  }

  /** A description is sent before it is set, so that it travels ahead of its own candidates. */
  async function describe(type: SessionDescription['type'], { sdp = '' }): Promise<void> {
    socket.notify(`call.${type}`, { ...address, description: { type, sdp } });
    await connection.setLocalDescription({ type, sdp });
    await applyVideoLimit();
  }

  function offer(iceRestart: boolean): void {
    const options = { iceRestart, offerToReceiveVideo: call.media === 'video' };

    inTurn(async () => describe('offer', await connection.createOffer(options)));
    retryUnlessConnected();
  }

  async function applyVideoLimit(): Promise<void> {
    const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
    if (!sender) return;

    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) Object.assign(encoding, videoLimit);
    await sender.setParameters(parameters);
  }

  for (const track of stream.getTracks()) connection.addTrack(track, stream);
  if (isOfferer) offer(false);

  return {
    takeOffer: description =>
      inTurn(async () => {
        await connection.setRemoteDescription(description);
        await describe('answer', await connection.createAnswer());
      }),
    takeAnswer: description => inTurn(() => connection.setRemoteDescription(description)),
    takeCandidate: candidate => inTurn(() => connection.addIceCandidate(candidate)),

    restartIce() {
      if (isOfferer) offer(true);
      else socket.notify('call.restart', address);
    },

    limitVideo(limit) {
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
