import path from 'node:path';

import sharp from 'sharp';

import type { ServerOptions } from '../../src/context';
import { storeFile } from '../../src/modules/media/media.service';
import { attachments } from '../../src/modules/media/media.tables';
import { inScratchFolder } from '../../src/modules/media/scratchFolder';

const SUNSET = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="700">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#5b3a94"/><stop offset=".7" stop-color="#ff9a6b"/>
    </linearGradient>
    <rect width="1200" height="700" fill="url(#sky)"/>
    <circle cx="740" cy="360" r="150" fill="#ffe8b5"/>
    <path d="M0 440Q330 290 700 440T1200 400V700H0z" fill="#7a3a68"/>
    <path d="M0 520Q400 590 800 490T1200 520V700H0z" fill="#2f1736"/>
  </svg>`;

/** Stores a drawn sunset as a member's photo, and returns its id. */
export function storeSunset(
  { database, mediaStore }: ServerOptions,
  owner_id: string,
): Promise<string> {
  return inScratchFolder(async folder => {
    const incoming = { name: 'terrace.jpg', path: path.join(folder, 'terrace.jpg') };
    await sharp(Buffer.from(SUNSET)).toFile(incoming.path);

    const stored = await storeFile(mediaStore, incoming, file =>
      database.asOwner.insert(attachments).values({ ...file, owner_id }),
    );
    return stored.id;
  });
}
