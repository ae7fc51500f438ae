import { noop } from 'es-toolkit';

import type { SecureStore } from '../device/types';
import { createApi, type Api } from './api';
import { ApiError } from './apiError';
import type { Server } from './server';

/** A client for work that goes on while the app has no screen, and so no session. */
export async function backgroundApi(server: Server, secureStore: SecureStore): Promise<Api> {
  const token = await secureStore.readToken();
  if (!token) throw new ApiError('unauthorized');

  return createApi(server, { token, onRejected: noop });
}
