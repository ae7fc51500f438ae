import { WAVEFORM_BARS, WAVEFORM_PEAK } from '@tapri/contract';
import { clamp, mean, once, range } from 'es-toolkit';

import type { LocalFile } from '@shared/device/media';
import type { Recorder } from '@shared/device/recorder';

const SILENCE_DB = -50;

export interface Take {
  /** Stops the microphone. Every call resolves with the same temporary file. */
  finish: () => Promise<LocalFile>;
}

export async function recordVoiceNote(
  recorder: Recorder,
  onSecond: (seconds: number) => void,
): Promise<Take> {
  const loudness: number[] = [];
  let duration_s = 0;

  const recording = await recorder.start(({ seconds, decibels }) => {
    loudness.push(clamp(1 - decibels / SILENCE_DB, 0, 1));
    duration_s = seconds;
    onSecond(Math.floor(seconds));
  });

  return {
    finish: once(async () => ({
      ...(await recording.stop()),
      duration_s,
      waveform: toWaveform(loudness),
    })),
  };
}

function toWaveform(loudness: number[]): number[] {
  const perBar = loudness.length / WAVEFORM_BARS;

  return range(WAVEFORM_BARS).map(bar => {
    const stretch = loudness.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar));

    return stretch.length > 0 ? Math.round(mean(stretch) * WAVEFORM_PEAK) : 0;
  });
}
