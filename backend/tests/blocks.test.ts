import { aChat, aMember, itemsOf, startChat } from './support/builders';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

async function ashaBlocksBilal() {
  const scene = await aChat();
  await scene.asha.http.put(`/blocks/${scene.bilal.id}`).expect(204);
  return scene;
}

describe.each([
  ['from the blocker', 'asha', 'bilal'],
  ['from the blocked person', 'bilal', 'asha'],
])('a block stops, %s,', (_direction, from, to) => {
  test('messages', async () => {
    const scene = await ashaBlocksBilal();

    const answer = await scene[`${from}Phone`].send(scene.chat, 'hi');

    expect(answer.error.code).toBe('member_unavailable');
  });

  test('friend requests', async () => {
    const scene = await ashaBlocksBilal();

    const { body } = await scene[from].http.post('/friendships').send({ profile_id: scene[to].id });

    expect(body.error.code).toBe('member_unavailable');
  });

  test('starting a chat', async () => {
    const scene = await ashaBlocksBilal();

    expect((await startChat(scene[from], scene[to])).status).toBe(403);
  });

  test('typing', async () => {
    const scene = await ashaBlocksBilal();

    await scene[`${from}Phone`].ask('typing', { conversation_id: scene.chat.id });

    expect(await scene[`${to}Phone`].received('typing')).toEqual([]);
  });

  test('presence', async () => {
    const scene = await ashaBlocksBilal();

    await scene[`${from}Phone`].ask('presence.ping');

    expect(await scene[`${to}Phone`].received('presence')).toEqual([]);
  });

  test('search', async () => {
    const scene = await ashaBlocksBilal();

    expect(await itemsOf(scene[from], `/profiles?q=${scene[to].handle}`)).toEqual([]);
  });
});

test('only the blocker sees the block', async () => {
  const { asha, bilal } = await ashaBlocksBilal();

  expect(await itemsOf(asha, '/blocks')).toMatchObject([{ id: bilal.id }]);
  expect(await itemsOf(bilal, '/blocks')).toEqual([]);
});

test('the blocked person cannot lift the block', async () => {
  const { asha, bilal } = await ashaBlocksBilal();

  await bilal.http.delete(`/blocks/${asha.id}`);
  await bilal.http.delete(`/blocks/${bilal.id}`);

  expect(await itemsOf(asha, '/blocks')).toHaveLength(1);
});

test('messages flow again after an unblock', async () => {
  const { asha, bilal, bilalPhone, chat } = await ashaBlocksBilal();

  await asha.http.delete(`/blocks/${bilal.id}`).expect(204);

  expect(await bilalPhone.send(chat, 'hi')).toHaveProperty('id');
});

test('a block drops a waiting request', async () => {
  const [asha, bilal] = [await aMember(), await aMember()];
  await bilal.http.post('/friendships').send({ profile_id: asha.id });

  await asha.http.put(`/blocks/${bilal.id}`);

  expect(await itemsOf(asha, '/friendships')).toEqual([]);
});

test("a friend's phone is told to fetch again after a block and after an unblock", async () => {
  const { asha, bilal, bilalPhone } = await ashaBlocksBilal();

  await asha.http.delete(`/blocks/${bilal.id}`);

  const event = { profile_id: asha.id };
  expect(await bilalPhone.received('friendship.changed')).toEqual([event, event]);
});

test.each([
  ['block', 'put'],
  ['unblock', 'delete'],
])('a repeated %s makes no phone fetch its groups afresh', async (_name, method) => {
  const { asha, bilal } = await aGroup();
  await asha.http[method](`/blocks/${bilal.id}`).expect(204);
  const phone = await asha.connect();

  await asha.http[method](`/blocks/${bilal.id}`).expect(204);

  expect(await phone.received('conversation.changed')).toEqual([]);
});

test('a stranger hears nothing of a block', async () => {
  const [asha, stranger] = [await aMember(), await aMember()];
  const phone = await stranger.connect();

  await asha.http.put(`/blocks/${stranger.id}`);

  expect(await phone.received('friendship.changed')).toEqual([]);
});

test('the line in which a blocked admin renames a group is withheld', async () => {
  const { asha, bilal, group } = await aGroup();
  await bilal.http.put(`/blocks/${asha.id}`);

  await asha.http.patch(`/conversations/${group.id}`).send({ title: 'Read this, Bilal' });

  const [{ last_message }] = await itemsOf(bilal, '/conversations');
  expect(last_message).toMatchObject({ withheld: true, notice: null });
});
