import { attachmentIdOf, idParamsSchema, mediaQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { sendFile, sendSmallVersion } from './media.http';
import { getAttachment } from './media.service';
import { acceptUpload } from './upload.http';

export function mediaRouter(context: Context): Router {
  const { mediaStore, rateLimits } = context;
  const router = Router();

  router.post('/media', limitPerMember(rateLimits.uploadsPerMember), async (request, response) => {
    response.json(await acceptUpload(request, response, context));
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
