import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { purgeOldUpdates } from '../src/modules/posts/posts.jobs';
import { itemsOf, queryAsOwner } from './support/builders';
import { download } from './support/files';
import { agePost, aPost } from './support/posts';
import { server, withServer } from './support/server';

withServer();

const WEEK_IN_HOURS = 7 * 24;

function storedRowsOf(post) {
  return queryAsOwner(sql`select id from posts where id = ${post.id}`);
}

test('an Update posted 23 hours ago still appears to friends', async () => {
  const { bilal, post } = await aPost('update');

  await agePost(post, 23);

  expect(await itemsOf(bilal, '/posts?kind=update')).toMatchObject([{ id: post.id }]);
});

test.each([25, 72])('an Update of %d hours ago is gone, though no purge has run', async hours => {
  const { bilal, post, path, photo } = await aPost('update');

  await agePost(post, hours);

  expect(await itemsOf(bilal, '/posts?kind=update')).toEqual([]);
  expect((await bilal.http.get(path)).status).toBe(404);
  expect((await download(bilal, photo.url)).status).toBe(404);
});

test('an Update is purged with its file after 7 days', async () => {
  const { post, photo } = await aPost('update');
  await agePost(post, WEEK_IN_HOURS + 1);

  await purgeOldUpdates(server);
  await purgeUnusedFiles(server);

  expect(await storedRowsOf(post)).toEqual([]);
  await expect(server.mediaStore.read(photo.id)).rejects.toThrow('ENOENT');
});

test.each([
  ['update', WEEK_IN_HOURS - 1],
  ['moment', WEEK_IN_HOURS + 1],
])('the purge leaves a %s of %d hours ago', async (kind, hours) => {
  const { post } = await aPost(kind);
  await agePost(post, hours);

  await purgeOldUpdates(server);

  expect(await storedRowsOf(post)).toHaveLength(1);
});

test("a friend's view counts once, and the author's not at all", async () => {
  const { asha, bilal, path } = await aPost('update');

  for (const member of [bilal, bilal, asha]) await member.http.put(`${path}/view`).expect(204);

  expect((await asha.http.get(path)).body.view_count).toBe(1);
  expect(await itemsOf(asha, `${path}/views`)).toMatchObject([{ id: bilal.id }]);
});

test('a viewer learns only that they have viewed it themselves', async () => {
  const { bilal, path } = await aPost('update');

  await bilal.http.put(`${path}/view`);

  expect((await bilal.http.get(path)).body).toMatchObject({ viewed: true, view_count: null });
  expect((await bilal.http.get(`${path}/views`)).status).toBe(404);
});
