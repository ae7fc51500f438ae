import { pipeline } from 'node:stream/promises';

import { hasSmallVersion, type Attachment } from '@tapri/contract';
import type { Request, Response } from 'express';

import type { MediaStore } from '../../adapters/mediaStore';
import { Refusal } from '../../errors';
import { smallKeyOf } from './media.service';

export async function sendFile(
  request: Request,
  response: Response,
  store: MediaStore,
  file: Attachment,
): Promise<void> {
  const ranges = request.range(file.size_bytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${file.size_bytes}`);
    throw new Refusal('invalid_range');
  }

  const range = typeof ranges === 'object' && ranges.length === 1 ? ranges[0] : undefined;
  const bytes = await store.read(file.id, range);

  if (file.kind === 'file') response.attachment(file.name);
  if (range)
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${file.size_bytes}`);
  response.type(file.mime).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : file.size_bytes,
  });

  await pipeline(bytes, response).catch(ignoreHangUp);
}

export async function sendSmallVersion(
  response: Response,
  store: MediaStore,
  file: Attachment,
): Promise<void> {
  if (!hasSmallVersion(file)) throw new Refusal('not_found');

  const bytes = await store.read(smallKeyOf(file.id));
  await pipeline(bytes, response.type('image/webp')).catch(ignoreHangUp);
}

/** A player hangs up whenever it seeks. */
export function ignoreHangUp(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}
