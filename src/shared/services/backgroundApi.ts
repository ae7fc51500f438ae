import type { Device } from '../device/types';
import { createApi, type Api } from './api';
import { ApiError } from './apiError';
import type { Server } from './server';

/** A client for work that may begin before the session has opened. */
export async function backgroundApi(
  server: Server,
  { secureStore, info }: Pick<Device, 'secureStore' | 'info'>,
): Promise<Api> {
  const token = await secureStore.readToken();
  if (!token) throw new ApiError('unauthorized');

  return createApi(server, { token, appVersion: info.appVersion });
}
