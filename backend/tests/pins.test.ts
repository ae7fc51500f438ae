import { aChat, aFriendOf, aMember, historyOf, itemsOf } from './support/builders';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

const pin = (phone, { id }, pinned = true) => phone.ask('message.pin', { message_id: id, pinned });
const pinsOf = async member => (await itemsOf(member, '/conversations'))[0].pinned_ids;

async function aPinnedMessage() {
  const scene = await aGroup();
  const phone = await scene.bilal.connect();
  const message = await phone.send(scene.group, 'Train at 6:40');
  await pin(phone, message);

  return { ...scene, phone, message };
}

test('any member can pin, and everyone sees it', async () => {
  const { chitra, message } = await aPinnedMessage();

  expect(await pinsOf(chitra)).toEqual([message.id]);
});

test('a repeated pin makes one line in the chat', async () => {
  const { chitra, group, phone, message } = await aPinnedMessage();

  await pin(phone, message);

  const history = await historyOf(chitra, group);
  expect(history.filter(({ notice }) => notice?.kind === 'pinned')).toHaveLength(1);
});

test('a fourth pin takes the place of the oldest', async () => {
  const { chitra, group, phone } = await aPinnedMessage();
  const later = await Promise.all(['one', 'two', 'three'].map(body => phone.send(group, body)));

  for (const message of later) await pin(phone, message);

  expect(await pinsOf(chitra)).toEqual(later.map(({ id }) => id).reverse());
});

test('an unpin reaches the other phones', async () => {
  const { chitra, phone, message } = await aPinnedMessage();
  const chitraPhone = await chitra.connect();

  await pin(phone, message, false);

  expect(await chitraPhone.received('conversation.changed')).toHaveLength(1);
  expect(await pinsOf(chitra)).toBeUndefined();
});

test('deleting a message for everyone unpins it', async () => {
  const { chitra, phone, message } = await aPinnedMessage();

  await phone.ask('message.delete', { message_id: message.id, scope: 'everyone' });

  expect(await pinsOf(chitra)).toBeUndefined();
});

test('a newcomer does not see a pin from before they joined', async () => {
  const { asha, pathTo } = await aPinnedMessage();
  const dev = await aFriendOf(asha);

  await asha.http.put(pathTo(dev));

  expect(await pinsOf(dev)).toBeUndefined();
});

test("a blocked member's pinned words are not shown", async () => {
  const { bilal, chitra } = await aPinnedMessage();

  await chitra.http.put(`/blocks/${bilal.id}`);

  expect(await pinsOf(chitra)).toBeUndefined();
});

test('an outsider cannot pin', async () => {
  const { message } = await aPinnedMessage();

  const answer = await pin(await (await aMember()).connect(), message, false);

  expect(answer.error.code).toBe('not_found');
});

test('someone who is blocked cannot pin in the direct chat', async () => {
  const { asha, bilal, bilalPhone, chat } = await aChat();
  const message = await bilalPhone.send(chat, 'talk to me');
  await asha.http.put(`/blocks/${bilal.id}`);

  expect((await pin(bilalPhone, message)).error.code).toBe('member_unavailable');
});
