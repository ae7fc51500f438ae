import { aFriendOf, aHandle, aMember, itemsOf } from './support/builders';
import { deleteAccount, purgeAfter } from './support/leaving';
import { aPost, comment, publish } from './support/posts';
import { withServer } from './support/server';

withServer();

/** Asha's post, on which her friend Chitra has commented. Bilal and Chitra are strangers. */
async function aThread() {
  const scene = await aPost();
  const chitra = await aFriendOf(scene.asha, { display_name: 'Chitra' });

  return { ...scene, chitra, first: await comment(chitra, scene.post) };
}

async function reply(member, post, to) {
  const { body } = await member.http
    .post(`/posts/${post.id}/comments`)
    .send({ body: 'Yes', reply_to_id: to.id })
    .expect(200);

  return body;
}

async function newestComment(member, post) {
  return (await itemsOf(member, `/posts/${post.id}/comments`))[0];
}

test("a reader hears of someone else's comment, and of its deletion", async () => {
  const { asha, chitra, post } = await aThread();
  const phone = await chitra.connect();

  await asha.http.delete(`/comments/${(await comment(asha, post)).id}`);

  expect(await phone.received('post.changed')).toEqual([{ id: post.id }, { id: post.id }]);
});

describe('a reply', () => {
  test('names the comment that it answers', async () => {
    const { bilal, post, first } = await aThread();

    expect((await reply(bilal, post, first)).reply_to).toEqual({
      id: first.id,
      author_name: 'Chitra',
    });
  });

  test('reaches the author of that comment', async () => {
    const { bilal, chitra, post, first } = await aThread();

    await reply(bilal, post, first);

    expect(await itemsOf(chitra, '/activity')).toMatchObject([
      { kind: 'comment', profile: { id: bilal.id } },
    ]);
  });

  test('outlasts that comment', async () => {
    const { asha, bilal, chitra, post, first } = await aThread();
    await reply(bilal, post, first);

    await chitra.http.delete(`/comments/${first.id}`).expect(204);

    expect(await newestComment(asha, post)).toMatchObject({ body: 'Yes', reply_to: null });
  });

  test('does not name someone whom the reader has blocked', async () => {
    const { asha, bilal, chitra, post, first } = await aThread();
    await reply(asha, post, first);

    await bilal.http.put(`/blocks/${chitra.id}`);

    expect((await newestComment(bilal, post)).reply_to).toBeNull();
  });

  test('to a comment on another post stands alone', async () => {
    const { asha, bilal, first } = await aThread();
    const { body: other } = await publish(asha, 'moment', [], { text: 'Sunset' });

    expect((await reply(bilal, other, first)).reply_to).toBeNull();
  });
});

describe('a mention', () => {
  test('follows a change of name and handle', async () => {
    const { asha, bilal, chitra, post } = await aThread();
    await comment(bilal, post, `@${chitra.handle} see this`);

    await chitra.http.patch('/me').send({ display_name: 'Chitra Rao', handle: aHandle() });

    expect((await newestComment(asha, post)).mentions).toEqual([
      { handle: chitra.handle, profile_id: chitra.id, display_name: 'Chitra Rao' },
    ]);
  });

  test('of the author is one piece of news', async () => {
    const { asha, bilal, post } = await aPost();

    await comment(bilal, post, `@${asha.handle} @${asha.handle}`);

    expect(await itemsOf(asha, '/activity')).toMatchObject([{ kind: 'mention' }]);
  });

  test('does not reach someone who may not see the post', async () => {
    const { bilal, post } = await aPost();
    const stranger = await aMember();

    await comment(bilal, post, `@${stranger.handle}`);

    expect(await itemsOf(stranger, '/activity')).toEqual([]);
  });

  test('does not cross a block', async () => {
    const { bilal, chitra, post } = await aThread();
    await chitra.http.put(`/blocks/${bilal.id}`);

    await comment(bilal, post, `@${chitra.handle}`);

    expect(await itemsOf(chitra, '/activity')).toEqual([]);
  });

  test('of a deleted member loses their handle', async () => {
    const { asha, bilal, chitra, post } = await aThread();
    await comment(bilal, post, `Ask @${chitra.handle.toUpperCase()}.`);

    await deleteAccount(chitra);
    await purgeAfter('15 days', chitra);

    expect(await newestComment(asha, post)).toMatchObject({ body: 'Ask @….', mentions: [] });
  });
});
