import {
  idParamsSchema,
  MAX_FILE_BYTES,
  newUploadSchema,
  UPLOAD_PART_BYTES,
  uploadFieldsSchema,
  uploadPartParamsSchema,
} from '@tapri/contract';
import { Router, type Request } from 'express';
import { ZodError } from 'zod';

import { IN_FLIGHT } from '../../config/inFlight';
import { describeError } from '../../config/logger';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { createTurns } from '../../turns';
import { createFileTurns } from './fileTurns';
import { receiveForm } from './form.http';
import { addPart, beginUpload } from './parts.service';
import { inScratchFolder } from './scratchFolder';
import { acceptFile, acceptParts } from './upload.service';

export function uploadRouter(context: Context): Router {
  const router = Router();
  const limitUploads = limitPerMember(context.rateLimits.uploadsPerMember);
  const uploads = createTurns(IN_FLIGHT.uploads);
  const inFileTurn = createFileTurns();

  /** A full disk or a store that is away is a refusal. */
  async function receiving<Result>(
    request: Request,
    work: (folder: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await uploads.take(request.session.account_id, () => inScratchFolder(work));
    } catch (error) {
      if (error instanceof Refusal || error instanceof ZodError) throw error;

      context.logger.error('upload not stored', describeError(error));
      throw new Refusal('storage_unavailable');
    }
  }

  router.post('/media', limitUploads, async (request, response) => {
    const attachment = await receiving(request, async folder => {
      const room = { folder, maxBytes: MAX_FILE_BYTES };
      const { file, poster } = await receiveForm(request, response, room);
      const form: unknown = { name: file?.originalname ?? 'file', ...request.body };
      const { upload_id, ...named } = uploadFieldsSchema.parse(form);
      const fields = { ...named, posterPath: poster?.path };

      return inFileTurn(request.session.account_id, () => {
        if (file) return acceptFile(context, request.asMember, { ...fields, path: file.path });
        if (upload_id) return acceptParts(context, request.asMember, upload_id, fields);
        throw new Refusal('file_missing');
      });
    });

    response.json(attachment);
  });

  router.put('/uploads/:id', limitUploads, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { size_bytes } = newUploadSchema.parse(request.body);

    response.json(await request.asMember(me => beginUpload(me, id, size_bytes)));
  });

  router.put('/uploads/:id/:offset', async (request, response) => {
    const place = uploadPartParamsSchema.parse(request.params);

    const progress = await receiving(request, async folder => {
      const room = { folder, maxBytes: UPLOAD_PART_BYTES };
      const { file } = await receiveForm(request, response, room);
      if (!file) throw new Refusal('file_missing');

      return addPart(request.asMember, context.mediaStore, { ...file, ...place });
    });

    response.json(progress);
  });

  return router;
}
