import { sql } from 'drizzle-orm';
import { isEqual, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { timelineOf } from '@features/chats/store/chat';

import { itemsOf, queryAsOwner, startChat } from '../../backend/tests/support/builders';
import { aGroup } from '../../backend/tests/support/groups';
import { server, withServer } from '../../backend/tests/support/server';
import { OPERATIONS } from './operations';
import { aPhone } from './phone';

// For a long run: SYNC_OPERATIONS=10000 SYNC_SEED=7 npx jest test/sync
const TOTAL_OPERATIONS = Number(process.env.SYNC_OPERATIONS ?? 500);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATIONS_PER_RUN = 500;

withServer();

const anOperation = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneNumber: fc.nat(),
  chatNumber: fc.nat(),
  choice: fc.nat(),
});

/** Three members in a group and two direct chats. Asha has two phones. */
async function fourPhones() {
  const { asha, bilal, chitra } = await aGroup();
  await Promise.all([startChat(asha, bilal), startChat(asha, chitra)]);

  return Promise.all([asha, asha, bilal, chitra].map(member => aPhone(server.url, member)));
}

async function perform(phones, { name, phoneNumber, chatNumber, choice }) {
  const phone = phones[phoneNumber % phones.length];
  const chats = sortBy(Object.values(phone.state().chats), ['created_at']);

  await OPERATIONS[name].run({ phone, chat: chats[chatNumber % chats.length], choice });
}

/** Brings every phone online, and lets them talk until a whole round changes nothing. */
async function letSettle(phones) {
  for (const phone of phones) {
    phone.faults.clear();
    await new Promise(connected => {
      phone.session.socket.onConnect(connected);
      phone.session.socket.reconnect();
    });
    await phone.until(state => state.outbox.length === 0);
  }

  const revisions = () => queryAsOwner(sql`select sum(revision) from conversations`);
  for (let before; !isEqual(before, (before = await revisions()));) {
    for (const { engine, session } of phones) {
      await engine.catchUp();
      await session.socket.request('presence.ping', {});
    }
  }
}

async function heldBy(phone, chatId) {
  const held = () => phone.state().chats[chatId];
  while (held().completeFrom) await phone.engine.history.loadOlder(held());

  return { ...held(), messages: timelineOf(held()) };
}

async function fetchedBy({ member }, conversation) {
  const messages = [];
  let cursor;
  do {
    const { body } = await member.http
      .get(`/conversations/${conversation.id}/messages`)
      .query({ cursor });
    messages.push(...body.items);
    cursor = body.next_cursor;
  } while (cursor);

  const members = conversation.members.map(marks => omit(marks, ['profile', 'conversation_id']));
  return { ...omit(conversation, ['last_message']), members, messages: messages.reverse() };
}

async function expectInSync(phone) {
  for (const conversation of await itemsOf(phone.member, '/conversations')) {
    const held = await heldBy(phone, conversation.id);
    const fetched = await fetchedBy(phone, conversation);
    expect(held).toMatchObject(fetched);
    expect(held.messages).toEqual(fetched.messages);

    const typedIds = phone.typed
      .filter(({ chatId }) => chatId === conversation.id)
      .map(({ id }) => id);
    const stored = await queryAsOwner(
      sql`select client_id from messages where client_id = any(${sql.param(typedIds)}) order by sent_at`,
    );
    expect(stored.map(row => row.client_id)).toEqual(typedIds);
  }
}

test(
  'whatever happens, every phone ends equal to a fresh fetch, with nothing lost, doubled or out of order',
  async () => {
    const aRun = fc.array(anOperation, {
      minLength: OPERATIONS_PER_RUN,
      maxLength: OPERATIONS_PER_RUN,
    });

    const staysInSync = fc.asyncProperty(aRun, async operations => {
      const phones = await fourPhones();
      try {
        for (const operation of operations) await perform(phones, operation);
        await letSettle(phones);
        for (const phone of phones) await expectInSync(phone);
      } finally {
        await Promise.all(phones.map(phone => phone.kill()));
      }
    });

    const numRuns = Math.ceil(TOTAL_OPERATIONS / OPERATIONS_PER_RUN);
    const { errorInstance } = await fc.check(staysInSync, {
      seed: SEED,
      numRuns,
      endOnFailure: true,
      unbiased: true,
    });
    expect(errorInstance).toBeNull();
  },
  TOTAL_OPERATIONS * 240,
);
