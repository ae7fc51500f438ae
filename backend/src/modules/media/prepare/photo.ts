import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import type { Prepared } from './prepared';

const MAX_PIXELS = 52_000_000;
const FULL_SIDE = 4096;
const SMALL_SIDE = 720;

// Each file is read once, so libvips's cache would only hold on to memory and open files.
sharp.cache(false);

/** Turns a photo upright and writes it anew, which leaves all its metadata behind. */
export async function preparePhoto(original: Prepared, folder: string): Promise<Prepared> {
  const path = join(folder, `full.${original.extension}`);
  const smallPath = join(folder, 'small.webp');

  const photo = sharp(original.path, {
    autoOrient: true,
    animated: true,
    failOn: 'error',
    limitInputPixels: MAX_PIXELS,
  });
  const { width, height, pageHeight } = await within(FULL_SIDE, photo).toFile(path);
  await within(SMALL_SIDE, sharp(path)).toFile(smallPath);

  return { ...original, kind: 'image', path, smallPath, width, height: pageHeight ?? height };
}

function within(side: number, photo: Sharp): Sharp {
  return photo.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}
