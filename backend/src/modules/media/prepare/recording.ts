import { join } from 'node:path';

import {
  ADTS,
  AdtsOutputFormat,
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  FLAC,
  FlacOutputFormat,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  QTFF,
  WAVE,
  WavOutputFormat,
  WEBM,
  WebMOutputFormat,
  type InputFormat,
  type InputTrack,
  type OutputFormat,
} from 'mediabunny';

import { STEP_SECONDS, type Prepared } from './prepared';

const PLAYS_EARLY = new Mp4OutputFormat({ fastStart: 'reserve' });

// No playlist formats: those name other files for the reader to open.
const WRITERS = new Map<InputFormat, OutputFormat>([
  [MP4, PLAYS_EARLY],
  [QTFF, new MovOutputFormat({ fastStart: 'reserve' })],
  [WEBM, new WebMOutputFormat()],
  [MATROSKA, new MkvOutputFormat()],
  [MP3, new Mp3OutputFormat()],
  [OGG, new OggOutputFormat()],
  [WAVE, new WavOutputFormat()],
  [FLAC, new FlacOutputFormat()],
  [ADTS, new AdtsOutputFormat()],
]);
const BUFFER_BYTES = 1024 * 1024;
// About three hours of sound. The writer keeps a record of each packet in memory.
const MAX_PACKETS = 500_000;

// Its warnings quote a member's file, and would not be lines of our log.
Logging.level = LogLevel.Silent;

export function prepareAudio(original: Prepared): Promise<Prepared> {
  return reading(original.path, async input => ({
    ...original,
    kind: 'audio',
    mime: original.mime.replace('video/', 'audio/'),
    duration_s: await input.computeDuration(),
  }));
}

/** Copies the picture and sound into a new file that has no tags and its index at the front. */
export function prepareVideo(original: Prepared, folder: string): Promise<Prepared> {
  return reading(original.path, async input => {
    // Phones do not play Matroska, and a copy would lose its subtitles.
    if (original.extension === 'mkv') return original;

    const picture = await input.getPrimaryVideoTrack();
    if (!picture && (await input.getPrimaryAudioTrack())) return prepareAudio(original);
    if (!picture) return original;

    const extension = original.extension === 'webm' ? 'webm' : 'mp4';
    const format = extension === 'webm' ? new WebMOutputFormat() : PLAYS_EARLY;
    const path = join(folder, 'video');
    await copyTracks(input, format, path);

    return {
      kind: 'video',
      mime: format.mimeType,
      extension,
      path,
      width: await picture.getDisplayWidth(),
      height: await picture.getDisplayHeight(),
      duration_s: await input.computeDuration(),
    };
  });
}

/** Copies a recording's picture and sound, and nothing else, into a file of the same format. */
export function copyWithoutTags(from: string, to: string): Promise<void> {
  return reading(from, async input =>
    copyTracks(input, WRITERS.get(await input.getFormat()) ?? PLAYS_EARLY, to),
  );
}

async function copyTracks(input: Input, format: OutputFormat, path: string): Promise<void> {
  const target = new FilePathTarget(path, { chunkSize: BUFFER_BYTES });
  const output = new Output({ format, target });

  try {
    await convert(input, output);
  } catch (error) {
    // The target opens its file at once, and would leave it open.
    await output.cancel();
    throw error;
  }
}

async function convert(input: Input, output: Output): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    video: roomForIndex,
    audio: roomForIndex,
    // Opus starts a little before zero, which WebM can hold only when it is shifted.
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user'))
    throw new Error('A track cannot be copied.');

  await conversion.execute();
}

/** Counts the packets that are really there, because a header can claim any length. */
async function roomForIndex(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  let bytesLeft = await track.input.source.getSize();
  let count = 0;

  for await (const { byteLength } of packets) {
    bytesLeft -= Math.max(byteLength, 1);
    count += 1;
    if (bytesLeft < 0 || count > MAX_PACKETS) throw new Error('The track claims too much.');
  }

  return { maximumPacketCount: count };
}

/** At the deadline the input is closed, which fails whatever is still reading it. */
function reading<Result>(path: string, work: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({
    formats: [...WRITERS.keys()],
    source: new FilePathSource(path, { maxCacheSize: BUFFER_BYTES }),
  });
  const deadline = setTimeout(() => input.dispose(), STEP_SECONDS * 1000);

  return work(input).finally(() => {
    clearTimeout(deadline);
    input.dispose();
  });
}
