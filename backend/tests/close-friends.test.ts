import { sql } from 'drizzle-orm';

import { aFriendOf, aMember, itemsOf, twoFriends } from './support/builders';
import { download } from './support/files';
import { anUploadedPhoto, comment, publish } from './support/posts';
import { withServer } from './support/server';

withServer();

/** Bilal is on Asha's list. Chitra is her friend too, and is not. */
async function aClosePost(kind = 'moment') {
  const { asha, bilal } = await twoFriends();
  const photo = await anUploadedPhoto(asha);
  await asha.http.put(`/close-friends/${bilal.id}`).expect(204);
  const { body: post } = await publish(asha, kind, [photo], { audience: 'close_friends' });

  return { asha, bilal, chitra: await aFriendOf(asha), photo, post, path: `/posts/${post.id}` };
}

test.each(['moment', 'update'])('only a close friend has the %s in their feed', async kind => {
  const { bilal, chitra, post } = await aClosePost(kind);

  expect(await itemsOf(bilal, `/posts?kind=${kind}`)).toMatchObject([
    { id: post.id, audience: 'close_friends' },
  ]);
  expect(await itemsOf(chitra, `/posts?kind=${kind}`)).toEqual([]);
});

test('another friend can neither read it, like it nor fetch its photo', async () => {
  const { chitra, photo, path } = await aClosePost();

  const answers = [
    await chitra.http.get(path),
    await chitra.http.put(`${path}/like`),
    await download(chitra, photo.url),
  ];

  expect(answers.map(answer => answer.status)).toEqual([404, 404, 404]);
});

test('another friend is not among those who are told of it', async () => {
  const { asha, bilal, post } = await aClosePost();

  const told = await asha.query(sql`select post_audience(${post.id}) as id`);

  expect(told.map(row => row.id).sort()).toEqual([asha.id, bilal.id].sort());
});

test('a mention under it does not reach another friend', async () => {
  const { bilal, chitra, post } = await aClosePost();

  await comment(bilal, post, `@${chitra.handle} look`);

  expect(await itemsOf(chitra, '/activity')).toEqual([]);
});

test('someone who is taken off the list loses the post', async () => {
  const { asha, bilal, path } = await aClosePost();

  await asha.http.delete(`/close-friends/${bilal.id}`);

  expect((await bilal.http.get(path)).status).toBe(404);
});

test("putting the author on one's own list opens nothing", async () => {
  const { asha, chitra, path } = await aClosePost();

  await chitra.http.put(`/close-friends/${asha.id}`).expect(204);

  expect((await chitra.http.get(path)).status).toBe(404);
});

test('unfriending takes someone off the list', async () => {
  const { asha, bilal } = await aClosePost();
  const [friendship] = await itemsOf(bilal, '/friendships');

  await bilal.http.delete(`/friendships/${friendship.id}`);

  expect(await itemsOf(asha, '/close-friends')).toEqual([]);
});

test('only its owner reads the list', async () => {
  const { asha, bilal } = await aClosePost();

  expect(await itemsOf(asha, '/close-friends')).toMatchObject([{ id: bilal.id }]);
  expect(await bilal.query(sql`select * from close_friends`)).toEqual([]);
});

test('a stranger cannot be put on the list', async () => {
  const [asha, stranger] = [await aMember(), await aMember()];

  const { body } = await asha.http.put(`/close-friends/${stranger.id}`);

  expect(body.error.code).toBe('not_friends');
});
