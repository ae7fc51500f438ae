import type { Dimensions } from '@tapri/contract';

import type { Shrinker, Shrunk } from '@shared/device/media';

import { blobAt } from './files';

const POSTER_SIDE = 720;

function toShrunk(blob: Blob): Shrunk {
  return { uri: URL.createObjectURL(blob), size_bytes: blob.size };
}

/** H.264 needs even sides. */
function within(longSide: number, { width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side: number): number => 2 * Math.round((side * scale) / 2);

  return { width: scaled(width), height: scaled(height) };
}

async function toJpeg(picture: ImageBitmap, longSide: number): Promise<Shrunk> {
  const { width, height } = within(longSide, picture);
  const canvas = new OffscreenCanvas(width, height);

  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  picture.close();
  return toShrunk(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

async function firstFrameOf(uri: string): Promise<ImageBitmap> {
  const video = document.createElement('video');
  const src = URL.createObjectURL(await blobAt(uri));

  await new Promise((onseeked, onerror) =>
    Object.assign(video, { src, onseeked, onerror, currentTime: 0.001 }),
  );
  return createImageBitmap(video);
}

/** Converts for real, with the browser's own codecs. */
export const shrinker: Shrinker = {
  photo: async ({ uri }, longSide) => toJpeg(await createImageBitmap(await blobAt(uri)), longSide),

  poster: ({ uri }) =>
    firstFrameOf(uri).then(
      async frame => ({ ...(await toJpeg(frame, POSTER_SIDE)), mime: 'image/jpeg' }),
      () => null,
    ),

  async video({ uri, width = 0, height = 0 }, { longSide, bitsPerSecond }, { signal, onProgress }) {
    const media = await import('mediabunny');
    const source = new media.BlobSource(await blobAt(uri));
    const target = new media.BufferTarget();
    const conversion = await media.Conversion.init({
      input: new media.Input({ source, formats: [media.MP4, media.QTFF, media.WEBM] }),
      output: new media.Output({ target, format: new media.Mp4OutputFormat() }),
      tracks: 'primary',
      video: {
        ...within(longSide, { width, height }),
        fit: 'fill',
        quality: new media.Quality({ bitrate: bitsPerSecond }),
      },
      tags: {},
      showWarnings: false,
    });
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user'))
      throw new Error('The browser lacks a codec for this video.');

    conversion.onProgress = onProgress;
    signal?.addEventListener('abort', () => void conversion.cancel());
    await conversion.execute();

    return toShrunk(new Blob([target.buffer ?? ''], { type: 'video/mp4' }));
  },
};
