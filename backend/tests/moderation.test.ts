import { sql } from 'drizzle-orm';

import { moderatorsCommand } from '../src/cli/moderators.command';
import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { aFriendOf, aMember, itemsOf, queryAsOwner } from './support/builders';
import { runCommand } from './support/cli';
import { download } from './support/files';
import { aReportedPost } from './support/moderation';
import { aPost, comment, report } from './support/posts';
import { server, withServer } from './support/server';

withServer();
beforeEach(() => queryAsOwner(sql`delete from reports`));

describe('the queue', () => {
  test('shows a target once, with its snapshot, reasons and count', async () => {
    const { asha, post, photo, moderator } = await aReportedPost();
    await report(await aFriendOf(asha), 'post', post, 'Spam');
    await report(await aFriendOf(asha), 'post', post, 'Scam');

    expect(await itemsOf(moderator, '/reports')).toMatchObject([
      {
        author: { id: asha.id },
        texts: ['Sunrise'],
        files: [photo],
        reporter_count: 3,
        reasons: [
          { reason: 'Spam', count: 2 },
          { reason: 'Scam', count: 1 },
        ],
      },
    ]);
  });

  test("tells a moderator's phone of a new report, and counts each target once", async () => {
    const { asha, post, moderator } = await aReportedPost();
    const phone = await moderator.connect();

    await report(await aFriendOf(asha), 'post', post);

    expect(await phone.received('moderation.changed')).toHaveLength(1);
    expect((await moderator.http.get('/reports/count')).body.cases).toBe(1);
  });

  test('names no reporter', async () => {
    const { bilal, moderator } = await aReportedPost();

    expect((await moderator.http.get('/reports')).text).not.toContain(bilal.id);
  });

  test('is closed to a member, even about their own report', async () => {
    const { bilal, filed } = await aReportedPost();

    expect((await bilal.http.get('/reports')).status).toBe(404);
    expect((await bilal.http.post(`/reports/${filed.id}/hide`)).status).toBe(404);
    await expect(bilal.query(sql`update reports set status = 'hidden'`)).rejects.toThrow('denied');
  });

  test('keeps reports on a moderator from that moderator', async () => {
    const { asha, filed } = await aReportedPost();
    await runCommand(moderatorsCommand, 'grant', asha.handle);

    expect(await asha.query(sql`select * from reports`)).toEqual([]);
    expect((await asha.http.post(`/reports/${filed.id}/dismiss`)).status).toBe(404);
  });
});

describe('a report', () => {
  test('that is repeated stays one report', async () => {
    const { bilal, post, filed } = await aReportedPost();

    expect(await report(bilal, 'post', post)).toEqual(filed);
  });

  test('keeps each wording that was reported', async () => {
    const { asha, bilal, post, path, moderator } = await aReportedPost();
    await asha.http.patch(path).send({ text: 'Worse' });
    await report(bilal, 'post', post);
    await asha.http.patch(path).send({ text: 'Harmless' });

    expect(await itemsOf(moderator, '/reports')).toMatchObject([
      { texts: ['Sunrise', 'Worse'], reporter_count: 1 },
    ]);
  });

  test("keeps a deleted post's files, for moderators alone", async () => {
    const { asha, bilal, path, photo, moderator } = await aReportedPost();

    await asha.http.delete(path);
    await purgeUnusedFiles(server);

    expect((await download(moderator, photo.url)).status).toBe(200);
    expect((await download(bilal, photo.url)).status).toBe(404);
  });
});

describe('Hide', () => {
  test('takes a post and its files away', async () => {
    const { bilal, path, photo, settle } = await aReportedPost();

    await settle('hide');

    expect((await bilal.http.get(path)).status).toBe(404);
    expect((await download(bilal, photo.url)).status).toBe(404);
  });

  test('reaches open screens', async () => {
    const { bilal, post, settle } = await aReportedPost();
    const phone = await bilal.connect();

    await settle('hide');

    expect(await phone.received('post.changed')).toEqual([{ id: post.id }]);
  });

  test('settles every report on the target', async () => {
    const { asha, post, moderator, settle } = await aReportedPost();
    await report(await aFriendOf(asha), 'post', post);

    await settle('hide');

    expect(await itemsOf(moderator, '/reports')).toEqual([]);
  });

  test('takes a comment away and leaves its post', async () => {
    const { asha, bilal, post, path } = await aPost();
    const filed = await report(asha, 'comment', await comment(bilal, post));
    const moderator = await aMember({ role: 'moderator' });

    await moderator.http.post(`/reports/${filed.id}/hide`);

    expect(await itemsOf(asha, `${path}/comments`)).toEqual([]);
  });
});

test('Dismiss empties the queue and leaves the post', async () => {
  const { bilal, path, moderator, settle } = await aReportedPost();

  await settle('dismiss');

  expect(await itemsOf(moderator, '/reports')).toEqual([]);
  expect((await bilal.http.get(path)).status).toBe(200);
});

describe('the operator', () => {
  test('grants the role by a handle, however it is typed', async () => {
    const asha = await aMember();

    await runCommand(moderatorsCommand, 'grant', `@${asha.handle.toUpperCase()}`);

    expect(await runCommand(moderatorsCommand, 'list')).toContain(`@${asha.handle}`);
  });

  test('removes the role at once', async () => {
    const moderator = await aMember({ role: 'moderator' });

    await runCommand(moderatorsCommand, 'remove', moderator.handle);

    expect((await moderator.http.get('/reports')).status).toBe(404);
  });

  test('is told when nobody has the handle', async () => {
    await expect(runCommand(moderatorsCommand, 'grant', '@nobody')).rejects.toThrow('@nobody');
  });
});
