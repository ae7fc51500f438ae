import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError, reasonOf, refusalIn } from './apiError';
import { headersFor, type Credentials } from './credentials';
import type { Server } from './server';

const TIMEOUT_MS = 15_000;

export type Api = AxiosInstance;

/** The one HTTP client. Whatever goes wrong, it rejects with an `ApiError`. */
export function createApi(server: Server, credentials: Credentials): Api {
  const api = axios.create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: TIMEOUT_MS,
    headers: headersFor(credentials),
  });

  api.interceptors.response.use(undefined, ({ response }: AxiosError) => {
    if (!response) throw new ApiError('offline');

    // An answer without our error body comes from a proxy in front of the server.
    const error =
      refusalIn(response.data) ??
      new ApiError(response.status === 413 ? 'file_too_large' : 'internal_error');
    credentials.onRefused?.(reasonOf(error));
    throw error;
  });

  return api;
}
