import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import { MAX_FILE_BYTES, uploadFieldsSchema, type Attachment } from '@tapri/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import type { MediaStore } from '../../adapters/mediaStore';
import { Refusal } from '../../errors';
import { smallKeyOf, type IncomingFile } from './media.service';

const LIMITS = { files: 1, fileSize: MAX_FILE_BYTES, fields: 4, fieldSize: 2048 };

/** Streams a multipart request's file into `folder`. */
export async function receiveFile(
  request: Request,
  response: Response,
  folder: string,
): Promise<IncomingFile> {
  const parse = multer({ dest: folder, limits: LIMITS, defParamCharset: 'utf8' }).single('file');

  await promisify(parse)(request, response).catch(explainBadUpload);
  if (!request.file) throw new Refusal('file_missing');

  const fields = uploadFieldsSchema.parse({ name: request.file.originalname, ...request.body });
  return { path: request.file.path, ...fields };
}

function explainBadUpload(error: NodeJS.ErrnoException): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    throw new Refusal('file_too_large');

  // A failed system call is our disk's fault. Anything else is the request's.
  throw error.syscall ? error : new Refusal('malformed_request');
}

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
  if (file.kind !== 'image') throw new Refusal('not_found');

  const bytes = await store.read(smallKeyOf(file.id));
  await pipeline(bytes, response.type('image/webp')).catch(ignoreHangUp);
}

/** A player hangs up whenever it seeks. */
export function ignoreHangUp(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}
