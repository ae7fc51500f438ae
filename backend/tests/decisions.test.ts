import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { purgeOldDecisions } from '../src/modules/moderation/moderation.jobs';
import { aChat, aMember, historyOf, itemsOf, queryAsOwner } from './support/builders';
import { download } from './support/files';
import { deleteAccount, purgeAfter } from './support/leaving';
import { appeal, aReportedPost, standingOf, withReport } from './support/moderation';
import { anUploadedPhoto, report } from './support/posts';
import { server, withServer } from './support/server';

withServer();
beforeEach(() =>
  queryAsOwner(sql`with gone as (delete from reports) delete from moderation_actions`),
);

describe('the reporter', () => {
  test.each([
    ['hide', 'hidden'],
    ['dismiss', 'dismissed'],
    ['warn', 'actioned'],
  ])('hears that the verdict was to %s', async (verdict, status) => {
    const { bilal, settle } = await aReportedPost();
    const phone = await bilal.connect();

    await settle(verdict, { hide: false });

    expect(await phone.received('standing.changed')).not.toEqual([]);
    expect(await standingOf(bilal)).toMatchObject({ reports: [{ status }], unseen_count: 1 });
  });

  test('is told only once', async () => {
    const { bilal, settle } = await aReportedPost();
    await settle('hide');

    await bilal.http.put('/me/standing/seen');

    expect((await standingOf(bilal)).unseen_count).toBe(0);
  });
});

describe('the author', () => {
  test('hears what was hidden and why', async () => {
    const { asha, settle } = await aReportedPost('Spam');

    await settle('hide');

    expect((await standingOf(asha)).sanctions).toMatchObject([
      { kind: 'hide', excerpt: 'Sunrise', reason: 'Spam' },
    ]);
  });

  test('learns nothing of the reporter or the moderator', async () => {
    const { asha, bilal, moderator, settle } = await aReportedPost('She is my roommate');

    await settle('warn');

    expect(JSON.stringify(await standingOf(asha))).not.toMatch(
      new RegExp(`roommate|${bilal.id}|${moderator.id}`),
    );
    expect(await asha.query(sql`select id from moderation_actions`)).toEqual([]);
  });

  test('hears nothing of a dismissed report', async () => {
    const { asha, settle } = await aReportedPost();
    const phone = await asha.connect();

    await settle('dismiss');

    expect(await phone.received('standing.changed')).toEqual([]);
    expect(await standingOf(asha)).toMatchObject({ sanctions: [], unseen_count: 0 });
  });

  test('has their record shown with the next case', async () => {
    const { asha, bilal, moderator, settle } = await aReportedPost();
    await settle('warn');

    await report(bilal, 'profile', asha);

    expect((await itemsOf(moderator, '/reports'))[0].record).toEqual([
      { kind: 'hide', count: 1 },
      { kind: 'warn', count: 1 },
    ]);
  });
});

describe('an appeal', () => {
  async function anAppeal() {
    const scene = await aReportedPost();
    await scene.settle('hide');
    await appeal(scene.asha, 'It is only a sunrise');

    return scene;
  }

  test('waits for a moderator, with the evidence', async () => {
    const { moderator, photo } = await anAppeal();

    expect((await moderator.http.get('/reports/count')).body).toEqual({ cases: 0, appeals: 1 });
    expect(await itemsOf(moderator, '/appeals')).toMatchObject([
      { appeal: 'It is only a sunrise', files: [photo] },
    ]);
  });

  test('that is turned down gets its answer', async () => {
    const { asha, moderator, review } = await anAppeal();

    await review('uphold', 'hide', 'It is an advert');

    expect((await standingOf(asha)).sanctions).toMatchObject([
      { answer: 'It is an advert', undone_at: null },
    ]);
    expect(await itemsOf(moderator, '/appeals')).toEqual([]);
  });

  test('can be made only once', async () => {
    const { asha } = await anAppeal();

    expect((await appeal(asha, 'Please')).body.error.code).toBe('already_appealed');
  });

  test("cannot be made against someone else's sanction", async () => {
    const { asha, bilal } = await anAppeal();
    const [{ id }] = (await standingOf(asha)).sanctions;

    expect((await bilal.http.post('/appeals').send({ sanction_id: id, reason: 'No' })).status).toBe(
      404,
    );
  });
});

describe('an appeal that is won', () => {
  /** A verdict that also hid the post, and appeals against the parts of it that are named. */
  async function appealsAgainst(verdict, ...kinds) {
    const scene = await aReportedPost();
    await scene.settle(verdict);

    const { sanctions } = await standingOf(scene.asha);
    for (const { id } of sanctions.filter(({ kind }) => kinds.includes(kind)))
      await scene.asha.http.post('/appeals').send({ sanction_id: id, reason: 'Why?' }).expect(204);

    return scene;
  }

  test.each(['warn', 'suspend', 'ban'])('against "%s" brings back the post too', async verdict => {
    const { bilal, path, review } = await appealsAgainst(verdict, verdict);

    await review('undo', verdict);

    expect((await bilal.http.get(path)).status).toBe(200);
  });

  test('against a hidden post ends the suspension for it', async () => {
    const { asha, review } = await appealsAgainst('suspend', 'hide');

    await review('undo', 'hide');

    expect((await standingOf(asha)).suspension).toBeNull();
  });

  test('answers the other appeal against the same verdict', async () => {
    const { moderator, review } = await appealsAgainst('suspend', 'suspend', 'hide');

    await review('undo', 'suspend');

    expect(await itemsOf(moderator, '/appeals')).toEqual([]);
  });

  test('leaves a post hidden whose own appeal was turned down', async () => {
    const { bilal, path, review } = await appealsAgainst('suspend', 'suspend', 'hide');
    await review('uphold', 'hide');

    await review('undo', 'suspend');

    expect((await bilal.http.get(path)).status).toBe(404);
  });

  test('leaves a later verdict on the same post', async () => {
    const scene = await aReportedPost();
    await scene.settle('warn', { hide: false });
    await appeal(scene.asha);
    await (await withReport(scene, 'post', scene.post)).settle('hide');

    await scene.review('undo', 'warn');

    expect((await scene.bilal.http.get(scene.path)).status).toBe(404);
  });
});

describe('undoing', () => {
  test('a suspension that nobody appealed leaves its post hidden', async () => {
    const { bilal, path, settle, review } = await aReportedPost();
    await settle('suspend');

    await review('undo', 'suspend');

    expect((await bilal.http.get(path)).status).toBe(404);
  });

  test('a hide brings the post back', async () => {
    const { bilal, path, settle, review } = await aReportedPost();
    await settle('hide');

    await review('undo', 'hide');

    expect((await bilal.http.get(path)).status).toBe(200);
  });

  test('a hide brings a message back, with its file and reactions', async () => {
    const scene = await aChat();
    const photo = await anUploadedPhoto(scene.asha);
    const message = await scene.ashaPhone.send(scene.chat, 'Look', { attachment_id: photo.id });
    await scene.bilalPhone.ask('message.respond', { message_id: message.id, emoji: '👍' });
    const { bilal, chat, settle, review } = await withReport(scene, 'message', message);
    await settle('hide');
    await purgeUnusedFiles(server);

    await review('undo', 'hide');

    expect(await historyOf(bilal, chat)).toMatchObject([
      { body: 'Look', deleted_for_all: false, attachment: photo, responses: [{ emoji: '👍' }] },
    ]);
  });

  test('a dismissal puts the case back in the queue', async () => {
    const { moderator, filed, settle, review } = await aReportedPost();
    await settle('dismiss');

    await review('undo', 'dismiss');

    expect(await itemsOf(moderator, '/reports')).toMatchObject([
      { id: filed.id, texts: ['Sunrise'] },
    ]);
  });

  test('twice is refused', async () => {
    const { settle, review } = await aReportedPost();
    await settle('hide');
    await review('undo', 'hide');

    expect((await review('undo', 'hide')).body.error.code).toBe('already_decided');
  });

  test.each(['member', 'moderator'])('is closed to the %s whom it concerns', async role => {
    const { asha, settle } = await aReportedPost();
    await settle('hide');
    await queryAsOwner(sql`update profiles set role = ${role} where id = ${asha.id}`);
    const [{ id }] = (await standingOf(asha)).sanctions;

    expect((await asha.http.post(`/decisions/${id}/undo`).send({ reason: 'Mine' })).status).toBe(
      404,
    );
  });
});

test('two moderators who settle a case at once leave one decision', async () => {
  const { moderator, filed } = await aReportedPost();
  const both = [moderator, await aMember({ role: 'moderator' })];

  await Promise.all(both.map(({ http }) => http.post(`/reports/${filed.id}/hide`)));

  expect(await itemsOf(moderator, '/decisions')).toHaveLength(1);
});

describe('the evidence', () => {
  async function decidedDaysAgo(days) {
    const scene = await aReportedPost();
    await scene.asha.http.delete(scene.path);
    await scene.settle('hide');
    await queryAsOwner(sql`update reports set decided_at = now() - make_interval(days => ${days})`);

    await purgeOldDecisions(server);
    await purgeUnusedFiles(server);
    return scene;
  }

  test('is still there 179 days after the decision', async () => {
    const { moderator, photo } = await decidedDaysAgo(179);

    expect(await itemsOf(moderator, '/decisions')).toMatchObject([{ texts: ['Sunrise'] }]);
    expect((await download(moderator, photo.url)).status).toBe(200);
  });

  test('goes after 180', async () => {
    const { photo } = await decidedDaysAgo(180);

    expect(await queryAsOwner(sql`select from reports`)).toEqual([]);
    await expect(server.mediaStore.read(photo.id)).rejects.toThrow('ENOENT');
  });

  test("outlives the reporter's account", async () => {
    const { bilal, moderator } = await decidedDaysAgo(1);
    await deleteAccount(bilal);

    await purgeAfter('30 days', bilal);

    expect(await itemsOf(moderator, '/decisions')).toMatchObject([{ texts: ['Sunrise'] }]);
  });
});
