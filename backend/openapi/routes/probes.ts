import type { Route } from '../route';

export const PROBE_ROUTES: Route[] = [
  { method: 'get', path: '/healthz', summary: 'Whether the process is up', isOpen: true },
  {
    method: 'get',
    path: '/readyz',
    summary: 'Whether it reaches the database; 503 if not',
    isOpen: true,
  },
];
