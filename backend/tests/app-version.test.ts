import { APP_VERSION_HEADER } from '@tapri/contract';
import { io } from 'socket.io-client';

import { aMember } from './support/builders';
import { server, withServer } from './support/server';

withServer({ minAppVersion: '1.10.0' });

test.each([
  ['1.9.9', 426],
  ['1.0 (1)', 426],
  ['1.10', 200],
  ['2.0.0 (31)', 200],
  ['newest', 400],
])('an app of version %s is answered with %i', async (version, expected) => {
  const { status } = await (await aMember()).http.get('/me').set(APP_VERSION_HEADER, version);

  expect(status).toBe(expected);
});

test('a caller that names no version is served', async () => {
  const { status } = await (await aMember()).http.get('/me');

  expect(status).toBe(200);
});

test('the handshake of an old app is refused', async () => {
  const auth = { token: (await aMember()).token, app_version: '1.9.9' };
  const socket = io(server.url, { transports: ['websocket'], auth, reconnection: false });

  const refusal = await new Promise(resolve => socket.on('connect_error', resolve));

  expect(refusal.data.error.code).toBe('update_required');
});
