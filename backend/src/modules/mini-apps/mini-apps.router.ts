import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { wholeList } from '../../db/rows';
import { MINI_APPS_FOLDER } from '../../folders';
import { refuseUnknownRoute } from '../../middlewares/error.middleware';
import { MINI_APPS } from './mini-apps.data';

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

  router.get('/mini-apps', (_request, response) => {
    response.json(wholeList(MINI_APPS));
  });

  return router;
}
