import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { sql } from 'drizzle-orm';

import { actionsCommand, takeDownCommand } from '../src/cli/actions.command';
import { countsCommand } from '../src/cli/counts.command';
import { membersCommand } from '../src/cli/members.command';
import { noticeCommand } from '../src/cli/notice.command';
import { TERMS_VERSION } from '../src/modules/auth/termsVersion';
import {
  aHandle,
  aMember,
  aNewcomer,
  itemsOf,
  queryAsOwner,
  requestCode,
} from './support/builders';
import { runCommand } from './support/cli';
import { upload } from './support/files';
import { checkIn, logPeriod } from './support/health';
import { appeal, aReportedPost, standingOf } from './support/moderation';
import { withServer } from './support/server';

withServer();

const WHY = ['--reason', 'Court order', '--by', 'Nisha'];

const members = (...words) => runCommand(membersCommand, ...words);
const idIn = ([line]) => /[\da-f-]{36}/.exec(line)[0];
const undo = printed => runCommand(actionsCommand, 'undo', idIn(printed), ...WHY);

describe('looking a member up', () => {
  test('works by handle, number or id, however it is typed', async () => {
    const { id, handle, identifier } = await aMember();

    for (const typed of [`@${handle.toUpperCase()}`, identifier.replace('+91', '0'), id]) {
      expect(await members('show', typed)).toContain(`Id: ${id}`);
    }
  });

  test('shows the terms that they accepted at sign-up', async () => {
    const profile = { display_name: 'Asha', handle: aHandle(), birth_date: '2004-06-15' };
    await (await aNewcomer()).http.post('/me').send({ ...profile, accepts_terms: true });

    expect(await members('show', profile.handle)).toContain(`Terms version: ${TERMS_VERSION}`);
  });

  test('shows nothing of their health', async () => {
    const asha = await aMember();
    const before = await members('show', asha.handle);

    await asha.http.patch('/me').send({ cycle_tracking: true });
    await Promise.all([checkIn(asha), logPeriod(asha)]);

    expect(await members('show', asha.handle)).toEqual(before);
  });

  test("prints no control character from a member's text", async () => {
    const asha = await aMember({ display_name: 'A\u001b[2J\u009b\nRole: moderator' });

    expect((await members('show', asha.handle)).join('')).not.toMatch(/\p{Cc}/u);
  });
});

describe('a suspension by the operator', () => {
  test('closes open sockets', async () => {
    const asha = await aMember();
    const closed = once((await asha.connect()).socket, 'disconnect');

    await members('suspend', asha.handle, '--days', '3', ...WHY);

    expect(await closed).toContain('io server disconnect');
  });

  test('is on record with who and why, and so is its appeal', async () => {
    const asha = await aMember();
    await members('ban', asha.handle, ...WHY);

    await appeal(asha, 'Wrong person');

    expect(await runCommand(actionsCommand, 'list', '--appealed')).toEqual([
      expect.stringContaining(
        `ban  @${asha.handle}  by Nisha  "Court order"  appeal: "Wrong person"`,
      ),
    ]);
  });

  test('cannot be undone by a moderator', async () => {
    const id = idIn(await members('ban', (await aMember()).handle, ...WHY));
    const { http } = await aMember({ role: 'moderator' });

    expect((await http.post(`/decisions/${id}/undo`).send({ reason: 'No' })).status).toBe(404);
  });
});

test('a corrected birth date can be put back', async () => {
  const { handle, http, birth_date } = await aMember();
  const printed = await members('birth-date', handle, '2001-02-03', ...WHY);
  expect((await http.get('/me')).body.birth_date).toBe('2001-02-03');

  await undo(printed);

  expect((await http.get('/me')).body.birth_date).toBe(birth_date);
});

describe('taking content down', () => {
  test('hides it and settles its reports', async () => {
    const { bilal, post, path } = await aReportedPost();

    await runCommand(takeDownCommand, post.id, ...WHY);

    expect((await bilal.http.get(path)).status).toBe(404);
    expect((await standingOf(bilal)).reports).toMatchObject([{ status: 'hidden' }]);
  });

  test("outlasts a moderator's hiding it too, and undoing that", async () => {
    const { bilal, post, path, settle, review } = await aReportedPost();
    await settle('dismiss');
    await runCommand(takeDownCommand, post.id, ...WHY);
    await review('undo', 'dismiss');
    await settle('hide');

    await review('undo', 'hide');

    expect((await bilal.http.get(path)).status).toBe(404);
  });

  test('says so when nothing has the id', async () => {
    await expect(runCommand(takeDownCommand, randomUUID(), ...WHY)).rejects.toThrow(
      'No post, comment or message',
    );
  });
});

describe('a notice', () => {
  beforeEach(() => queryAsOwner(sql`delete from bulletins`));

  test('reaches a member in their language', async () => {
    await runCommand(noticeCommand, 'Back at 2', '--hindi', '2 बजे वापस');

    expect(await itemsOf(await aMember(), '/bulletins?lang=hi')).toMatchObject([
      { text: '2 बजे वापस' },
    ]);
  });

  test('goes when it is undone', async () => {
    await undo(await runCommand(noticeCommand, 'Back at 2'));

    expect(await itemsOf(await aMember(), '/bulletins')).toEqual([]);
  });

  test('goes when its days are over', async () => {
    await runCommand(noticeCommand, 'Back at 2');
    await queryAsOwner(
      sql`update bulletins set expires_at = expires_at - interval '7 days 1 second'`,
    );

    expect(await itemsOf(await aMember(), '/bulletins')).toEqual([]);
  });
});

test("today's counts follow a sign-up, a visit, a text and a file", async () => {
  const readToday = async () =>
    (await runCommand(countsCommand))[1].split(/ +/).slice(1, 5).map(Number);
  const before = await readToday();

  const asha = await aMember();
  await (await asha.connect()).ask('presence.ping');
  await requestCode(asha.identifier);
  await upload(asha, Buffer.alloc(2 ** 20));

  expect(await readToday()).toEqual(before.map(count => count + 1));
});
