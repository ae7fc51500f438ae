import { sql } from 'drizzle-orm';

import { purgeOldActivity } from '../src/modules/activity/activity.jobs';
import { aFriendOf, aMember, itemsOf, queryAsOwner } from './support/builders';
import { deleteAccount } from './support/leaving';
import { agePost, aPost, comment } from './support/posts';
import { openChannel } from './support/pushes';
import { server, withServer } from './support/server';

withServer();

const activityOf = member => itemsOf(member, '/activity');
const unseenOf = async member => (await member.http.get('/activity/unseen')).body.count;

async function aLikedPost(kind?) {
  const scene = await aPost(kind);
  await scene.bilal.http.put(`${scene.path}/like`).expect(204);

  return scene;
}

async function seeAll(member) {
  const [newest] = await activityOf(member);

  await member.http.put('/activity/seen').send({ until: newest.created_at }).expect(204);
}

test('the author hears of a like', async () => {
  const { asha, bilal, post } = await aLikedPost();

  expect(await activityOf(asha)).toMatchObject([
    { kind: 'like', profile: { id: bilal.id }, post_id: post.id },
  ]);
});

test('the author hears of a comment, with its words', async () => {
  const { asha, bilal, post } = await aPost();

  await comment(bilal, post, 'Lovely');

  expect(await activityOf(asha)).toMatchObject([{ kind: 'comment', comment: { body: 'Lovely' } }]);
});

test("a member's own like and comment are no news", async () => {
  const { asha, post, path } = await aPost();

  await asha.http.put(`${path}/like`);
  await comment(asha, post, `me, @${asha.handle}`);

  expect(await activityOf(asha)).toEqual([]);
});

test('the one who asked hears of a new friend once', async () => {
  const [asha, bilal] = [await aMember(), await aMember()];
  const { body: request } = await asha.http.post('/friendships').send({ profile_id: bilal.id });

  await bilal.http.post(`/friendships/${request.id}/accept`).expect(200);
  await bilal.http.post(`/friendships/${request.id}/accept`).expect(200);

  expect(await activityOf(asha)).toMatchObject([
    { kind: 'friend', profile: { id: bilal.id }, post_id: null },
  ]);
});

test.each([
  ['the like is taken back', ({ bilal, path }) => bilal.http.delete(`${path}/like`)],
  ['the post is deleted', ({ asha, path }) => asha.http.delete(path)],
  ['the Update expires', ({ post }) => agePost(post, 25)],
  ['the author blocks the friend', ({ asha, bilal }) => asha.http.put(`/blocks/${bilal.id}`)],
  ['the friend blocks the author', ({ asha, bilal }) => bilal.http.put(`/blocks/${asha.id}`)],
  ['the friend deletes their account', ({ bilal }) => deleteAccount(bilal)],
])('a like leaves the list and the count when %s', async (_when, change) => {
  const scene = await aLikedPost('update');

  await change(scene);

  expect([await activityOf(scene.asha), await unseenOf(scene.asha)]).toEqual([[], 0]);
});

test('a deleted comment leaves the list', async () => {
  const { asha, bilal, post } = await aPost();

  await bilal.http.delete(`/comments/${(await comment(bilal, post)).id}`).expect(204);

  expect(await activityOf(asha)).toEqual([]);
});

test('liking a post again is not news again', async () => {
  const { asha, bilal, path } = await aLikedPost();
  await seeAll(asha);

  await bilal.http.delete(`${path}/like`);
  await bilal.http.put(`${path}/like`).expect(204);

  expect(await unseenOf(asha)).toBe(0);
});

test('what came after the list was read stays unseen', async () => {
  const { asha, bilal, post } = await aLikedPost();
  const [like] = await activityOf(asha);
  await comment(bilal, post);

  await asha.http.put('/activity/seen').send({ until: like.created_at });

  expect(await unseenOf(asha)).toBe(1);
});

test('nobody but its recipient reads it', async () => {
  const { bilal } = await aLikedPost();

  expect(await bilal.query(sql`select * from activities`)).toEqual([]);
});

test('it is purged after 90 days', async () => {
  const { asha } = await aLikedPost();
  await queryAsOwner(sql`update activities set created_at = now() - interval '91 days'`);

  await purgeOldActivity(server);

  expect(await activityOf(asha)).toEqual([]);
});

describe('its push', () => {
  test('groups the people who did the same thing', async () => {
    const { asha, bilal, post, path } = await aLikedPost();
    const chitra = await aFriendOf(asha, { display_name: 'Chitra' });
    const channel = await openChannel(asha);

    await comment(bilal, post);
    await comment(bilal, post);
    await chitra.http.put(`${path}/like`);

    expect((await channel.last('activity')).groups).toMatchObject([
      { kind: 'like', name: 'Chitra', others: 1 },
      { kind: 'comment', others: 0 },
    ]);
  });

  test('is empty once the activity is seen', async () => {
    const { asha, bilal, post } = await aPost();
    const channel = await openChannel(asha);
    await comment(bilal, post);

    await seeAll(asha);

    expect((await channel.last('activity')).groups).toEqual([]);
  });

  test('names nobody when it is switched off', async () => {
    const { asha, bilal, post } = await aPost();
    await asha.http.patch('/notification-preferences').send({ activity: false });
    const channel = await openChannel(asha);

    await comment(bilal, post);

    expect((await channel.received('activity')).flatMap(push => push.groups)).toEqual([]);
  });
});
