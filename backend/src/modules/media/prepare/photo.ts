import { join } from 'node:path';

import { shrinkToArea, type Dimensions } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { STEP_SECONDS, type Prepared } from './prepared';

const MAX_DECODED_BYTES = 200 * 1024 * 1024;
const FULL_PIXELS = 18_000_000;
// Beyond this, counting every frame, an animation's small version is its first frame.
const SMALL_ANIMATION_PIXELS = 10_000_000;
const SMALL = { longSide: 720, leastShortSide: 240, mostLongSide: 4096, quality: 65 };
const THUMBHASH_SIDE = 32;

// Each file is read once, so libvips's cache would only hold on to memory and open files.
sharp.cache(false);

/**
 * Turns a photo upright and writes it anew, which leaves all its metadata behind. An original or
 * an animation keeps its pixels as they are.
 */
export async function preparePhoto(
  file: Prepared,
  folder: string,
  isOriginal = false,
): Promise<Prepared> {
  const { frames, ...size } = await measure(file.path);
  const full =
    isOriginal || frames > 1 ? { path: file.path, ...size } : await rewrite(file, size, folder);

  return { ...file, kind: 'image', ...full, ...(await makeSmallVersion(full.path, folder)) };
}

export async function makeSmallVersion(
  path: string,
  folder: string,
): Promise<Pick<Prepared, 'smallPath' | 'placeholder'>> {
  const { width, height, frames } = await measure(path);
  const animated = width * height * frames <= SMALL_ANIMATION_PIXELS;
  const shape = Math.max(width / height, height / width);
  const side = clamp(Math.round(shape * SMALL.leastShortSide), SMALL.longSide, SMALL.mostLongSide);
  const smallPath = join(folder, 'small.webp');

  await within(side, path, { animated }).webp({ quality: SMALL.quality }).toFile(smallPath);
  return { smallPath, placeholder: await placeholderOf(smallPath) };
}

/** Reads only the header, and refuses a picture that would take too much memory to decode. */
async function measure(path: string): Promise<Dimensions & { frames: number }> {
  const { autoOrient: size, channels, depth, pages = 1 } = await sharp(path).metadata();
  const bytesPerPixel = channels * (depth === 'uchar' ? 1 : 2);
  if (size.width * size.height * bytesPerPixel > MAX_DECODED_BYTES)
    throw new Error('The picture is too large to decode.');

  return { ...size, frames: pages };
}

async function rewrite(
  file: Prepared,
  size: Dimensions,
  folder: string,
): Promise<Dimensions & { path: string }> {
  const path = join(folder, `full.${file.extension}`);
  const wanted = shrinkToArea(size, FULL_PIXELS);
  const longSide = Math.max(wanted.width, wanted.height);
  const { width, height } = await within(longSide, file.path).toFile(path);

  return { path, width, height };
}

async function placeholderOf(path: string): Promise<string> {
  const { data, info } = await within(THUMBHASH_SIDE, path)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function within(side: number, path: string, { animated = false } = {}): Sharp {
  return sharp(path, { animated, autoOrient: true, failOn: 'error' })
    .timeout({ seconds: STEP_SECONDS })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true });
}
