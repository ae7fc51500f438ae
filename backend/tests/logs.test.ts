import { sql } from 'drizzle-orm';

import {
  aChat,
  aMember,
  aPhoneNumber,
  queryAsOwner,
  requestCode,
  verifyCode,
} from './support/builders';
import { httpWith } from './support/clients';
import { captureLogs } from './support/logs';
import { withServer } from './support/server';

const { logger, logText } = captureLogs();

withServer({ logger });

test('a sign-in is logged without its number, code or token', async () => {
  const number = aPhoneNumber();
  const code = await requestCode(number);
  const { body } = await verifyCode(number, code);
  await httpWith(body.token).get('/me');

  expect(logText()).toContain('"route":"/auth/verify"');
  for (const secret of [number, code, body.token]) expect(logText()).not.toContain(secret);
});

test('a search is logged without its words', async () => {
  await (await aMember()).http.get('/profiles?q=marker');

  expect(logText()).toContain('"route":"/profiles"');
  expect(logText()).not.toContain('marker');
});

test('a send that the database fails is logged without its text', async () => {
  const { chat, ashaPhone } = await aChat();
  await queryAsOwner(sql`alter table messages add constraint always_fails check (false)`);

  const answer = await ashaPhone.send(chat, 'marker');

  expect(answer.error.code).toBe('internal_error');
  expect(logText()).toContain('always_fails');
  expect(logText()).not.toContain('marker');
});
