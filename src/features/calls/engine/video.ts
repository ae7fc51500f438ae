import type { CameraRequest } from '@shared/device/calling';

const UPLOAD_BITS_PER_SECOND = 1_400_000;

export interface VideoLimit {
  maxBitrate: number;
  scaleResolutionDownBy: number;
}

export function cameraRequest(isFront: boolean): CameraRequest {
  return { facingMode: isFront ? 'user' : 'environment', width: 960, height: 540, frameRate: 24 };
}

/** In a mesh the phone encodes and uploads a copy for each other person, so they share one budget. */
export function videoLimitFor(otherPeople: number): VideoLimit {
  return {
    maxBitrate: Math.round(UPLOAD_BITS_PER_SECOND / otherPeople),
    scaleResolutionDownBy: Math.ceil(Math.sqrt(otherPeople)),
  };
}
