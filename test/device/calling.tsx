import { View } from 'react-native';
import { createStore } from 'zustand';

function aTrack(kind) {
  return { kind, enabled: true, applyConstraints: jest.fn(async () => {}) };
}

/** Connects once it has both descriptions and a candidate, and refuses them out of order. */
function aPeerConnection(events) {
  const senders = [];
  let awaitsAnswer = false;
  const peer = {
    isClosed: false,
    iceRestarts: 0,
    local: null,
    remote: null,
    videoEncoding: {},
    loseNetwork: () => events.onConnectionChange(false),

    addTrack: track =>
      senders.push({
        track,
        getParameters: () => ({ encodings: [{}] }),
        setParameters: async ({ encodings }) => void (peer.videoEncoding = encodings[0]),
      }),
    getSenders: () => senders,
    async createOffer({ iceRestart }) {
      if (iceRestart) peer.iceRestarts++;
      return { sdp: `offer ${peer.iceRestarts}` };
    },
    createAnswer: async () => ({ sdp: `answer to ${peer.remote.sdp}` }),
    async setLocalDescription(description) {
      peer.local = description;
      awaitsAnswer = description.type === 'offer';
      events.onCandidate({ candidate: 'candidate' });
    },
    async setRemoteDescription(description) {
      if (awaitsAnswer !== (description.type === 'answer')) throw new Error('Out of turn.');

      awaitsAnswer = false;
      peer.remote = description;
      events.onStream({ getTracks: () => [] });
    },
    async addIceCandidate() {
      if (!peer.remote) throw new Error('A candidate came before its description.');

      events.onConnectionChange(true);
    },
    close: () => void (peer.isClosed = true),
  };

  return peer;
}

/** `inUse` names whatever the app holds of the phone right now. */
export function callStandIns() {
  const inUse = new Set();
  const peers = [];
  const streams = [];
  const routes = createStore(() => ({ available: ['earpiece', 'speaker'], selected: 'earpiece' }));
  const hold = (name, isHeld) => void (isHeld ? inUse.add(name) : inUse.delete(name));

  return {
    inUse: () => [...inUse],
    calling: {
      openPeers: () => peers.filter(peer => !peer.isClosed),
      track: kind => streams.at(-1).find(track => track.kind === kind),

      async openStream(camera) {
        const tracks = camera ? [aTrack('audio'), aTrack('video')] : [aTrack('audio')];

        streams.push(tracks);
        hold('capture', true);
        return { getTracks: () => tracks };
      },
      closeStream: () => hold('capture', false),
      createPeer(_iceServers, events) {
        peers.push(aPeerConnection(events));
        return peers.at(-1);
      },
      Video: () => <View testID="call video" />,
    },
    callAudio: {
      routes,
      chooseRoute: selected => routes.setState({ selected }),
      askForHeadsets: async () => {},
      startSession: () => hold('audio session', true),
      stopSession: () => ['audio session', 'ringback'].forEach(name => hold(name, false)),
      setRingtone: isOn => hold('ringtone', isOn),
      setRingback: isOn => hold('ringback', isOn),
    },
    foregroundService: {
      isAvailable: false,
      hold(use) {
        hold(`service for ${use}`, true);
        return () => hold(`service for ${use}`, false);
      },
    },
  };
}
