import { sql } from 'drizzle-orm';

import { aChat, aFriendOf, aMember, historyOf, queryAsOwner } from './support/builders';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

const react = (phone, message, emoji) =>
  phone.ask('message.respond', { message_id: message.id, emoji });
const block = (member, other) => member.http.put(`/blocks/${other.id}`);

async function responsesSeenBy(member, message) {
  const { body } = await member.http.get(`/messages/${message.id}`).expect(200);

  return body.responses;
}

async function aLikedMessage() {
  const scene = await aChat();
  const message = await scene.ashaPhone.send(scene.chat, 'chai?');
  await react(scene.bilalPhone, message, '👍');

  return { ...scene, message };
}

async function aGroupMessage() {
  const scene = await aGroup();
  const [ashaPhone, bilalPhone] = [await scene.asha.connect(), await scene.bilal.connect()];

  return { ...scene, ashaPhone, bilalPhone, message: await ashaPhone.send(scene.group, 'chai?') };
}

test('a reaction reaches the other phone, and says whose it is', async () => {
  const { ashaPhone, bilal, message } = await aLikedMessage();

  expect(await ashaPhone.received('message.responded')).toMatchObject([
    { message_id: message.id, profile_id: bilal.id, emoji: '👍', revision: 2 },
  ]);
});

test('catch-up brings a reaction to a message that the phone already holds', async () => {
  const { asha, chat } = await aLikedMessage();

  const { body } = await asha.http.post('/catch-up').send({ revisions: { [chat.id]: 1 } });

  expect(body.changes[0].messages).toMatchObject([{ responses: [{ emoji: '👍' }] }]);
});

test("a second reaction replaces the member's first", async () => {
  const { asha, bilal, bilalPhone, message } = await aLikedMessage();

  await react(bilalPhone, message, '😂');

  expect(await responsesSeenBy(asha, message)).toEqual([
    { profile_id: bilal.id, emoji: '😂', paid: false },
  ]);
});

test('a reaction can be taken back', async () => {
  const { asha, bilalPhone, message } = await aLikedMessage();

  await react(bilalPhone, message, null);

  expect(await responsesSeenBy(asha, message)).toBeUndefined();
});

test('words are not a reaction', async () => {
  const { bilalPhone, message } = await aLikedMessage();

  expect((await react(bilalPhone, message, 'lol')).error.code).toBe('invalid_input');
});

test('deleting for everyone erases the reactions, and takes no more', async () => {
  const { ashaPhone, bilalPhone, message } = await aLikedMessage();

  await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'everyone' });

  expect((await react(bilalPhone, message, '😮')).error.code).toBe('message_deleted');
  expect(
    await queryAsOwner(sql`select from message_responses where message_id = ${message.id}`),
  ).toEqual([]);
});

test('a block stops reactions in a direct chat', async () => {
  const { asha, bilal, bilalPhone, message } = await aLikedMessage();
  await block(asha, bilal);

  expect((await react(bilalPhone, message, '👎')).error.code).toBe('member_unavailable');
});

test("in a group, only the blocker is spared a blocked member's reaction", async () => {
  const { asha, bilal, chitra, ashaPhone, bilalPhone, message } = await aGroupMessage();
  await block(asha, bilal);

  await react(bilalPhone, message, '👎');

  expect(await ashaPhone.received('message.responded')).toMatchObject([{ emoji: null }]);
  expect(await responsesSeenBy(asha, message)).toBeUndefined();
  expect(await responsesSeenBy(chitra, message)).toMatchObject([{ emoji: '👎' }]);
});

test('someone who joined after a message can neither react to it nor hear of reactions', async () => {
  const { asha, group, pathTo, bilalPhone, message } = await aGroupMessage();
  const dev = await aFriendOf(asha);
  await asha.http.put(pathTo(dev));
  const devPhone = await dev.connect();

  await react(bilalPhone, message, '👍');

  expect(await historyOf(dev, group)).toHaveLength(1);
  expect(await devPhone.received('message.responded')).toEqual([]);
  expect((await react(devPhone, message, '👍')).error.code).toBe('not_found');
});

test('the database keeps a stranger from reading or adding responses', async () => {
  const { message } = await aLikedMessage();
  const stranger = await aMember();

  expect(await stranger.query(sql`select * from message_responses`)).toEqual([]);
  await expect(
    stranger.query(sql`insert into message_responses values (${message.id}, ${stranger.id})`),
  ).rejects.toThrow('row-level security');
});

test("the database keeps a member from changing another's response", async () => {
  const { asha } = await aLikedMessage();

  expect(await asha.query(sql`update message_responses set paid = true returning 1`)).toEqual([]);
});
