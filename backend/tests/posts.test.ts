import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { aMember, itemsOf, queryAsOwner, twoFriends } from './support/builders';
import { aVideo, upload } from './support/files';
import { anUploadedPhoto, aPost, publish } from './support/posts';
import { server, withServer } from './support/server';

withServer();

describe('the feed', () => {
  test("holds the member's and their friends' posts, newest first", async () => {
    const { asha, bilal, photo } = await aPost();
    await publish(bilal, 'moment', [], { text: 'Dosa?' });

    expect(await itemsOf(bilal, '/posts?kind=moment')).toMatchObject([
      { text: 'Dosa?', author: { id: bilal.id }, media: [] },
      { text: 'Sunrise', author: { id: asha.id }, media: [photo], media_urls: [photo.url] },
    ]);
  });

  test('holds one kind of post', async () => {
    const { bilal } = await aPost('update');

    expect(await itemsOf(bilal, '/posts?kind=moment')).toEqual([]);
  });

  test('narrows to one author', async () => {
    const { asha, bilal, post } = await aPost();
    await publish(bilal, 'moment', [], { text: 'Dosa?' });

    const items = await itemsOf(bilal, `/posts?kind=moment&author_id=${asha.id}`);

    expect(items).toMatchObject([{ id: post.id }]);
  });

  test('pages through posts of the same instant without a gap or a repeat', async () => {
    const { asha, bilal } = await twoFriends();
    await queryAsOwner(sql`
      insert into posts (author_id, kind, text)
      select id, 'moment', 'hi' from profiles, generate_series(1, 15)
      where id in (${asha.id}, ${bilal.id})`);

    const { body: first } = await asha.http.get('/posts?kind=moment');
    const { body: second } = await asha.http.get(`/posts?kind=moment&cursor=${first.next_cursor}`);

    expect(second).toMatchObject({ items: { length: 10 }, next_cursor: null });
    expect(new Set([...first.items, ...second.items].map(post => post.id)).size).toBe(30);
  });
});

describe('posting', () => {
  test('keeps ten photos in their order', async () => {
    const asha = await aMember();
    const photos = await Promise.all(Array.from({ length: 10 }, () => anUploadedPhoto(asha)));

    const { body } = await publish(asha, 'moment', photos);

    expect(body.media).toEqual(photos);
  });

  test('refuses an eleventh photo', async () => {
    const asha = await aMember();

    const { body } = await publish(asha, 'moment', Array(11).fill(await anUploadedPhoto(asha)));

    expect(body.error.fields).toEqual({ media_ids: 'too_many_photos' });
  });

  test.each([
    ['moment', 'empty_post'],
    ['update', 'one_file_needed'],
    ['clip', 'one_file_needed'],
  ])('refuses a blank %s', async (kind, code) => {
    const { body } = await publish(await aMember(), kind, [], { text: ' \n' });

    expect(body.error.code).toBe(code);
  });

  test.each([
    ['moment', 'fake.jpg', 'not_a_photo'],
    ['update', 'fake.jpg', 'not_a_photo_or_video'],
    ['clip', 'fake.mp4', 'not_a_video'],
  ])('refuses a %s whose %s is not what its name says', async (kind, name, code) => {
    const asha = await aMember();
    const file = await upload(asha, Buffer.from('<html></html>'), name);

    expect((await publish(asha, kind, [file])).body.error.code).toBe(code);
  });

  test.each([
    ['update', 30.5, undefined],
    ['update', 30.6, 'update_too_long'],
    ['clip', 60.5, undefined],
    ['clip', 60.6, 'clip_too_long'],
  ])('answers a %s of %d seconds with the error %s', async (kind, seconds, code) => {
    const asha = await aMember();
    const video = await upload(asha, await aVideo(seconds));

    expect((await publish(asha, kind, [video])).body.error?.code).toBe(code);
  });

  test("refuses a friend's file", async () => {
    const { bilal, photo } = await aPost();

    expect((await publish(bilal, 'moment', [photo])).status).toBe(404);
  });

  test('twice with one client id makes one post', async () => {
    const asha = await aMember();
    const draft = { text: 'Once', client_id: randomUUID() };

    const answers = await Promise.all([1, 2].map(() => publish(asha, 'moment', [], draft)));

    expect(answers[1].body).toEqual(answers[0].body);
    expect(await itemsOf(asha, '/posts?kind=moment')).toHaveLength(1);
  });

  test('is announced to friends and nobody else', async () => {
    const { asha, bilal } = await twoFriends();
    const [friendPhone, strangerPhone] = [await bilal.connect(), await (await aMember()).connect()];

    const { body: post } = await publish(asha, 'moment', [], { text: 'Hello' });

    expect(await friendPhone.received('post.new')).toEqual([{ id: post.id, kind: 'moment' }]);
    expect(await strangerPhone.received('post.new')).toEqual([]);
  });
});

describe('a post', () => {
  test('that its author edits is marked as edited', async () => {
    const { asha, bilal, path } = await aPost();

    await asha.http.patch(path).send({ text: 'Sunset' });

    const { body } = await bilal.http.get(path);
    expect(body).toMatchObject({ text: 'Sunset', edited_at: expect.any(String) });
  });

  test('cannot be edited down to nothing', async () => {
    const asha = await aMember();
    const { body: post } = await publish(asha, 'moment', [], { text: 'Only words' });

    await asha.http.patch(`/posts/${post.id}`).send({ text: '' }).expect(400);

    expect((await asha.http.get(`/posts/${post.id}`)).body).toEqual(post);
  });

  test.each(['patch', 'delete'])("refuses a friend's %s", async method => {
    const { bilal, path } = await aPost();

    expect((await bilal.http[method](path).send({ text: 'Mine' })).status).toBe(404);
  });

  test('takes its files with it when it is deleted', async () => {
    const { asha, photo, path } = await aPost();

    await asha.http.delete(path).expect(204);
    await purgeUnusedFiles(server);

    await expect(server.mediaStore.read(photo.id)).rejects.toThrow('ENOENT');
  });
});
