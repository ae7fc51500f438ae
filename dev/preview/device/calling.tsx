import { noop } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { createStore } from 'zustand';

import type { AudioRoutes, CallAudio, Calling, CallVideoProps } from '@shared/device/calling';

/** The browser's own WebRTC, so a call between two tabs carries real sound and pictures. */
export const calling: Calling = {
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
  openCamera: video => navigator.mediaDevices.getUserMedia({ video }),
  closeStream: (stream: MediaStream) => stream.getTracks().forEach(track => track.stop()),

  createPeer(iceServers, events) {
    const peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    // A phone plays a call's sound by itself. A browser needs an element for it.
    const speaker = Object.assign(new Audio(), { autoplay: true });

    peer.onicecandidate = ({ candidate }) => candidate && events.onCandidate(candidate);
    peer.onconnectionstatechange = () =>
      events.onConnectionChange(peer.connectionState === 'connected');
    peer.ontrack = ({ track, streams }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
      streams.forEach(stream => events.onTrack(track.kind, stream));
    };

    return peer;
  },

  Video,
};

function Video({ stream, isMirrored }: CallVideoProps): ReactNode {
  const attach = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video && stream instanceof MediaStream) video.srcObject = stream;
    },
    [stream],
  );

  return (
    <video
      ref={attach}
      autoPlay
      muted
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isMirrored ? '-1 1' : undefined,
      }}
    />
  );
}

/** Remembers the chosen route and plays no tones. */
export function createCallAudio(): CallAudio {
  const routes = createStore<AudioRoutes>(() => ({
    selected: 'earpiece',
    available: ['earpiece', 'speaker'],
  }));

  return {
    routes,
    chooseRoute: selected => routes.setState({ selected }),
    askForHeadsets: async () => undefined,
    startSession: media =>
      routes.setState({ selected: media === 'video' ? 'speaker' : 'earpiece' }),
    stopSession: noop,
    onInterruption(listener) {
      // The button beside the phone sends this.
      const onMessage = ({ data }: MessageEvent): unknown =>
        data === 'phone-call' && listener(true);

      window.addEventListener('message', onMessage);
      return () => window.removeEventListener('message', onMessage);
    },
    setRingtone: noop,
    setRingback: noop,
  };
}
