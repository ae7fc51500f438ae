import { attachmentIdOf, idParamsSchema, mediaQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { receiveFile, sendFile, sendSmallVersion } from './media.http';
import { getAttachment, recordUpload, storeFile } from './media.service';
import { inScratchFolder } from './scratchFolder';

export function mediaRouter({ mediaStore, rateLimits }: Context): Router {
  const router = Router();

  router.post('/media', limitPerMember(rateLimits.uploadsPerMember), async (request, response) => {
    const attachment = await inScratchFolder(async folder => {
      const incoming = await receiveFile(request, response, folder);

      return storeFile(mediaStore, incoming, file =>
        request.asMember(me => recordUpload(me, file)),
      );
    });

    response.json(attachment);
  });

  router.get('/media/:file', async (request, response) => {
    const { id } = idParamsSchema.parse({ id: attachmentIdOf(request.path) });
    const { size } = mediaQuerySchema.parse(request.query);
    const file = await request.asMember(me => getAttachment(me, id));

    if (size === 'small') await sendSmallVersion(response, mediaStore, file);
    else await sendFile(request, response, mediaStore, file);
  });

  return router;
}
