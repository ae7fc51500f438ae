import { attachmentIdOf, idParamsSchema, mediaQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { cleanBeforeServing } from './cleaning.service';
import { sendFile, sendSmallVersion } from './media.http';
import { getAttachment } from './media.service';
import { uploadRouter } from './upload.router';

export function mediaRouter(context: Context): Router {
  const { mediaStore } = context;
  const router = Router().use(uploadRouter(context));

  router.get('/media/:file', async (request, response) => {
    const { id } = idParamsSchema.parse({ id: attachmentIdOf(request.path) });
    const { size } = mediaQuerySchema.parse(request.query);
    const file = await request.asMember(me => getAttachment(me, id));
    if (size === 'small') return sendSmallVersion(response, mediaStore, file);

    const cleanFile = await cleanBeforeServing(context, file, request.session.account_id);
    await sendFile(request, response, mediaStore, cleanFile);
  });

  return router;
}
