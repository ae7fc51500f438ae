import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { Refusal } from '../../errors';

export const STALL_MS = 60_000;

const FILE_FIELDS = [
  { name: 'file', maxCount: 1 },
  { name: 'poster', maxCount: 1 },
];

interface FormFiles {
  file?: Express.Multer.File;
  poster?: Express.Multer.File;
}

/** Streams a multipart request's files into `folder`. A sender who falls silent is cut off. */
export async function receiveForm(
  request: Request,
  response: Response,
  { folder, maxBytes }: { folder: string; maxBytes: number },
): Promise<FormFiles> {
  // A sender who left while waiting for a turn has no more events for multer to hear.
  if (request.socket.destroyed) throw new Refusal('malformed_request');

  const limits = { fileSize: maxBytes, fields: 8, fieldSize: 2048 };
  const parse = multer({ dest: folder, limits, defParamCharset: 'utf8' }).fields(FILE_FIELDS);

  request.socket.setTimeout(STALL_MS);
  await promisify(parse)(request, response).catch(explainBadForm);
  request.socket.setTimeout(0);

  const files = Array.isArray(request.files) ? undefined : request.files;
  return { file: files?.file?.[0], poster: files?.poster?.[0] };
}

function explainBadForm(error: NodeJS.ErrnoException): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    throw new Refusal('file_too_large');

  // A failed system call is our disk's fault. Anything else is the request's.
  throw error.syscall ? error : new Refusal('malformed_request');
}
