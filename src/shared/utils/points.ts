import type { Point } from '@tapri/contract';
import { round } from 'es-toolkit';

/** About 11 metres. */
const DECIMALS = 4;

/** A point as it goes into a chat, with no more digits than its sender is shown. */
export function toSharedPoint({ lat, lng }: Point): Point {
  return { lat: round(lat, DECIMALS), lng: round(lng, DECIMALS) };
}

export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(DECIMALS)}, ${lng.toFixed(DECIMALS)}`;
}
