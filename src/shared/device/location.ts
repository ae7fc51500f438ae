import type { Point } from '@tapri/contract';

/** It asks for its own permission, which on Android is two: precise or approximate will do. */
export interface Locator {
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Rejects when location is switched off or no position arrives in time. `gps` fails indoors. */
  readPosition(source?: 'gps' | 'network'): Promise<Point>;
}

export interface PinMapProps {
  start: Point;
  /** How many degrees the map spans at first. */
  span: number;
  /** Called with the map's centre whenever it comes to rest. */
  onMove: (centre: Point) => void;
}
