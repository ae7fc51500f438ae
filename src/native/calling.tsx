import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { Calling, CallVideoProps } from '@shared/device/calling';

export const calling: Calling = {
  openMicrophone: () => mediaDevices.getUserMedia({ audio: true }),
  openCamera: video => mediaDevices.getUserMedia({ video }),

  // Stopping a track only pauses it here. Releasing is what frees the camera and the microphone.
  closeStream: (stream: MediaStream) => stream.release(),

  createPeer(iceServers, { onCandidate, onTrack, onConnectionChange }) {
    const peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });

    peer.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) onCandidate(candidate.toJSON());
    });
    peer.addEventListener('track', ({ track, streams }) =>
      streams.forEach(stream => onTrack(track?.kind, stream)),
    );
    peer.addEventListener('connectionstatechange', () =>
      onConnectionChange(peer.connectionState === 'connected'),
    );

    return peer;
  },

  Video,
};

function Video({ stream, isMirrored, isOnTop }: CallVideoProps): ReactNode {
  return (
    stream instanceof MediaStream && (
      <RTCView
        streamURL={stream.toURL()}
        mirror={isMirrored}
        objectFit="cover"
        zOrder={isOnTop ? 1 : 0}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
