import { join } from 'node:path';

import {
  ADTS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  FLAC,
  Input,
  MP3,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  WAVE,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import type { Prepared } from './prepared';

// No playlist formats: those name other files for the reader to open.
const FORMATS = [MP4, QTFF, WEBM, MP3, OGG, WAVE, FLAC, ADTS];
const BUFFER_BYTES = 1024 * 1024;

export function prepareAudio(original: Prepared): Promise<Prepared> {
  return reading(original, async input => ({
    ...original,
    kind: 'audio',
    mime: original.mime.replace('video/', 'audio/'),
    duration_s: await input.computeDuration(),
  }));
}

/** Copies the picture and sound into a new file that has no tags and its index at the front. */
export function prepareVideo(original: Prepared, folder: string): Promise<Prepared> {
  return reading(original, async input => {
    const picture = await input.getPrimaryVideoTrack();
    if (!picture && (await input.getPrimaryAudioTrack())) return prepareAudio(original);
    if (!picture) return original;

    const extension = original.extension === 'webm' ? 'webm' : 'mp4';
    const format =
      extension === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
    const path = join(folder, 'video');
    const output = new Output({
      format,
      target: new FilePathTarget(path, { chunkSize: BUFFER_BYTES }),
    });

    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    });
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user'))
      return original;
    await conversion.execute();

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

function reading({ path }: Prepared, work: (input: Input) => Promise<Prepared>): Promise<Prepared> {
  const input = new Input({
    formats: FORMATS,
    source: new FilePathSource(path, { maxCacheSize: BUFFER_BYTES }),
  });

  return work(input).finally(() => input.dispose());
}
