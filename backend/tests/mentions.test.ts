import { historyOf, itemsOf, aChat, aMember } from './support/builders';
import { aGroup } from './support/groups';
import { deleteAccount, purgeAfter } from './support/leaving';
import { openChannel } from './support/pushes';
import { withServer } from './support/server';

withServer();

async function ashaMentionsBilal() {
  const scene = await aGroup();
  const phone = await scene.asha.connect();
  const message = await phone.send(scene.group, `@${scene.bilal.handle.toUpperCase()}, chai?`);

  return { ...scene, phone, message };
}

const lastMessage = async (member, chat) => (await historyOf(member, chat)).at(-1);
const unreadMentions = async member => (await itemsOf(member, '/conversations'))[0].unread_mentions;

test("a mention holds the member's id, however the handle was typed", async () => {
  const { chitra, bilal, group } = await ashaMentionsBilal();

  const { mentions } = await lastMessage(chitra, group);

  expect(mentions).toEqual([{ handle: bilal.handle, profile_id: bilal.id }]);
});

test('someone outside the group is not mentioned', async () => {
  const { asha, group, phone } = await ashaMentionsBilal();

  await phone.send(group, `@${(await aMember()).handle}`);

  expect((await lastMessage(asha, group)).mentions).toBeUndefined();
});

test('a direct chat has no mentions, so nothing gets through its mute', async () => {
  const { ashaPhone, bilal, chat } = await aChat();

  await ashaPhone.send(chat, `@${bilal.handle}`);

  expect((await lastMessage(bilal, chat)).mentions).toBeUndefined();
});

test("only the mentioned member's chat list is marked", async () => {
  const { bilal, chitra, message } = await ashaMentionsBilal();

  expect(await unreadMentions(bilal)).toEqual([{ id: message.id, sent_at: message.sent_at }]);
  expect(await unreadMentions(chitra)).toBeUndefined();
});

test('reading a mention takes the mark away', async () => {
  const { bilal, group, message } = await ashaMentionsBilal();

  await (await bilal.connect()).ask('read', { conversation_id: group.id, message_id: message.id });

  expect(await unreadMentions(bilal)).toBeUndefined();
});

test("a blocked member's mention leaves no mark", async () => {
  const { asha, bilal } = await ashaMentionsBilal();

  await bilal.http.put(`/blocks/${asha.id}`);

  expect(await unreadMentions(bilal)).toBeUndefined();
});

test('an edit keeps a mention whose member has since taken another handle', async () => {
  const { bilal, phone, message } = await ashaMentionsBilal();
  await bilal.http.patch('/me').send({ handle: `${bilal.handle}2` });

  const body = `@${bilal.handle}, coffee?`;
  const edited = await phone.ask('message.edit', { message_id: message.id, body });

  expect(edited.mentions).toMatchObject([{ profile_id: bilal.id }]);
});

test('in a muted group only a mention notifies', async () => {
  const { asha, bilal, group } = await aGroup();
  const mute = { conversation_id: group.id, preference: 'muted', value: true };
  await (await bilal.connect()).ask('conversation.arrange', mute);
  const [phone, channel] = [await asha.connect(), await openChannel(bilal)];

  const mention = await phone.send(group, `@${bilal.handle} chai?`);
  await phone.send(group, 'anyone?');

  expect((await channel.last('chat')).unread).toMatchObject([{ id: mention.id }]);
});

test("a deleted member's handle leaves other people's messages", async () => {
  const { asha, bilal, message } = await ashaMentionsBilal();

  await deleteAccount(bilal);
  await purgeAfter('2 days', bilal);

  const { body } = await asha.http.get(`/messages/${message.id}`);
  expect([body.body, body.mentions]).toEqual(['@…, chai?', undefined]);
});
