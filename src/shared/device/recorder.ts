import type { LocalFile } from './media';

export interface SoundLevel {
  /** How long the recording has run. */
  seconds: number;
  /** 0 is the loudest that the microphone takes, and silence is far below. */
  decibels: number;
}

export interface Recording {
  /** Resolves with a temporary file, for the caller to discard. */
  stop(): Promise<LocalFile>;
}

export interface Recorder {
  /** Needs the microphone permission first. Reports the level about ten times a second. */
  start(onLevel: (level: SoundLevel) => void): Promise<Recording>;
}
