import { createHmac, randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import {
  aMember,
  aPhoneNumber,
  queryAsOwner,
  requestCode,
  signIn,
  verifyCode,
} from './support/builders';
import { anonymous, connectWith, httpWith } from './support/clients';
import { server, withServer } from './support/server';

withServer();

function otherThan(code) {
  return code === '000000' ? '111111' : '000000';
}

function guessWrong(identifier, code, times) {
  return Promise.all(Array.from({ length: times }, () => verifyCode(identifier, otherThan(code))));
}

describe('signing in', () => {
  test('a new number gets a token and no profile', async () => {
    expect(await signIn(aPhoneNumber())).toEqual({ token: expect.any(String), profile: null });
  });

  test('a number is one account however it is typed', async () => {
    const asha = await aMember({ identifier: '+919876543210' });

    for (const typed of ['98765 43210', '098765-43210', '+91 098765 43210', '919876543210']) {
      expect((await signIn(typed)).profile.id).toBe(asha.id);
    }
  });

  test('an email is one account in any letter case and spacing', async () => {
    const asha = await aMember({ identifier: 'asha@example.com' });

    expect((await signIn(' Asha@Example.COM ')).profile.id).toBe(asha.id);
  });

  test.each([
    ['12345', 'invalid_phone'],
    ['asha@', 'invalid_email'],
    ['asha@example.com\r\nBcc: bilal@example.com', 'invalid_email'],
  ])('the identifier %j is refused as %s', async (identifier, code) => {
    const { body } = await anonymous().post('/auth/request').send({ identifier });

    expect(body.error.fields).toEqual({ identifier: code });
  });

  test('a known and an unknown number get the same answer', async () => {
    const ask = identifier => anonymous().post('/auth/request').send({ identifier });

    const known = await ask((await aMember()).identifier);
    const unknown = await ask(aPhoneNumber());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test('a token is stored only as a hash', async () => {
    const { token } = await signIn(aPhoneNumber());

    expect(JSON.stringify(await queryAsOwner(sql`select * from sessions`))).not.toContain(token);
  });
});

describe('a code', () => {
  test("is stored only as a hash under the server's secret", async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    const hash = createHmac('sha256', server.codeSecret).update(`${number}:${code}`).digest('hex');

    const [stored] = await queryAsOwner(
      sql`select * from sign_in_codes where identifier = ${number}`,
    );

    expect(stored.code_hash).toBe(hash);
  });

  test('works once', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    await verifyCode(number, code).expect(200);

    expect((await verifyCode(number, code)).body.error.code).toBe('wrong_code');
  });

  test('works when pasted with a space in it', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);

    expect((await verifyCode(number, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  test('is replaced by a newer one', async () => {
    const number = aPhoneNumber();
    const first = await requestCode(number);
    await requestCode(number);

    expect((await verifyCode(number, first)).body.error.code).toBe('wrong_code');
  });

  test('expires after 10 minutes', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    await queryAsOwner(sql`update sign_in_codes set expires_at = expires_at - interval '601 s'`);

    expect((await verifyCode(number, code)).body.error.code).toBe('code_expired');
  });
});

describe('a sign-in whose answer was lost', () => {
  const verify = attempt => anonymous().post('/auth/verify').send(attempt);

  async function aLostAttempt() {
    const { identifier } = await aMember();
    const attempt = { identifier, code: await requestCode(identifier), attempt_id: randomUUID() };

    await verify(attempt).expect(200);
    return attempt;
  }

  test('can be repeated, and adds no second device', async () => {
    const { body } = await verify(await aLostAttempt());

    expect((await httpWith(body.token).get('/sessions')).body.items).toHaveLength(2);
  });

  test('is of no use to another attempt with the same code', async () => {
    const { body } = await verify({ ...(await aLostAttempt()), attempt_id: randomUUID() });

    expect(body.error.code).toBe('wrong_code');
  });

  test('cannot be repeated after 10 minutes', async () => {
    const attempt = await aLostAttempt();
    await queryAsOwner(sql`update sessions set created_at = created_at - interval '601 s'`);

    expect((await verify(attempt)).body.error.code).toBe('wrong_code');
  });
});

describe('wrong codes', () => {
  test('four of them still let the right one in', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    await guessWrong(number, code, 4);

    expect((await verifyCode(number, code)).status).toBe(200);
  });

  test('of twenty at the same moment, the fifth locks out the rest', async () => {
    const number = aPhoneNumber();

    const answers = await guessWrong(number, await requestCode(number), 20);

    expect(answers.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(4);
  });

  test('five of them lock out the right one too', async () => {
    const number = aPhoneNumber();
    const code = await requestCode(number);
    await guessWrong(number, code, 5);

    expect((await verifyCode(number, code)).body.error.code).toBe('identifier_locked');
  });

  test('a new code does not reset the count', async () => {
    const number = aPhoneNumber();
    await guessWrong(number, await requestCode(number), 4);

    const [fifth] = await guessWrong(number, await requestCode(number), 1);

    expect(fifth.body.error.code).toBe('identifier_locked');
  });

  test('a locked number gets no new code, but the time to wait', async () => {
    const identifier = aPhoneNumber();
    await guessWrong(identifier, await requestCode(identifier), 5);
    await queryAsOwner(
      sql`update sign_in_codes set locked_until = locked_until - interval '7 min'`,
    );

    const { body } = await anonymous().post('/auth/request').send({ identifier });

    expect(body.error).toMatchObject({
      code: 'identifier_locked',
      retry_after_s: expect.closeTo(180, -2),
    });
  });

  test('the lock lifts after 10 minutes', async () => {
    const number = aPhoneNumber();
    await guessWrong(number, await requestCode(number), 5);
    await queryAsOwner(
      sql`update sign_in_codes set locked_until = locked_until - interval '601 s'`,
    );

    expect(await signIn(number)).toHaveProperty('token');
  });
});

describe('signing out', () => {
  test('ends the token', async () => {
    const asha = await aMember();
    await asha.http.post('/auth/sign-out').expect(204);

    expect((await asha.http.get('/me')).status).toBe(401);
  });

  test("closes that device's socket", async () => {
    const asha = await aMember();
    const { socket } = await asha.connect();
    const closed = new Promise(resolve => socket.on('disconnect', resolve));

    await asha.http.post('/auth/sign-out');

    expect(await closed).toBe('io server disconnect');
  });

  test("leaves the member's other devices signed in", async () => {
    const asha = await aMember();
    const { token } = await signIn(asha.identifier);
    const tablet = await connectWith(token);

    await asha.http.post('/auth/sign-out');

    expect(await tablet.ask('presence.ping')).toEqual({});
    expect((await httpWith(token).get('/me')).status).toBe(200);
  });
});
