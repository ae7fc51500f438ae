import type { AxiosAdapter } from 'axios';

import type { Credentials } from './credentials';
import { createSocket, type Socket } from './socket';

/** The way to the backend. Tests hand in one that lives in memory. */
export interface Server {
  url: string;
  httpAdapter?: AxiosAdapter;
  createSocket(credentials: Credentials): Socket;
}

export function serverAt(url: string): Server {
  return { url, createSocket: credentials => createSocket(url, credentials) };
}
