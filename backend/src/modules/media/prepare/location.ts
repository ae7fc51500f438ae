import { execFile } from 'node:child_process';
import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';

import { exiftoolPath } from 'exiftool-vendored';
import * as z from 'zod';

import { nullIfUnreadable, STEP_SECONDS } from './prepared';
import { copyWithoutTags } from './recording';

const MEDIA_TYPES = /^(image|video|audio)\/|mxf|photoshop/;
const MOTION_PHOTO_TYPES = /^image\/(jpeg|hei[cf]|avif)/;

const PLACE_TAGS = ['*gps*', '*location*', '*latitude*', '*longitude*', 'city'];
// ID3 keeps a location as free text.
const SEARCHED = [...PLACE_TAGS, 'UserDefinedText', 'MIMEType'].map(tag => `-${tag}`);
const ERASE_TAGS = [...PLACE_TAGS, 'gps:all'].map(tag => `-${tag}=`);
// A motion photo also carries a whole video, whose own tags ExifTool cannot reach.
const ERASURES = [ERASE_TAGS, [...ERASE_TAGS, '-trailer:all=', '-MotionPhotoVideo=']];

// Narrower than the search, which also finds such tags as a camera's FocusLocation.
const NAMES_A_PLACE =
  /(latitude|longitude|coordinates|iso6709|:gpsposition|:city|:(sub-)?location(information|name|shown\w*|created\w*)?)(-[\w-]+)?$/i;
const HOLDS_COORDINATES = /[+-]\d{2}\.\d+[+-]\d{3}\.\d+/;
const LONGEST_COORDINATES = 64;
const SAYS_SOMETHING = /[\p{L}1-9]/u;

const MAX_REPORT_BYTES = 32 * 1024 * 1024;
const reportSchema = z.tuple([z.record(z.string(), z.coerce.string())]);

/**
 * The path of the file without its location, and with every pixel and sample as it was. That is
 * `path` itself if it has none, and null if it has one that cannot be removed.
 */
export async function withoutLocation(path: string, folder: string): Promise<string | null> {
  if (!(await isMediaWithLocation(path))) return path;

  for (const [attempt, erasure] of ERASURES.entries()) {
    const erased = join(folder, `erased-${attempt}`);

    await exiftool([...erasure, '-out', erased, path]);
    if (existsSync(erased) && !(await isMediaWithLocation(erased))) return erased;
  }

  // ExifTool only reads most sound formats, and the GPS tracks of action cameras.
  const copied = join(folder, 'copied');
  const isCopied = await copyWithoutTags(path, copied).then(() => true, nullIfUnreadable);

  return isCopied && !(await isMediaWithLocation(copied)) ? copied : null;
}

async function isMediaWithLocation(path: string): Promise<boolean> {
  // Every copy of each tag, in embedded pictures and tracks too, as "group:name".
  const report = await exiftool(['-json', '-n', '-a', '-G0:4', '-ee', ...SEARCHED, path]);
  const [tags] = reportSchema.parse(JSON.parse(report));
  const mime = tags['File:MIMEType'] ?? '';
  if (!MEDIA_TYPES.test(mime)) return false;
  if (Object.entries(tags).some(isLocation)) return true;

  return MOTION_PHOTO_TYPES.test(mime) && spellsOutCoordinates(path);
}

async function spellsOutCoordinates(path: string): Promise<boolean> {
  let text = '';

  for await (const chunk of createReadStream(path, 'latin1')) {
    text = text.slice(-LONGEST_COORDINATES) + String(chunk);
    if (HOLDS_COORDINATES.test(text)) return true;
  }
  return false;
}

function isLocation([name, value]: [string, string]): boolean {
  return (NAMES_A_PLACE.test(name) && SAYS_SOMETHING.test(value)) || HOLDS_COORDINATES.test(value);
}

/** One process a run, since the library's pool of them would outlive a server that is killed. */
async function exiftool(options: string[]): Promise<string> {
  const program = await exiftoolPath();
  const limits = { timeout: STEP_SECONDS * 1000, maxBuffer: MAX_REPORT_BYTES };

  return new Promise((resolve, reject) => {
    execFile(program, ['-ignoreMinorErrors', ...options], limits, (cause, output) => {
      // It exits with 1 for a file that it does not know or cannot write.
      if (cause && cause.code !== 1) reject(new Error('ExifTool failed.', { cause }));
      else resolve(output);
    });
  });
}
