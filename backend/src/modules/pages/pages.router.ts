import { PAGE_PATHS } from '@tapri/contract';
import express, { Router, type RequestHandler } from 'express';

import type { Context } from '../../context';
import { PUBLIC_FOLDER } from '../../folders';
import { refuseUnknownRoute } from '../../middlewares/error.middleware';
import type { Html } from './html';
import { helpPage, homePage, privacyPage, safetyPage, termsPage } from './views/articles';
import { sendPage, visitOf, type Visit } from './visit';

export function pagesRouter({ operator }: Context): Router {
  const router = Router();

  function show(page: (visit: Visit) => Html): RequestHandler {
    return (request, response) => sendPage(response, page(visitOf(request, operator)));
  }

  router.use('/public', express.static(PUBLIC_FOLDER, { maxAge: '1h' }), refuseUnknownRoute);
  router.get(PAGE_PATHS.home, show(homePage));
  router.get(PAGE_PATHS.terms, show(termsPage));
  router.get(PAGE_PATHS.privacy, show(privacyPage));
  router.get(PAGE_PATHS.safety, show(safetyPage));
  router.get(PAGE_PATHS.help, show(helpPage));

  return router;
}
