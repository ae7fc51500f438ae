import { randomUUID } from 'node:crypto';

import { aChat, aMember, historyOf, itemsOf, twoFriends } from './support/builders';
import { withServer } from './support/server';

withServer();

const post = (member, client_id) =>
  member.http.post('/posts').send({ kind: 'moment', text: 'Chai', client_id });
const withdraw = (member, client_id) => member.http.put(`/withdrawals/${client_id}`).expect(204);

test.each([
  ['before', [withdraw, post]],
  ['after', [post, withdraw]],
])('a post that is withdrawn %s it arrives is not published', async (_when, steps) => {
  const [asha, client_id] = [await aMember(), randomUUID()];

  for (const step of steps) await step(asha, client_id);

  expect(await itemsOf(asha, '/posts?kind=moment')).toEqual([]);
});

test('posts that are withdrawn as they arrive are not published', async () => {
  const asha = await aMember();
  const ids = Array.from({ length: 10 }, () => randomUUID());

  await Promise.all(ids.flatMap(id => [post(asha, id), withdraw(asha, id)]));

  expect(await itemsOf(asha, '/posts?kind=moment')).toEqual([]);
});

test("nobody withdraws another member's post", async () => {
  const { asha, bilal } = await twoFriends();
  const { body } = await post(asha, randomUUID());

  await withdraw(bilal, body.client_id);

  expect(await itemsOf(bilal, '/posts?kind=moment')).toHaveLength(1);
});

test('a withdrawn comment is deleted', async () => {
  const [asha, client_id] = [await aMember(), randomUUID()];
  const path = `/posts/${(await post(asha, randomUUID())).body.id}/comments`;
  await asha.http.post(path).send({ body: 'Regret', client_id }).expect(200);

  await withdraw(asha, client_id);

  expect(await itemsOf(asha, path)).toEqual([]);
});

test('a withdrawn message is deleted for everyone', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  const { message } = await ashaPhone.send(chat, 'Regret');

  await ashaPhone.ask('message.withdraw', { client_id: message.client_id });

  expect(await historyOf(bilal, chat)).toMatchObject([{ deleted_for_all: true }]);
});
