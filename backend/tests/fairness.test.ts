import { searchWordsOf } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { Client } from 'pg';

import { CONNECTIONS, IN_FLIGHT } from '../src/config/inFlight';
import { startSession } from '../src/modules/auth/sessions.service';
import { aChat, aFriendOf, aMember, historyOf } from './support/builders';
import { anonymous, connectWith } from './support/clients';
import { startGroup } from './support/groups';
import { captureLogs } from './support/logs';
import { openChannel, registerToken } from './support/pushes';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

/** Does the work while another connection holds the locks that a statement takes. */
async function whileLocked(statement: string, work) {
  const holder = new Client(server.databaseUrl);
  await holder.connect();
  await holder.query(`begin; ${statement}`);

  return work().finally(() => holder.end());
}

const lockOf = chat => `select from conversations where id = '${chat.id}' for update`;

/** Does the work while a member's own turns at the database are all taken. */
async function whileBusy(member, work) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const turns = range(IN_FLIGHT.transactions.atOnce).map(() =>
    server.database.asMember(member.id, () => released),
  );

  return work().finally(() => Promise.all([release(), ...turns]));
}

async function outcomesOf(tries) {
  const outcomes = await Promise.allSettled(tries);

  return countBy(outcomes, ({ reason }) => reason?.data.error.code ?? 'connected');
}

describe("a member's requests", () => {
  const search = member => member.http.get('/messages/search?q=chai').then(answer => answer);

  test("hold up nobody else's requests, sends or probes", async () => {
    const { asha, chat, ashaPhone } = await aChat();
    const busy = await aMember();
    let searches;

    const answers = await whileBusy(busy, () => {
      searches = range(100).map(() => search(busy));
      return Promise.all([search(asha), ashaPhone.send(chat, 'hi'), anonymous().get('/readyz')]);
    });

    expect(answers).toMatchObject([{ status: 200 }, { message: { body: 'hi' } }, { status: 204 }]);
    expect(countBy(await Promise.all(searches), answer => answer.status)).toEqual({ 200: 100 });
  });

  test('are refused without waiting once too many wait', async () => {
    const busy = await aMember();
    const most = IN_FLIGHT.requests.atOnce + IN_FLIGHT.requests.waiting;
    let searches;

    const first = await whileBusy(busy, () => {
      searches = range(most + 1).map(() => search(busy));
      return Promise.race(searches);
    });
    await Promise.all(searches);

    expect([first.body.error.code, first.get('Retry-After')]).toEqual(['rate_limited', '1']);
  });

  test('are refused unchecked when their JSON holds too many values', async () => {
    const asha = await aMember();

    const { body } = await asha.http
      .post('/conversations')
      .send({ kind: 'group', member_ids: range(10_000) });

    expect(body.error.code).toBe('request_too_large');
  });

  test('have a deadline for each statement', async () => {
    const asha = await aMember();

    expect(await asha.query(sql`show statement_timeout`)).toEqual([{ statement_timeout: '5s' }]);
  });
});

describe("a member's events", () => {
  test('are refused without waiting once too many wait', async () => {
    const busy = await aMember();
    const phone = await busy.connect();
    let answers;

    const first = await whileBusy(busy, () => {
      const waiting = [phone.ask('call.sync', { call_id: null })];
      answers = waiting.concat(
        range(IN_FLIGHT.events.waiting + 1).map(() => phone.ask('call.ping', {})),
      );
      return Promise.race(answers);
    });
    await Promise.all(answers);

    expect(first.error.code).toBe('rate_limited');
  });

  test('are refused unchecked when they hold too many values', async () => {
    const { chat, ashaPhone } = await aChat();

    const answer = await ashaPhone.send(chat, '', { card: { kind: 'split', shares: range(1000) } });

    expect(answer.error.code).toBe('request_too_large');
  });
});

describe('connections', () => {
  const { perSession, perMember } = CONNECTIONS;

  test('stop at the cap for a token', async () => {
    const asha = await aMember();

    const outcomes = await outcomesOf(range(perSession + 5).map(asha.connect));

    expect(outcomes).toEqual({ connected: perSession, rate_limited: 5 });
  });

  test('stop at the cap for a member, however many tokens they have', async () => {
    const { identifier } = await aMember();
    const connectAnew = async () =>
      connectWith((await startSession(server.database, identifier)).token);

    const outcomes = await outcomesOf(range(perMember + 1).map(connectAnew));

    expect(outcomes).toEqual({ connected: perMember, rate_limited: 1 });
  });

  test('to the push channel stop at the cap too', async () => {
    const asha = await aMember();
    const token = await registerToken(asha);

    const outcomes = await outcomesOf(range(perSession + 5).map(() => openChannel(asha, token)));

    expect(outcomes).toEqual({ connected: perSession, rate_limited: 5 });
  });

  test('that have closed no longer count', async () => {
    const asha = await aMember();

    for (let count = 0; count < perSession * 2; count++) (await asha.connect()).socket.close();

    expect(await outcomesOf([asha.connect()])).toEqual({ connected: 1 });
  });
});

describe('a chat whose row is locked', () => {
  test('stalls no other chat, and takes its messages once it is free', async () => {
    const { asha, chat, bilalPhone } = await aChat();
    const friends = await Promise.all(range(12).map(() => aFriendOf(asha)));
    const { body: group } = await startGroup(asha, friends);
    const phones = await Promise.all(friends.map(friend => friend.connect()));
    let waiting;

    const first = await whileLocked(lockOf(group), () => {
      waiting = phones.map(phone => phone.send(group, 'waits'));
      return Promise.race([...waiting, bilalPhone.send(chat, 'goes')]);
    });
    await Promise.all(waiting);

    expect(first.message.body).toBe('goes');
    expect((await historyOf(asha, group)).filter(({ body }) => body)).toHaveLength(12);
  });

  test('refuses a send at the deadline, for the phone to try again', async () => {
    const { chat, ashaPhone } = await aChat();

    const answer = await whileLocked(lockOf(chat), () => ashaPhone.send(chat, 'hi'));

    expect(answer.error.code).toBe('rate_limited');
  });
});

test('a text of stacked marks leaves a search little to read', () => {
  const stacked = `a${'\u0951'.repeat(2047)}${'\u0952'.repeat(2048)}`;

  expect(searchWordsOf(stacked).length).toBeLessThan(20);
});
