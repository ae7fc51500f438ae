import { range } from 'es-toolkit';

import { LOOSE_RATE_LIMITS } from '../dev/devServer';
import { aMember, aPhoneNumber, requestCode, verifyCode } from './support/builders';
import { anonymous } from './support/clients';
import { captureLogs } from './support/logs';
import { server, withServer } from './support/server';

const TWO_AN_HOUR = { count: 2, seconds: 3600 };

withServer({
  logger: captureLogs().logger,
  rateLimits: {
    ...LOOSE_RATE_LIMITS,
    codesPerIdentifier: TWO_AN_HOUR,
    contactMatchesPerMember: TWO_AN_HOUR,
    eventsPerMember: TWO_AN_HOUR,
    requestsPerMember: { count: 5, seconds: 3600 },
  },
});

const askForCode = identifier => anonymous().post('/auth/request').send({ identifier });

test('codes are limited per identifier, however it is typed', async () => {
  await askForCode('98765 43210');
  await askForCode('+919876543210');

  expect((await askForCode('098765-43210')).body.error.code).toBe('rate_limited');
});

test('many people behind one address can all ask for a code', async () => {
  const answers = await Promise.all(range(5).map(() => askForCode(aPhoneNumber())));

  expect(answers.map(answer => answer.status)).toEqual([204, 204, 204, 204, 204]);
});

test('requests are limited per member', async () => {
  const asha = await aMember();
  await Promise.all(range(5).map(() => asha.http.get('/me').expect(200)));

  expect((await asha.http.get('/me')).status).toBe(429);
});

test('contact matching has a tighter limit', async () => {
  const asha = await aMember();
  const match = () => asha.http.post('/contacts/match').send({ numbers: [] });
  await Promise.all([match().expect(200), match().expect(200)]);

  expect((await match()).status).toBe(429);
});

test("socket events are limited across a member's devices", async () => {
  const asha = await aMember();
  const [phone, tablet] = [await asha.connect(), await asha.connect()];
  await Promise.all([phone.ask('presence.ping'), phone.ask('presence.ping')]);

  expect((await tablet.ask('presence.ping')).error.code).toBe('rate_limited');
});

describe('a gateway that fails', () => {
  async function askInVain(identifier) {
    jest.spyOn(server.inbox, 'send').mockRejectedValueOnce(new Error('The gateway is down.'));
    await askForCode(identifier).expect(502);
  }

  test('uses up none of the codes that one may ask for', async () => {
    const number = aPhoneNumber();
    await askInVain(number);
    await askInVain(number);

    expect((await askForCode(number)).status).toBe(204);
  });

  test('leaves the code that did arrive working', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    await askInVain(number);

    expect((await verifyCode(number, code)).body).toHaveProperty('token');
  });
});
