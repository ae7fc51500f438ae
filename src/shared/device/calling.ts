import type { CallMedia, IceCandidate, IceServer, SessionDescription } from '@tapri/contract';
import type { ComponentType } from 'react';

import type { Live } from './live';

// The first four interfaces are the part of the WebRTC standard that the call engine uses.

interface CallTrack {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: CameraRequest): Promise<void>;
}

export interface CallStream {
  getTracks(): CallTrack[];
}

interface SendParameters {
  encodings: { maxBitrate?: number | null; scaleResolutionDownBy?: number | null }[];
}

export interface PeerConnection {
  addTrack(track: CallTrack, stream: CallStream): unknown;
  createOffer(options: {
    iceRestart: boolean;
    offerToReceiveVideo: boolean;
  }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getSenders(): {
    track: CallTrack | null;
    getParameters(): SendParameters;
    setParameters(parameters: SendParameters): Promise<void>;
  }[];
  getReceivers(): { track: CallTrack | null }[];
  close(): void;
}

export interface CameraRequest {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

interface PeerEvents {
  onCandidate(candidate: IceCandidate): void;
  onTrack(kind: string | undefined, stream: CallStream): void;
  onConnectionChange(isConnected: boolean): void;
}

export interface CallVideoProps {
  stream: CallStream;
  isMirrored: boolean;
  /** For a video that lies over another. */
  isOnTop: boolean;
}

export interface Calling {
  openMicrophone(): Promise<CallStream>;
  openCamera(request: CameraRequest): Promise<CallStream>;
  closeStream(stream: CallStream): void;
  createPeer(iceServers: IceServer[], events: PeerEvents): PeerConnection;
  /** Fills its parent. */
  Video: ComponentType<CallVideoProps>;
}

export type AudioRoute = 'earpiece' | 'speaker' | 'bluetooth' | 'wired';

export interface AudioRoutes {
  available: AudioRoute[];
  selected: AudioRoute;
  /** Android lists no Bluetooth headset until the member lets the app find it. */
  lacksBluetoothAccess?: boolean;
}

export interface CallAudio {
  routes: Live<AudioRoutes>;
  chooseRoute(route: AudioRoute): void;
  /** Asks for what a Bluetooth headset needs. A call works without it. */
  askForHeadsets(): Promise<void>;
  startSession(media: CallMedia): void;
  stopSession(): void;
  /** Reports when an ordinary phone call takes the sound, and when it gives it back. */
  onInterruption(listener: (isInterrupted: boolean) => void): () => void;
  /** The ringtone and vibration of an incoming call. */
  setRingtone(isOn: boolean): void;
  /** The tone that a caller hears while the other phone rings. */
  setRingback(isOn: boolean): void;
}
