import type { CallParticipant } from '@tapri/contract';

import { peopleIn } from '../store/selectors';
import { watch, type CallContext } from './context';
import { openPeer, type MediaSetup, type Peer } from './peer';
import { videoLimitFor } from './video';

/** Keeps one connection to each other person in the call, until the scope closes. */
export function keepMesh(context: CallContext, setup: MediaSetup): void {
  const { memberId, socket, scope } = context;
  const peers = new Map<string, Peer & Pick<CallParticipant, 'joined_at'>>();
  let hasReconnected = false;

  function connectTo(people: CallParticipant[]): void {
    const myPlace = people.findIndex(({ profile }) => profile.id === memberId);

    // Someone who left and came back has a new `joined_at`, and needs a new connection.
    for (const [id, peer] of peers) {
      if (people.some(one => one.profile.id === id && one.joined_at === peer.joined_at)) continue;

      peers.delete(id);
      peer.close();
    }

    people.forEach(({ profile, joined_at }, place) => {
      if (place === myPlace || peers.has(profile.id)) return;

      const peer = openPeer(context, setup, { profileId: profile.id, isOfferer: myPlace > place });
      peers.set(profile.id, { ...peer, joined_at });
    });

    for (const peer of peers.values()) peer.limitVideo(videoLimitFor(peers.size));
  }

  /**
   * The socket reconnects on every change of network, which is when the old addresses die. The
   * restart waits for the sync, which tells who joined meanwhile and made an offer that was lost.
   */
  function restartAfterGap(): void {
    if (!hasReconnected) return;

    hasReconnected = false;
    peers.forEach(peer => peer.restartIce());
  }

  function senderOf({ call_id, from }: { call_id: string; from: string }): Peer | undefined {
    return call_id === setup.call.id ? peers.get(from) : undefined;
  }

  const cleanUps = [
    socket.on('call.offer', signal => senderOf(signal)?.takeOffer(signal)),
    socket.on('call.answer', signal => senderOf(signal)?.takeAnswer(signal)),
    socket.on('call.candidate', signal => senderOf(signal)?.takeCandidate(signal.candidate)),
    socket.on('call.restart', signal => senderOf(signal)?.restartIce()),
    socket.onConnect(() => (hasReconnected = true)),
    () => connectTo([]),
  ];
  cleanUps.forEach(scope.onClose);

  watch(
    context,
    state => state.current?.camera,
    camera => camera && peers.forEach(peer => peer.addCamera(camera)),
  );
  watch(
    context,
    state => state.current?.isOnHold,
    () => peers.forEach(peer => peer.followHold()),
  );
  watch(
    context,
    state => state.current?.call ?? null,
    call => connectTo(peopleIn(call)),
  );
  watch(context, state => state.syncs, restartAfterGap);
}
