import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { aMember, itemsOf, queryAsOwner, twoFriends } from './support/builders';
import { aGroup } from './support/groups';
import { openChannel, registerToken } from './support/pushes';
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

function addRequestsTo(member, count, status) {
  return queryAsOwner(sql`
    with crowd as (
      insert into profiles (id, handle, display_name, birth_date)
      select gen_random_uuid(), gen_random_uuid(), 'Fan', '2004-06-15' from generate_series(1, ${count})
      returning id)
    insert into friendships (requester_id, addressee_id, status) select id, ${member.id}, ${status} from crowd`);
}

test('someone with 1,000 friends can neither ask for nor accept one more', async () => {
  const [asha, bilal] = [await aMember(), await aMember()];
  await addRequestsTo(asha, 1000, 'accepted');

  const asking = await ask(asha, bilal);
  const { body: accepting } = await asha.http.post(
    `/friendships/${(await ask(bilal, asha)).id}/accept`,
  );

  expect([asking.error.code, accepting.error.code]).toEqual([
    'too_many_friends',
    'too_many_friends',
  ]);
});

test('of a flood of requests, 200 are listed', async () => {
  const asha = await aMember();

  await addRequestsTo(asha, 300, 'pending');

  expect(await itemsOf(asha, '/friendships')).toHaveLength(200);
});

test('of a flood of requests, no more than that are pushed to a phone that comes back', async () => {
  const asha = await aMember();
  const token = await registerToken(asha);
  await addRequestsTo(asha, 300, 'pending');

  const channel = await openChannel(asha, token);

  expect((await channel.received('friend_request')).length).toBeLessThanOrEqual(200);
});

test("the strangers in a member's groups are suggested", async () => {
  const { bilal, chitra } = await aGroup();

  expect(await itemsOf(bilal, '/friend-suggestions')).toMatchObject([{ id: chitra.id }]);
});

test('nobody is suggested across a block', async () => {
  const { bilal, chitra } = await aGroup();

  await chitra.http.put(`/blocks/${bilal.id}`);

  expect(await itemsOf(bilal, '/friend-suggestions')).toEqual([]);
});
