import { sql } from 'drizzle-orm';

import { smsRulesSchema } from '../src/config/smsSettings';
import { aMember, aPhoneNumber, queryAsOwner } from './support/builders';
import { anonymous } from './support/clients';
import { captureLogs } from './support/logs';
import { server, withServer } from './support/server';
import { columnsHolding } from './support/tables';

const { logger, logText } = captureLogs();
const smsRules = {};

withServer({ logger, smsRules, trustedProxies: 1 });

beforeEach(async () => {
  jest.restoreAllMocks();
  setRules({});
  server.inbox.items.length = 0;
  await queryAsOwner(sql`delete from daily_counts`);
});

function setRules(settings) {
  Object.assign(smsRules, smsRulesSchema.parse(settings));
}

function ask(identifier = aPhoneNumber(), address = '203.0.113.1') {
  return anonymous().post('/auth/request').set('X-Forwarded-For', address).send({ identifier });
}

function askMany(count, identifier?) {
  return Promise.all(Array.from({ length: count }, () => ask(identifier)));
}

describe('a number outside India', () => {
  test('gets no text, and is offered email', async () => {
    const { body } = await ask('+971501234567').expect(400);

    expect(body.error.message).toContain('Use email instead');
    expect(server.inbox.items).toEqual([]);
  });

  test('gets one once its country is listed, and so do Indian numbers', async () => {
    setRules({ SMS_COUNTRIES: 'np, ae' });

    await Promise.all([ask('+971501234567'), ask()]);

    expect(server.inbox.items).toHaveLength(2);
  });
});

test('a number gets 10 texts a day', async () => {
  const number = aPhoneNumber();
  await askMany(12, number);

  expect((await ask(number, '203.0.113.2')).body.error.code).toBe('sms_limit');
  expect(server.inbox.items).toHaveLength(10);
});

test('an address that has had its share holds up no other', async () => {
  setRules({ SMS_DAILY_PER_ADDRESS: 3 });
  await askMany(3);

  expect((await ask()).body.error.code).toBe('sms_limit');
  expect((await ask(aPhoneNumber(), '203.0.113.2')).status).toBe(204);
});

test('the deletion page shares the limits', async () => {
  setRules({ SMS_DAILY_BUDGET: 0 });

  const answer = await anonymous()
    .post('/delete-account')
    .type('form')
    .send({ identifier: aPhoneNumber() });

  expect(answer.status).toBe(503);
});

test('an address is counted without being kept', async () => {
  await ask();

  expect(await columnsHolding('203.0.113.1')).toEqual([]);
});

test('the text is a setting', async () => {
  setRules({ SMS_TEXT: 'Use {code} to sign in. - CHAI' });

  await ask();

  expect(server.inbox.items[0].text).toMatch(/^Use \d{6} to sign in\. - CHAI$/);
});

describe('a budget of 8', () => {
  beforeEach(() => setRules({ SMS_DAILY_BUDGET: 8 }));

  test('gives new numbers 6, however many ask at once', async () => {
    await askMany(20);

    expect(server.inbox.items).toHaveLength(6);
  });

  test('keeps the other 2 for members', async () => {
    const { identifier } = await aMember();
    await askMany(20);

    await askMany(5, identifier);

    expect(server.inbox.items.filter(({ to }) => to === identifier)).toHaveLength(2);
  });

  test('answers a member and a stranger alike, without waiting for the gateway', async () => {
    const { identifier } = await aMember();
    await askMany(6);
    jest.spyOn(server.inbox, 'send').mockReturnValue(new Promise(() => {}));

    const answers = [await ask(identifier), await ask()];

    expect(answers.map(({ status }) => status)).toEqual([204, 204]);
  });

  test('warns when half has gone', async () => {
    const before = logText();

    await askMany(4);

    expect(logText().slice(before.length)).toContain('half of the SMS budget is spent');
  });

  test('that is spent refuses texts, and still sends email', async () => {
    await askMany(8, (await aMember()).identifier);

    expect((await ask()).body.error.code).toBe('sms_unavailable');
    expect((await ask('asha@example.com')).status).toBe(204);
  });

  test('starts again the next day', async () => {
    await askMany(8, (await aMember()).identifier);
    await queryAsOwner(sql`update daily_counts set day = day - 1`);

    await ask();

    expect(server.inbox.items).toHaveLength(9);
  });

  test('is not used up by texts that the gateway refused', async () => {
    const refusing = jest.spyOn(server.inbox, 'send').mockRejectedValue(new Error('Away'));
    for (let tries = 0; tries < 8; tries++) await ask().expect(502);
    refusing.mockRestore();

    await askMany(6);

    expect(server.inbox.items).toHaveLength(6);
  });
});
