import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { sql } from 'drizzle-orm';

import { replayHiding } from '../src/modules/moderation/replays.service';
import { backUp } from './support/backups';
import { aMember, itemsOf, queryAsOwner, signIn } from './support/builders';
import { anActiveCall, updateAfter } from './support/calls';
import { anonymous } from './support/clients';
import { download } from './support/files';
import { deleteAccount, exportOf, purgeAfter } from './support/leaving';
import {
  appeal,
  aReportedPost,
  aReportedThreat,
  standingOf,
  withReport,
} from './support/moderation';
import { registerToken } from './support/pushes';
import { ROUTES } from './support/routes';
import { server, withServer } from './support/server';
import { columnsHolding } from './support/tables';

withServer();

function letItRunOut() {
  return queryAsOwner(sql`update moderation_actions set ends_at = now() where kind = 'suspend'`);
}

describe('a suspension', () => {
  test('closes open sockets, and lets none open', async () => {
    const { asha, ashaPhone, settle } = await aReportedThreat();

    await Promise.all([once(ashaPhone.socket, 'disconnect'), settle('suspend')]);

    await expect(asha.connect()).rejects.toMatchObject({ data: { error: { code: 'suspended' } } });
  });

  test('ends a call', async () => {
    const scene = await anActiveCall();
    const { bilalPhone, settle } = await withReport(scene, 'profile', scene.asha);

    const call = await updateAfter(bilalPhone, () => settle('suspend'));

    expect(call.status).toBe('ended');
  });

  test('stops pushes', async () => {
    const { asha, settle } = await aReportedThreat();
    await registerToken(asha);

    await settle('suspend');

    expect(
      await queryAsOwner(sql`select from device_tokens where profile_id = ${asha.id}`),
    ).toEqual([]);
  });

  test("hides the member's posts and their files", async () => {
    const { bilal, photo, settle } = await aReportedPost();

    await settle('suspend', { hide: false });

    expect(await itemsOf(bilal, '/posts?kind=moment')).toEqual([]);
    expect((await download(bilal, photo.url)).status).toBe(404);
  });

  test('that runs out gives everything back', async () => {
    const { asha, bilal, path, settle } = await aReportedPost();
    await settle('suspend', { hide: false });

    await letItRunOut();

    expect((await asha.http.get('/conversations')).status).toBe(200);
    expect((await bilal.http.get(path)).status).toBe(200);
  });

  test('ends when it is undone on appeal', async () => {
    const { asha, settle, review } = await aReportedThreat();
    await settle('ban', { hide: false });
    await appeal(asha);

    await review('undo', 'ban');

    expect((await asha.http.get('/conversations')).status).toBe(200);
  });

  test.each([0, 366, 1.5])('of %p days is refused', async days => {
    const { moderator, filed } = await aReportedPost();

    const { body } = await moderator.http.post(`/reports/${filed.id}/suspend`).send({ days });

    expect(body.error.fields).toHaveProperty('days');
  });
});

describe('a suspended member', () => {
  test('reads why, also in their export', async () => {
    const { asha, settle } = await aReportedThreat();

    await settle('suspend', { reason: 'Threats', hide: false });

    expect((await standingOf(asha)).suspension).toMatchObject({ reason: 'Threats' });
    expect((await exportOf(asha)).json('decisions.json')).toMatchObject([{ reason: 'Threats' }]);
  });

  test('can appeal, download and leave, and nothing else', async () => {
    const { asha, settle } = await aReportedThreat();
    await settle('suspend');
    const staying = ROUTES.filter(
      ({ method, path }) => !['post /auth/sign-out', 'delete /me'].includes(`${method} ${path}`),
    );
    const allowed = [];

    for (const { method, path } of staying) {
      const url = path.replace(/:\w+/g, randomUUID());
      const needsToken = (await anonymous()[method](url)).status === 401;

      if (needsToken && (await asha.http[method](url)).status !== 403)
        allowed.push(`${method} ${path}`);
    }

    expect(allowed.sort()).toEqual([
      'get /me',
      'get /me/export',
      'get /me/export/size',
      'get /me/standing',
      'post /appeals',
    ]);
  });

  test('who deletes the account can sign up again only when it would have ended', async () => {
    const { asha, settle } = await aReportedThreat();
    await settle('suspend');
    await deleteAccount(asha);
    expect((await signIn(asha.identifier)).error.code).toBe('identifier_banned');

    await letItRunOut();

    expect(await signIn(asha.identifier)).toMatchObject({ profile: null });
  });
});

test('a ban outlives the account, without keeping its number', async () => {
  const { asha, settle } = await aReportedThreat();
  await settle('ban');
  await deleteAccount(asha);

  await purgeAfter('30 days', asha);

  expect(await columnsHolding(asha.identifier)).toEqual([]);
  expect((await signIn(asha.identifier)).error.code).toBe('identifier_banned');
});

describe('after a restore from an earlier backup', () => {
  test('a suspension and its hidden post still stand', async () => {
    const { asha, settle } = await aReportedPost();
    const restore = await backUp();
    await settle('suspend');
    const { id, ends_at } = (await standingOf(asha)).suspension;

    await restore();

    expect((await standingOf(asha)).sanctions).toMatchObject([{ id, ends_at }, { kind: 'hide' }]);
    expect((await asha.http.get('/conversations')).status).toBe(403);
  });

  test('the report on a post that was hidden does not wait again', async () => {
    const { bilal, post } = await aReportedPost();

    await replayHiding(server.database, randomUUID(), 'post', post.id);

    expect((await standingOf(bilal)).reports).toMatchObject([{ status: 'hidden' }]);
  });

  test('a ban that was undone stays undone', async () => {
    const { asha, settle, review } = await aReportedPost();
    await settle('ban');
    const restore = await backUp();
    await review('undo', 'ban');

    await restore();

    expect((await asha.http.get('/conversations')).status).toBe(200);
  });

  test('someone who joined and was banned since cannot join again', async () => {
    const restore = await backUp();
    const asha = await aMember();
    await (await withReport({ bilal: await aMember() }, 'profile', asha)).settle('ban');

    await restore();

    expect((await signIn(asha.identifier)).error.code).toBe('identifier_banned');
  });
});
