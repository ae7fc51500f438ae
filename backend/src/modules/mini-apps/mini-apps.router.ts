import { languageQuerySchema } from '@tapri/contract';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { wholeList } from '../../db/rows';
import { MINI_APPS_FOLDER } from '../../folders';
import { refuseUnknownRoute } from '../../middlewares/error.middleware';
import { listMiniApps } from './mini-apps.service';

/** The pages load only their own files, and can send nothing anywhere. */
const pagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    scriptSrc: "'self'",
    styleSrc: "'self'",
    baseUri: "'none'",
    formAction: "'none'",
  },
});

/** Open to anyone, because the in-app browser carries no token. */
export function miniAppPagesRouter(): Router {
  return Router().use('/apps', pagePolicy, express.static(MINI_APPS_FOLDER), refuseUnknownRoute);
}

export function miniAppsRouter(): Router {
  const router = Router();

  router.get('/mini-apps', (request, response) => {
    const { lang } = languageQuerySchema.parse(request.query);

    response.json(wholeList(listMiniApps(lang)));
  });

  return router;
}
