import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError, refusalIn } from './apiError';
import type { Credentials } from './credentials';
import type { Server } from './server';

const TIMEOUT_MS = 20_000;

export type Api = AxiosInstance;

/** The one HTTP client. Whatever goes wrong, it rejects with an `ApiError`. */
export function createApi(server: Server, credentials?: Credentials): Api {
  const api = axios.create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });

  api.interceptors.response.use(undefined, ({ response }: AxiosError) => {
    if (!response) throw new ApiError('offline');

    const error = refusalIn(response.data) ?? new ApiError('internal_error');
    if (error.code === 'unauthorized') credentials?.onRejected();
    throw error;
  });

  return api;
}
