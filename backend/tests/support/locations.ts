import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { exiftoolPath } from 'exiftool-vendored';

import { aPhoto } from './files';

const GPS = { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 18/1' };

/** A fraction of a second that ffmpeg made with `-metadata location=+12.9716+077.5946/`. */
export function aSample(name: string) {
  return readFile(path.join(__dirname, 'samples', name));
}

export function aLocatedPhoto(width?: number, height?: number) {
  return aPhoto(width, height).withExif({ IFD3: GPS });
}

/** Whether any tag in the file, under whatever name, gives the latitude that these files have. */
export async function tellsLocation(input: Buffer) {
  const tags = execFileSync(await exiftoolPath(), ['-a', '-u', '-n', '-ee', '-'], { input });

  return tags.includes('12.971') || input.includes('12.971');
}
