import { languageQuerySchema, PAGE_PATHS } from '@tapri/contract';

import type { Method, Route } from '../route';

function page(method: Method, path: string, summary: string): Route {
  return { method, path, summary, isOpen: true, query: languageQuerySchema, answer: 'text/html' };
}

export const PAGE_ROUTES: Route[] = [
  page('get', PAGE_PATHS.home, 'The landing page, with links to the stores'),
  page('get', PAGE_PATHS.terms, 'The terms'),
  page('get', PAGE_PATHS.privacy, 'The privacy policy'),
  page('get', PAGE_PATHS.safety, 'Safety, and the child-safety standards'),
  page('get', PAGE_PATHS.help, 'Help, and the grievance officer'),
  page('get', PAGE_PATHS.deletion, 'The form that deletes an account from a browser'),
  page('post', PAGE_PATHS.deletion, 'Its first step, which sends a code'),
  page('post', `${PAGE_PATHS.deletion}/confirm`, 'Its second step, which deletes the account'),
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'For App Links',
    isOpen: true,
    answer: 'application/json',
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'For Universal Links',
    isOpen: true,
    answer: 'application/json',
  },
];
