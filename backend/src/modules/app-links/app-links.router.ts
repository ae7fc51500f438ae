import { Router } from 'express';

import type { Context } from '../../context';
import { Refusal } from '../../errors';

const APP_ID = 'app.tapri';
// Android's manifest names the same paths.
const PATHS = ['/invite/*', '/join/*'];

/** The two files by which Android and iOS learn that this server's links belong to the app. */
export function appLinksRouter({ operator }: Context): Router {
  const router = Router();
  const { ANDROID_CERT_FINGERPRINTS, APPLE_TEAM_ID } = operator;

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    if (!ANDROID_CERT_FINGERPRINTS) throw new Refusal('not_found');

    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.split(/\s*,\s*/),
        },
      },
    ]);
  });

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    if (!APPLE_TEAM_ID) throw new Refusal('not_found');

    const components = PATHS.map(path => ({ '/': path }));
    response.json({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    });
  });

  return router;
}
