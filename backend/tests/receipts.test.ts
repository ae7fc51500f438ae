import { sql } from 'drizzle-orm';

import { aChat, aFriendOf, itemsOf, queryAsOwner, startChat } from './support/builders';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

const upTo = (chat, message) => ({ conversation_id: chat.id, message_id: message.id });

test('a delivered message is not yet read', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'hi');

  await bilalPhone.ask('delivered', upTo(chat, message));

  expect(await ashaPhone.received('receipt')).toMatchObject([
    { last_delivered_at: message.sent_at, last_read_at: null },
  ]);
});

test('a read message is also delivered', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const message = await ashaPhone.send(chat, 'hi');

  await bilalPhone.ask('read', upTo(chat, message));

  expect(await ashaPhone.received('receipt')).toMatchObject([
    { last_delivered_at: message.sent_at, last_read_at: message.sent_at },
  ]);
});

test('reading one message leaves later ones unread', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const [first] = await Promise.all([ashaPhone.send(chat, '1'), ashaPhone.send(chat, '2')]);

  await bilalPhone.ask('read', upTo(chat, first));

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([{ unread_count: 1 }]);
});

test('a read mark never moves back', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const [first, second] = [await ashaPhone.send(chat, '1'), await ashaPhone.send(chat, '2')];

  await bilalPhone.ask('read', upTo(chat, second));
  await bilalPhone.ask('read', upTo(chat, first));

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([{ unread_count: 0 }]);
});

test('reading on one device reaches another', async () => {
  const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const tablet = await bilal.connect();

  await bilalPhone.ask('read', upTo(chat, await ashaPhone.send(chat, 'hi')));

  expect(await tablet.received('receipt')).toMatchObject([
    { profile_id: bilal.id, last_read_at: expect.any(String) },
  ]);
});

test("a message from another chat does not move this chat's mark", async () => {
  const { asha, chat, ashaPhone } = await aChat();
  const { body: otherChat } = await startChat(asha, await aFriendOf(asha));

  const answer = await ashaPhone.ask('read', upTo(chat, await ashaPhone.send(otherChat, 'hi')));

  expect(answer.error.code).toBe('not_found');
});

test('counting stops at 1,000 unread messages', async () => {
  const { asha, bilal, chat } = await aChat();

  await queryAsOwner(sql`
    insert into messages (conversation_id, sender_id, client_id, body, sent_at, revision)
    select ${chat.id}, ${asha.id}, gen_random_uuid(), 'hi', now() + number * interval '1 ms', number
    from generate_series(1, 1200) number`);

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([{ unread_count: 1000 }]);
});

describe('in a group', () => {
  async function threePhones() {
    const { asha, bilal, chitra, group, pathTo } = await aGroup();
    const phones = await Promise.all([asha, bilal, chitra].map(member => member.connect()));
    const receiptCounts = () =>
      Promise.all(phones.map(async phone => (await phone.received('receipt')).length));

    return { group, phones, receiptCounts, removeChitra: () => asha.http.delete(pathTo(chitra)) };
  }

  test.each([
    ['delivered', 'the sender', [1, 0, 0]],
    ['read', 'the sender and the reader', [1, 1, 0]],
  ])('%s reaches only %s', async (mark, _, counts) => {
    const { group, phones, receiptCounts } = await threePhones();

    await phones[1].ask(mark, upTo(group, await phones[0].send(group, 'hi')));

    expect(await receiptCounts()).toEqual(counts);
  });

  test('a mark reaches the sender of every message that it passes', async () => {
    const { group, phones, receiptCounts } = await threePhones();
    await phones[2].send(group, 'first');

    await phones[1].ask('delivered', upTo(group, await phones[0].send(group, 'second')));

    expect(await receiptCounts()).toEqual([1, 0, 1]);
  });

  test('a mark does not reach a sender who has been removed', async () => {
    const { group, phones, receiptCounts, removeChitra } = await threePhones();
    const message = await phones[2].send(group, 'bye');
    await removeChitra();

    await phones[1].ask('delivered', upTo(group, message));

    expect((await receiptCounts())[2]).toBe(0);
  });
});
