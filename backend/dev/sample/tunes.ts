import { range, sumBy } from 'es-toolkit';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Output,
  WavOutputFormat,
} from 'mediabunny';

const SAMPLE_RATE = 16_000;
const RING_SECONDS = 4;
const STRIKE_SECONDS = 0.01;
const LOUDNESS = 6000;

export interface Tune {
  /** In hertz, played in turn. */
  notes: number[];
  /** The multiples of a note's pitch that sound with it, which give an instrument its voice. */
  overtones: number[];
  secondsPerNote: number;
  rounds: number;
}

/** Plays the tune on a made-up struck instrument, into the bytes of a WAV file. */
export function synthesise({ notes, overtones, secondsPerNote, rounds }: Tune): Promise<Buffer> {
  const sounds = notes.map(note => strike(note, overtones));
  const strikes = range(rounds).flatMap(() => sounds);
  const gap = secondsPerNote * SAMPLE_RATE;
  const samples = new Int16Array((strikes.length - 1) * gap + RING_SECONDS * SAMPLE_RATE);

  for (const [index, sound] of strikes.entries()) {
    const start = index * gap;

    samples.set(
      sound.map((sample, at) => sample + (samples[start + at] ?? 0)),
      start,
    );
  }

  return toWav(samples);
}

function strike(hertz: number, overtones: number[]): number[] {
  return range(RING_SECONDS * SAMPLE_RATE).map(index => {
    const time = index / SAMPLE_RATE;
    const volume = Math.min(time / STRIKE_SECONDS, 1) * (1 - time / RING_SECONDS) ** 3;
    const wave = sumBy(overtones, tone => Math.sin(2 * Math.PI * hertz * tone * time) / tone);

    return LOUDNESS * volume * wave;
  });
}

async function toWav(samples: Int16Array): Promise<Buffer> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const track = new EncodedAudioPacketSource('pcm-s16');
  const decoderConfig = { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  const seconds = samples.length / SAMPLE_RATE;

  output.addAudioTrack(track);
  await output.start();
  await track.add(new EncodedPacket(new Uint8Array(samples.buffer), 'key', 0, seconds), {
    decoderConfig,
  });
  await output.finalize();

  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
