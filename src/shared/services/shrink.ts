import { shrinkToArea } from '@tapri/contract';

import type { LocalFile, Shrinker, VideoWork } from '../device/media';

const PHOTO_PIXELS = { standard: 2_000_000, hd: 12_000_000 };
const VIDEO = { longSide: 1280, bitsPerSecond: 1_500_000 };

// A sticker or a forwarded picture gains little, and would lose its transparency.
const SMALL_PHOTO_BYTES = 400 * 1024;
const SHOWN_EVERYWHERE = ['image/jpeg', 'image/png', 'image/webp', 'video/mp4'];
// What a converted video comes to with its sound.
const SMALL_VIDEO_BITS_PER_SECOND = 1_700_000;

/** The version of a picked photo or video to send, which is the file itself if that is small. */
export async function shrink(
  shrinker: Shrinker,
  { shrinkTo, ...file }: LocalFile,
  work: VideoWork = {},
): Promise<LocalFile> {
  if (!shrinkTo || file.mime === 'image/gif') return file;

  const isVideo = file.mime.startsWith('video/');
  if (isSmall(file)) return { ...file, isOriginal: isVideo };

  const smaller = isVideo
    ? await shrinker.video(file, VIDEO, work)
    : await shrinker.photo(file, longSideOf(file, PHOTO_PIXELS[shrinkTo]));
  const [mime, extension] = isVideo ? ['video/mp4', '.mp4'] : ['image/jpeg', '.jpg'];

  return { ...file, ...smaller, mime, name: file.name.replace(/(\.\w+)?$/, extension) };
}

function isSmall({ mime, size_bytes, duration_s }: LocalFile): boolean {
  const smallBytes = duration_s
    ? (duration_s * SMALL_VIDEO_BITS_PER_SECOND) / 8
    : SMALL_PHOTO_BYTES;

  return SHOWN_EVERYWHERE.includes(mime) && size_bytes <= smallBytes;
}

function longSideOf({ width, height }: LocalFile, pixels: number): number {
  // A photo that the picker could not measure is taken for a camera's.
  const size = shrinkToArea(
    width && height ? { width, height } : { width: 4000, height: 3000 },
    pixels,
  );

  return Math.max(size.width, size.height);
}
