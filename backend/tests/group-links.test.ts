import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { aChat, aFriendOf, aMember, historyOf, itemsOf } from './support/builders';
import { anonymous } from './support/clients';
import { aGroup, startGroup } from './support/groups';
import { anUploadedPhoto } from './support/posts';
import { withServer } from './support/server';

withServer();

async function linkTo(admin, group, { needs_approval = false } = {}) {
  const linkPath = `/conversations/${group.id}/invite`;
  const { body: link } = await admin.http.post(linkPath).expect(200);
  await admin.http.patch(linkPath).send({ needs_approval });

  return { link, linkPath, join: member => member.http.post(`/group-invites/${link.code}/join`) };
}

/** Asha's group, its link, and Dev, who knows none of them. */
async function aLinkedGroup(settings?) {
  const scene = await aGroup();

  return { ...scene, ...(await linkTo(scene.asha, scene.group, settings)), dev: await aMember() };
}

test('a stranger joins by the link, and reads from that line on', async () => {
  const { dev, group, join } = await aLinkedGroup();

  const { body } = await join(dev).expect(200);

  expect(body.members).toHaveLength(4);
  expect(await historyOf(dev, group)).toMatchObject([{ notice: { kind: 'joined' } }]);
});

test('joining twice at once writes one line', async () => {
  const { dev, group, join } = await aLinkedGroup();

  await Promise.all([join(dev).expect(200), join(dev).expect(200)]);

  expect(await historyOf(dev, group)).toHaveLength(1);
});

test("a link's holder sees the group's name, photo and size, and no more", async () => {
  const { asha, dev, group, link } = await aLinkedGroup();
  const changes = { avatar_id: (await anUploadedPhoto(asha)).id, description: 'Room 214' };
  await asha.http.patch(`/conversations/${group.id}`).send(changes);

  const { body } = await dev.http.get(`/group-invites/${link.code}`).expect(200);

  expect(body).toEqual({
    id: group.id,
    title: 'Goa Plan',
    photo: expect.stringMatching(/^data:image\/webp;base64,UklGR/),
    member_count: 3,
    needs_approval: false,
    has_asked: false,
  });
});

test('the public page leads into the app, and names no group', async () => {
  const { link } = await aLinkedGroup();

  const { text } = await anonymous().get(new URL(link.url).pathname).expect(200);

  expect(text).toContain(`tapri://join/${link.code}`);
  expect(text).not.toContain('Goa Plan');
});

test.each([
  ['replaced', 'post'],
  ['turned off', 'delete'],
])('a link that was %s stops working', async (_name, method) => {
  const { asha, dev, join, linkPath } = await aLinkedGroup();

  await asha.http[method](linkPath);

  expect((await join(dev)).status).toBe(404);
});

test.each(['get', 'post', 'delete'])('only an admin may %s the link', async method => {
  const { bilal, linkPath } = await aLinkedGroup();

  expect((await bilal.http[method](linkPath)).body.error.code).toBe('admins_only');
});

test('the database shows a link to no ordinary member', async () => {
  const { bilal } = await aLinkedGroup();

  expect(await bilal.query(sql`select * from group_invites`)).toEqual([]);
});

test('a direct chat has no link', async () => {
  const { asha, chat } = await aChat();

  const { body } = await asha.http.post(`/conversations/${chat.id}/invite`);

  expect(body.error.code).toBe('not_a_group');
});

test('someone who was removed cannot come back by the link', async () => {
  const { asha, bilal, join, pathTo } = await aLinkedGroup();

  await asha.http.delete(pathTo(bilal));

  expect((await join(bilal)).status).toBe(404);
});

test('someone who was added again, and then left, can come back', async () => {
  const { asha, bilal, join, pathTo } = await aLinkedGroup();
  await asha.http.delete(pathTo(bilal));
  await asha.http.put(pathTo(bilal));

  await bilal.http.delete(pathTo(bilal));

  expect((await join(bilal)).status).toBe(200);
});

test('someone whom an admin has blocked cannot join', async () => {
  const { asha, dev, join } = await aLinkedGroup();

  await asha.http.put(`/blocks/${dev.id}`);

  expect((await join(dev)).status).toBe(404);
});

test('of two who join a group of 31 at once, one finds it full', async () => {
  const asha = await aMember();
  const friends = await Promise.all(range(30).map(() => aFriendOf(asha)));
  const { join } = await linkTo(asha, (await startGroup(asha, friends)).body);

  const answers = await Promise.all([await aMember(), await aMember()].map(join));

  expect(answers.map(({ body }) => body.error?.code).sort()).toEqual(['group_full', undefined]);
});

describe('where an admin approves each joiner', () => {
  async function aRequest() {
    const scene = await aLinkedGroup({ needs_approval: true });
    await scene.join(scene.dev).expect(202);

    return { ...scene, requests: `/conversations/${scene.group.id}/join-requests` };
  }

  test('the joiner waits outside', async () => {
    const { asha, dev, requests } = await aRequest();

    expect(await itemsOf(dev, '/conversations')).toEqual([]);
    expect(await itemsOf(asha, requests)).toMatchObject([{ id: dev.id }]);
  });

  test('adding them needs no friendship', async () => {
    const { asha, dev, pathTo, requests } = await aRequest();

    await asha.http.put(pathTo(dev)).expect(204);

    expect(await itemsOf(dev, '/conversations')).toHaveLength(1);
    expect(await itemsOf(asha, requests)).toEqual([]);
  });

  test('someone who was declined can no longer be added', async () => {
    const { asha, dev, pathTo, requests } = await aRequest();

    await asha.http.delete(`${requests}/${dev.id}`).expect(204);

    expect((await asha.http.put(pathTo(dev))).body.error.code).toBe('not_friends');
  });

  test("an admin's block declines them", async () => {
    const { asha, dev, requests } = await aRequest();

    await asha.http.put(`/blocks/${dev.id}`);
    await asha.http.delete(`/blocks/${dev.id}`);

    expect(await itemsOf(asha, requests)).toEqual([]);
  });

  test('the database refuses a joiner who approves themselves', async () => {
    const { dev, group } = await aRequest();

    const joining = dev.query(sql`
      insert into members (conversation_id, profile_id) values (${group.id}, ${dev.id})`);

    await expect(joining).rejects.toThrow('row-level security');
  });
});
