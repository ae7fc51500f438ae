import { APP_VERSION_HEADER } from '@tapri/contract';
import type { RequestHandler } from 'express';

import { assertAppIsServed } from '../appVersion';
import type { ServerOptions } from '../context';

export function refuseOldApps(options: Pick<ServerOptions, 'minAppVersion'>): RequestHandler {
  return (request, _response, next) => {
    assertAppIsServed(options, request.get(APP_VERSION_HEADER));
    next();
  };
}
