import { stat } from '@dr.pogodin/react-native-fs';
import { createVideoThumbnail, Image, Video } from 'react-native-compressor';

import type { Shrinker, Shrunk } from '@shared/device/media';

import { currentUriOf, pathOf, uriOf } from './paths';

const JPEG_QUALITY = 0.8;

async function shrunkAt(uri: string): Promise<Shrunk> {
  return { uri, size_bytes: (await stat(pathOf(uri))).size };
}

export const shrinker: Shrinker = {
  async photo({ uri }, longSide) {
    // Only `auto` decodes at a reduced size on Android, and never enlarges.
    const result = await Image.compress(currentUriOf(uri), {
      compressionMethod: 'auto',
      maxWidth: longSide,
      maxHeight: longSide,
      quality: JPEG_QUALITY,
    });

    // The library hands the photo itself back when its own version is no smaller.
    return shrunkAt(pathOf(result) === pathOf(uri) ? uri : result);
  },

  async video({ uri }, { longSide, bitsPerSecond }, { signal, onProgress }) {
    const result = await Video.compress(
      currentUriOf(uri),
      {
        compressionMethod: 'manual',
        maxSize: longSide,
        bitrate: bitsPerSecond,
        progressDivider: 2,
        getCancellationId: id =>
          signal?.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );

    // iOS answers a failed export with the video itself.
    if (pathOf(result) === pathOf(uri)) throw new Error('The video was not converted.');
    return shrunkAt(result);
  },

  poster: ({ uri }) =>
    createVideoThumbnail(currentUriOf(uri)).then(
      // Android gives an address, and iOS a path.
      ({ path }) => ({ uri: uriOf(pathOf(path)), mime: 'image/jpeg' }),
      () => null,
    ),
};
