import { randomUUID } from 'node:crypto';

import { aFriendOf, itemsOf } from './support/builders';
import { aPost, comment } from './support/posts';
import { withServer } from './support/server';

withServer();

test('a like counts once, and shows who gave it', async () => {
  const { asha, bilal, path } = await aPost();

  await Promise.all([1, 2].map(() => bilal.http.put(`${path}/like`).expect(204)));

  expect((await bilal.http.get(path)).body).toMatchObject({ like_count: 1, liked: true });
  expect(await itemsOf(asha, `${path}/likes`)).toMatchObject([{ handle: bilal.handle }]);
});

test("taking back a like leaves other people's", async () => {
  const { asha, bilal, path } = await aPost();
  await asha.http.put(`${path}/like`);
  await bilal.http.put(`${path}/like`);

  await bilal.http.delete(`${path}/like`);

  expect((await bilal.http.get(path)).body).toMatchObject({ like_count: 1, liked: false });
});

test('comments list newest first, with their authors', async () => {
  const { asha, bilal, post, path } = await aPost();
  await comment(bilal, post, 'कहाँ है ये?');
  await comment(asha, post, 'Nandi Hills');

  expect(await itemsOf(bilal, `${path}/comments`)).toMatchObject([
    { body: 'Nandi Hills', author: { id: asha.id } },
    { body: 'कहाँ है ये?', author: { id: bilal.id } },
  ]);
});

test('commenting twice with one client id makes one comment', async () => {
  const { bilal, path } = await aPost();
  const draft = { body: 'Once', client_id: randomUUID() };
  await bilal.http.post(`${path}/comments`).send(draft);

  const repeat = await bilal.http.post(`${path}/comments`).send(draft);

  expect(await itemsOf(bilal, `${path}/comments`)).toEqual([repeat.body]);
});

test('the author hears of a comment at once', async () => {
  const { asha, bilal, post } = await aPost();
  const phone = await asha.connect();

  await comment(bilal, post);

  expect(await phone.received('post.changed')).toEqual([{ id: post.id }]);
});

test.each([
  ['empty_message', '  '],
  ['text_too_long', 'a'.repeat(2201)],
])('a comment is refused as %s', async (code, body) => {
  const { bilal, post } = await aPost();

  expect((await comment(bilal, post, body)).error.fields).toEqual({ body: code });
});

test.each([
  ['its author', 'bilal'],
  ["the post's author", 'asha'],
])('a comment can be deleted by %s', async (_who, name) => {
  const scene = await aPost();
  const { id } = await comment(scene.bilal, scene.post);

  await scene[name].http.delete(`/comments/${id}`).expect(204);

  expect(await itemsOf(scene.asha, `${scene.path}/comments`)).toEqual([]);
});

test('a comment cannot be deleted by another reader', async () => {
  const { asha, bilal, post } = await aPost();
  const { id } = await comment(bilal, post);
  const chitra = await aFriendOf(asha);

  expect((await chitra.http.delete(`/comments/${id}`)).status).toBe(404);
});

test("a block hides two people's likes and comments from each other on a friend's post", async () => {
  const { asha, bilal, post, path } = await aPost();
  const chitra = await aFriendOf(asha);
  for (const member of [bilal, chitra]) {
    await member.http.put(`${path}/like`);
    await comment(member, post);
  }

  await chitra.http.put(`/blocks/${bilal.id}`);

  for (const member of [bilal, chitra]) {
    expect((await member.http.get(path)).body).toMatchObject({ like_count: 1, comment_count: 1 });
    expect(await itemsOf(member, `${path}/comments`)).toMatchObject([{ author_id: member.id }]);
  }
});
