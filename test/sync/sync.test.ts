import { heardConversationSchema, heardMessageSchema } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { isEqual, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { messagesIn, START } from '@features/messages/store/pages';

import { backUp } from '../../backend/tests/support/backups';
import { itemsOf, queryAsOwner, startChat } from '../../backend/tests/support/builders';
import { aGroup } from '../../backend/tests/support/groups';
import { server, withServer } from '../../backend/tests/support/server';
import { OPERATIONS, storeUnheard } from './operations';
import { aPhone, untilSent } from './phone';

// For a long run: SYNC_OPERATIONS=10000 SYNC_SEED=7 npx jest test/sync
const TOTAL_OPERATIONS = Number(process.env.SYNC_OPERATIONS ?? 500);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATIONS_PER_RUN = 500;
const MESSAGES_AT_FIRST = 120;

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
  for (const chat of await itemsOf(asha, '/conversations')) {
    for (let count = 0; count < MESSAGES_AT_FIRST; count++)
      await storeUnheard(chat, asha, { body: 'old' });
  }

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
    await Promise.all(phone.pending);
    await new Promise(connected => {
      phone.session.socket.onConnect(connected);
      phone.session.socket.reconnect();
    });
    await untilSent(phone.session);
  }

  const revisions = () =>
    queryAsOwner(
      sql`select sum(revision), (select max(marked_in) from members) from conversations`,
    );
  for (let before; !isEqual(before, (before = await revisions()));) {
    for (const { engine, session } of phones) {
      await engine.catchUp.run();
      // In the background nothing waits for a timer.
      session.device.lifecycle.setState({ isInFront: false });
      await untilSent(session);
    }
  }
}

async function heldBy(phone, chatId) {
  const history = () => phone.state().histories[chatId];

  phone.openChat(chatId);
  await phone.engine.history.showNewest(chatId);
  while (history().shown.from !== START) await phone.engine.history.loadOlder(chatId);

  return { ...phone.state().chats[chatId], messages: messagesIn(history().pages, history().shown) };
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
  return {
    ...heardConversationSchema.parse(conversation),
    members,
    messages: messages.reverse().map(message => heardMessageSchema.parse(message)),
  };
}

async function expectInSync(phone) {
  for (const conversation of await itemsOf(phone.member, '/conversations')) {
    const held = await heldBy(phone, conversation.id);
    const fetched = await fetchedBy(phone, conversation);
    expect(held).toMatchObject(omit(fetched, ['messages', 'last_message']));
    expect(held.last_message).toEqual(fetched.last_message);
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

async function expectPostedOnce(phones) {
  const stored = await queryAsOwner(
    sql`select client_id, text from posts where author_id = any(${sql.param(phones.map(phone => phone.member.id))})`,
  );

  expect(stored.map(post => [post.client_id, post.text]).sort()).toEqual(
    phones.flatMap(phone => [...phone.posted]).sort(),
  );
}

async function live(phones, operations) {
  for (const { session } of phones) session.device.lifecycle.setState({ isInFront: true });
  for (const operation of operations) await perform(phones, operation);
  await letSettle(phones);
}

/** What is done between the backup and the restore is lost, and the first phone misses the rest. */
async function liveThroughARestore(phones, operations) {
  await live(phones, operations.slice(0, 200));
  for (const phone of phones.slice(2)) await expectInSync(phone);
  const restore = await backUp();
  const backedUp = phones.map(({ typed, posted }) => ({
    typed: [...typed],
    posted: new Map(posted),
  }));

  await live(phones, operations.slice(200, 250));
  await phones[0].kill();
  await restore();
  phones.forEach((phone, number) => Object.assign(phone, backedUp[number]));
  await letSettle(phones.slice(1));

  await live(phones.slice(1), operations.slice(250, 300));
  await phones[0].launch();
  await live(phones, operations.slice(300));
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
        await liveThroughARestore(phones, operations);
        for (const phone of phones) await expectInSync(phone);
        await expectPostedOnce(phones);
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
