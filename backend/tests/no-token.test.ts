import { randomUUID } from 'node:crypto';

import { filterAsync } from 'es-toolkit';

import { anonymous, httpWith } from './support/clients';
import { ROUTES } from './support/routes';
import { withServer } from './support/server';

withServer();

const OPEN_PATHS = [
  '/healthz',
  '/readyz',
  '/auth/request',
  '/auth/verify',
  '/.well-known/assetlinks.json',
  '/.well-known/apple-app-site-association',
  '/',
  '/terms',
  '/privacy',
  '/safety',
  '/help',
  '/delete-account',
  '/delete-account',
  '/delete-account/confirm',
  '/invite/:id',
  '/join/:code',
];

test.each([
  ['no token', anonymous],
  ['a made-up token', () => httpWith('made-up')],
])('with %s, every route but the open ones answers 401', async (_, client) => {
  const answering = await filterAsync(ROUTES, async ({ method, path }) => {
    const { status } = await client()[method](path.replace(/:\w+/g, randomUUID()));

    return status !== 401;
  });

  expect(answering.map(({ path }) => path)).toEqual(OPEN_PATHS);
});
