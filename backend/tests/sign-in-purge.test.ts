import { sql } from 'drizzle-orm';

import { purgeAbandonedSignIns } from '../src/modules/auth/auth.jobs';
import { aMember, aPhoneNumber, queryAsOwner, requestCode, signIn } from './support/builders';
import { httpWith } from './support/clients';
import { server, withServer } from './support/server';
import { columnsHolding } from './support/tables';

withServer();

function letTwoDaysPass() {
  return queryAsOwner(sql`
    update sign_in_codes set expires_at = expires_at - interval '2 days';
    update accounts set created_at = created_at - interval '2 days';
    update sessions set created_at = created_at - interval '2 days'`);
}

test.each([
  ['used its code', requestCode],
  ['made a profile', signIn],
])('a number that never %s is forgotten', async (_, begin) => {
  const number = aPhoneNumber();
  await begin(number);
  await letTwoDaysPass();

  await purgeAbandonedSignIns(server);

  expect(await columnsHolding(number)).toEqual([]);
});

test('a code that was just sent is kept', async () => {
  const number = aPhoneNumber();
  await requestCode(number);

  await purgeAbandonedSignIns(server);

  expect(await columnsHolding(number)).toEqual(['sign_in_codes.identifier']);
});

test('someone who has come back to make their profile stays signed in', async () => {
  const number = aPhoneNumber();
  await signIn(number);
  await letTwoDaysPass();
  const { token } = await signIn(number);

  await purgeAbandonedSignIns(server);

  expect((await httpWith(token).get('/handle-status?handle=asha')).status).toBe(200);
});

test('a member stays signed in', async () => {
  const asha = await aMember();
  await letTwoDaysPass();

  await purgeAbandonedSignIns(server);

  expect((await asha.http.get('/me')).status).toBe(200);
});
