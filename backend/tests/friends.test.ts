import { randomUUID } from 'node:crypto';

import { aMember, itemsOf, twoFriends } from './support/builders';
import { withServer } from './support/server';

withServer();

async function ask(member, other) {
  const { body } = await member.http.post('/friendships').send({ profile_id: other.id });
  return body;
}

async function aRequest() {
  const [asha, bilal] = [await aMember(), await aMember()];
  return { asha, bilal, request: await ask(asha, bilal) };
}

test('a request shows to the person asked, with who is asking', async () => {
  const { asha, bilal } = await aRequest();

  expect(await itemsOf(bilal, '/friendships')).toMatchObject([
    { status: 'pending', requester_id: asha.id, profile: { handle: asha.handle } },
  ]);
});

test('the person asked hears of a request at once', async () => {
  const [asha, bilal] = [await aMember(), await aMember()];
  const phone = await bilal.connect();

  await ask(asha, bilal);

  expect(await phone.received('friendship.changed')).toEqual([{ profile_id: asha.id }]);
});

test('accepting makes the two friends', async () => {
  const { asha, bilal, request } = await aRequest();

  await bilal.http.post(`/friendships/${request.id}/accept`).expect(200);

  expect(await itemsOf(asha, '/friendships')).toMatchObject([{ status: 'accepted' }]);
});

test('nobody accepts their own request', async () => {
  const { asha, request } = await aRequest();

  expect((await asha.http.post(`/friendships/${request.id}/accept`)).status).toBe(404);
});

test('asking twice changes nothing', async () => {
  const { asha, bilal, request } = await aRequest();

  expect(await ask(asha, bilal)).toEqual(request);
});

test('the person asked twice hears of it once', async () => {
  const { asha, bilal } = await aRequest();
  const phone = await bilal.connect();

  await ask(asha, bilal);

  expect(await phone.received('friendship.changed')).toEqual([]);
});

test('two requests that cross become one friendship', async () => {
  const [asha, bilal] = [await aMember(), await aMember()];

  await Promise.all([ask(asha, bilal), ask(bilal, asha)]);

  expect(await itemsOf(asha, '/friendships')).toMatchObject([{ status: 'accepted' }]);
});

test('declining removes the request for both', async () => {
  const { asha, bilal, request } = await aRequest();

  await bilal.http.delete(`/friendships/${request.id}`).expect(204);

  expect(await itemsOf(asha, '/friendships')).toEqual([]);
});

test('a third person cannot end a friendship', async () => {
  const { asha } = await twoFriends();
  const [friendship] = await itemsOf(asha, '/friendships');
  const stranger = await aMember();

  expect((await stranger.http.delete(`/friendships/${friendship.id}`)).status).toBe(404);
});

test('nobody befriends themselves', async () => {
  const asha = await aMember();

  expect((await ask(asha, asha)).error.code).toBe('not_yourself');
});

test('a request to nobody is not found', async () => {
  expect((await ask(await aMember(), { id: randomUUID() })).error.code).toBe('not_found');
});
