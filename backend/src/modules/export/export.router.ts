import { Router } from 'express';

import type { Context } from '../../context';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { exportEntries, measureExport } from './export.service';
import { sendZip } from './zip';

export function exportRouter({ database, mediaStore, rateLimits }: Context): Router {
  const router = Router();
  const limitExports = limitPerMember(rateLimits.exportsPerMember);

  router.get('/me/export', limitExports, async ({ session, asMember }, response) => {
    const entries = exportEntries({ database, session, asMember }, mediaStore);

    await sendZip(response.attachment('tapri-data.zip'), entries);
  });

  router.get('/me/export/size', async (request, response) => {
    response.json(await request.asMember(measureExport));
  });

  return router;
}
