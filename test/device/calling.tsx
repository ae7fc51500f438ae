import { View } from 'react-native';
import { createStore } from 'zustand';

function aTrack(kind) {
  return { kind, enabled: true, applyConstraints: jest.fn(async () => {}) };
}

/** Connects once it has both descriptions and a candidate, and refuses them out of order. */
function aPeerConnection(events) {
  const senders = [];
  const sentKinds = () => senders.map(({ track }) => track.kind).join();
  let awaitsAnswer = false;
  const peer = {
    isClosed: false,
    iceRestarts: 0,
    local: null,
    remote: null,
    videoEncoding: {},
    heardTrack: aTrack('audio'),
    loseNetwork: () => events.onConnectionChange(false),

    addTrack: track =>
      senders.push({
        track,
        getParameters: () => ({ encodings: [{}] }),
        setParameters: async ({ encodings }) => void (peer.videoEncoding = encodings[0]),
      }),
    getSenders: () => senders,
    getReceivers: () => [{ track: peer.heardTrack }],
    async createOffer({ iceRestart }) {
      if (iceRestart) peer.iceRestarts++;
      return { sdp: `${sentKinds()} offer ${peer.iceRestarts}` };
    },
    createAnswer: async () => ({ sdp: `${sentKinds()} answer to ${peer.remote.sdp}` }),
    async setLocalDescription(description) {
      peer.local = description;
      awaitsAnswer = description.type === 'offer';
      events.onCandidate({ candidate: 'candidate' });
    },
    async setRemoteDescription(description) {
      if (awaitsAnswer !== (description.type === 'answer')) throw new Error('Out of turn.');

      awaitsAnswer = false;
      peer.remote = description;
      for (const kind of ['audio', 'video']) {
        if (description.sdp.split(' to ')[0].includes(kind))
          events.onTrack(kind, { getTracks: () => [] });
      }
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
  const services = new Set();
  const peers = [];
  const tracks = {};
  const interruptions = createStore(() => false);
  const routes = createStore(() => ({ available: ['earpiece', 'speaker'], selected: 'earpiece' }));
  const hold = (name, isHeld) => void (isHeld ? inUse.add(name) : inUse.delete(name));

  function open(kind) {
    const track = (tracks[kind] = aTrack(kind));

    hold(`${kind} capture`, true);
    return { getTracks: () => [track] };
  }

  return {
    inUse: () => [...inUse, ...[...services].map(({ name }) => name)],
    calling: {
      openPeers: () => peers.filter(peer => !peer.isClosed),
      track: kind => tracks[kind],

      openMicrophone: async () => open('audio'),
      openCamera: async () => open('video'),
      closeStream: stream => hold(`${stream.getTracks()[0].kind} capture`, false),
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
      interrupt: interruptions.setState,
      onInterruption: interruptions.subscribe,
      setRingtone: isOn => hold('ringtone', isOn),
      setRingback: isOn => hold('ringback', isOn),
    },
    foregroundService: {
      isRunning: async () => services.size > 0,
      hold(use) {
        const service = { name: `service for ${use}` };

        services.add(service);
        return () => services.delete(service);
      },
    },
  };
}
