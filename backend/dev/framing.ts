import { Router } from 'express';

/** The browser preview shows a mini-app in a frame, which the real server forbids. */
export function allowFramedMiniApps(): Router {
  return Router().use('/apps', (_request, response, next) => {
    response.removeHeader('X-Frame-Options');
    next();
  });
}
