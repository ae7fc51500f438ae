import type { Call, CallMedia, NewCall } from '@tapri/contract';
import { omit } from 'es-toolkit';

import type { CallStream } from '@shared/device/calling';

/** Why a call is over, for as long as the screen says so. */
export type Ending =
  | { reason: 'ended' | 'declined' | 'busy' | 'noAnswer' | 'dropped' }
  | { reason: 'denied'; permission: 'microphone' | 'camera' }
  | { reason: 'blockedInCall'; target: NewCall | Call }
  | { reason: 'failed'; error: unknown };

/** The media connection to one other person. */
export interface Link {
  isConnected?: boolean;
  video?: CallStream;
}

export interface Switches {
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isOnHold: boolean;
}

/** The call that this phone is in, is entering, or has just left. */
export interface CurrentCall extends Switches {
  media: CallMedia;
  /** Null until the server has started an outgoing call. */
  call: Call | null;
  /** The server may have seated this phone, which has yet to hear so. */
  isAwaitingSeat: boolean;
  hasJoined: boolean;
  /** Null until the camera is first turned on. */
  camera: CallStream | null;
  links: Record<string, Link>;
  connectedAt: number | null;
  ending: Ending | null;
}

export interface CallState {
  /** The newest copy of each call that the phone has heard of. */
  calls: Record<string, Call>;
  /** By id, the calls that must not ring here again, and why. */
  silenced: Record<string, 'declined' | 'expired'>;
  current: CurrentCall | null;
  /** How many times `calls` has been made equal to the server's. */
  syncs: number;
}

export type CallEvent =
  | { type: 'heard'; call: Call }
  | { type: 'synced'; goneIds: string[] }
  | { type: 'declined' | 'expired'; callId: string }
  | { type: 'opened'; media: CallMedia; call: Call | null }
  | { type: 'closed' }
  | CurrentCallEvent;

type CurrentCallEvent =
  | { type: 'cameraOpened'; camera: CallStream }
  | { type: 'askedForSeat' }
  | { type: 'joined'; call: Call }
  | { type: 'switched'; switches: Partial<Switches> }
  | { type: 'linked'; profileId: string; link: Link; at: number }
  | { type: 'unlinked'; profileId: string }
  | { type: 'ended'; ending: Ending };

export const NO_CALLS: CallState = { calls: {}, silenced: {}, current: null, syncs: 0 };

export function reduceCalls(state: CallState, event: CallEvent): CallState {
  const { calls, current } = state;

  switch (event.type) {
    case 'heard': {
      const call = newestCopy(state, event.call);

      return {
        ...state,
        calls: { ...calls, [call.id]: call },
        current: current?.call?.id === call.id ? { ...current, call } : current,
      };
    }
    case 'synced':
      return { ...state, calls: omit(calls, event.goneIds), syncs: state.syncs + 1 };
    case 'declined':
    case 'expired':
      return { ...state, silenced: { ...state.silenced, [event.callId]: event.type } };
    case 'opened':
      return { ...state, current: entering(event.media, event.call) };
    case 'closed':
      return { ...state, current: null };
    default:
      if (!current || current.ending) return state;
      return { ...state, current: { ...current, ...changeOf(state, current, event) } };
  }
}

function changeOf(
  state: CallState,
  current: CurrentCall,
  event: CurrentCallEvent,
): Partial<CurrentCall> {
  const { links } = current;

  switch (event.type) {
    case 'cameraOpened':
      return { camera: event.camera };
    case 'askedForSeat':
      return { isAwaitingSeat: true };
    case 'joined': {
      const joined = {
        call: newestCopy(state, event.call),
        isAwaitingSeat: false,
        hasJoined: true,
      };

      // Asking for video can land in an audio call that the other side started a moment earlier.
      return current.media === 'video' && event.call.media === 'audio'
        ? { ...joined, media: 'audio', isCameraOn: false }
        : joined;
    }
    case 'switched':
      return event.switches;
    case 'linked':
      return {
        links: { ...links, [event.profileId]: { ...links[event.profileId], ...event.link } },
        connectedAt: current.connectedAt ?? (event.link.isConnected ? event.at : null),
      };
    case 'unlinked':
      return { links: omit(links, [event.profileId]) };
    case 'ended':
      return { ending: event.ending, camera: null, links: {} };
  }
}

function newestCopy({ calls }: CallState, call: Call): Call {
  const known = calls[call.id];

  return known && known.revision > call.revision ? known : call;
}

function entering(media: CallMedia, call: Call | null): CurrentCall {
  return {
    media,
    call,
    isAwaitingSeat: false,
    hasJoined: false,
    isMuted: false,
    isCameraOn: media === 'video',
    isFrontCamera: true,
    isOnHold: false,
    camera: null,
    links: {},
    connectedAt: null,
    ending: null,
  };
}
