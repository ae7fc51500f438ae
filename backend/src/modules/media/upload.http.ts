import type { Attachment } from '@tapri/contract';
import type { Request, Response } from 'express';
import { ZodError } from 'zod';

import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { receiveFile } from './media.http';
import { abandonUpload } from './media.jobs';
import { recordUpload, storeFile } from './media.service';
import { inScratchFolder } from './scratchFolder';

/** Stores a request's file as the member's. A full disk or a store that is away is a refusal. */
export async function acceptUpload(
  request: Request,
  response: Response,
  { database, mediaStore, logger }: Context,
): Promise<Attachment> {
  let recordedId: string | undefined;

  async function record(file: Attachment): Promise<void> {
    await request.asMember(me => recordUpload(me, file));
    recordedId = file.id;
  }

  try {
    return await inScratchFolder(async folder =>
      storeFile(mediaStore, await receiveFile(request, response, folder), record),
    );
  } catch (error) {
    if (error instanceof Refusal || error instanceof ZodError) throw error;

    logger.error('upload not stored', describeError(error));
    if (recordedId) await abandonUpload(database, recordedId);
    throw new Refusal('storage_unavailable');
  }
}
