import { sql } from 'drizzle-orm';

import { insertFriendship } from '../dev/members';
import { aChat, aFriendOf, aMember, itemsOf, queryAsOwner } from './support/builders';
import { aVideo, upload } from './support/files';
import { aGroup } from './support/groups';
import { withReport } from './support/moderation';
import { anUploadedPhoto, publish, report } from './support/posts';
import { server, withServer } from './support/server';

withServer();
beforeEach(() => queryAsOwner(sql`delete from reports`));

async function theQueue() {
  return itemsOf(await aMember({ role: 'moderator' }), '/reports');
}

describe('a member', () => {
  test('is reported with the name that they had then', async () => {
    const asha = await aMember({ display_name: 'Rude name' });
    await report(await aMember(), 'profile', asha);

    await asha.http.patch('/me').send({ display_name: 'Asha' });

    expect(await theQueue()).toMatchObject([
      { target_type: 'profile', texts: [`Rude name\n@${asha.handle}`] },
    ]);
  });

  test('is blocked in the same step', async () => {
    const { asha, bilal, chat, ashaPhone } = await aChat();

    await report(bilal, 'profile', asha, 'Spam', { block: true });

    expect((await ashaPhone.send(chat, 'hi')).error.code).toBe('member_unavailable');
  });

  test('can still be reported after blocking the reporter', async () => {
    const { asha, bilal } = await aChat();
    await asha.http.put(`/blocks/${bilal.id}`);

    expect(await report(bilal, 'profile', asha)).toMatchObject({ status: 'open' });
  });

  test('cannot report themselves', async () => {
    const asha = await aMember();

    expect((await report(asha, 'profile', asha)).error.code).toBe('not_yourself');
  });

  test('cannot be hidden, and the case stays open', async () => {
    const scene = await aChat();
    const { moderator, filed } = await withReport(scene, 'profile', scene.asha);

    const { body } = await moderator.http.post(`/reports/${filed.id}/hide`);

    expect(body.error.code).toBe('nothing_to_hide');
    expect(await theQueue()).toHaveLength(1);
  });
});

describe('a group', () => {
  test('is reported with its name and its admin', async () => {
    const { asha, bilal, group } = await aGroup();

    await report(bilal, 'group', group);

    expect(await theQueue()).toMatchObject([{ texts: ['Goa Plan'], author: { id: asha.id } }]);
  });

  test('that is blocked is left, and cannot add the reporter again', async () => {
    const { asha, bilal, group, pathTo } = await aGroup();

    await report(bilal, 'group', group, 'Spam', { block: true });

    expect((await asha.http.put(pathTo(bilal))).body.error.code).toBe('member_unavailable');
    expect(await itemsOf(bilal, '/conversations')).toEqual([]);
  });

  test('that was reported and left gives a repeat the same answer', async () => {
    const { bilal, group } = await aGroup();
    const filed = await report(bilal, 'group', group, 'Spam', { block: true });

    expect(await report(bilal, 'group', group, 'Spam', { block: true })).toEqual(filed);
  });

  test('cannot be reported from outside', async () => {
    const { group } = await aGroup();

    expect((await report(await aMember(), 'group', group)).error.code).toBe('not_found');
  });
});

describe('reporting again', () => {
  async function setNewPhoto(member, path = '/me') {
    const { id } = await anUploadedPhoto(member);
    await member.http.patch(path).send({ avatar_id: id }).expect(200);

    return { id };
  }

  async function aReportedPhoto() {
    const scene = await aChat();
    const first = await setNewPhoto(scene.asha);

    return withReport({ ...scene, first }, 'profile', scene.asha);
  }

  test('changes nothing while the evidence is the same', async () => {
    const { asha, bilal, filed } = await aReportedPhoto();

    expect(await report(bilal, 'profile', asha)).toEqual(filed);
  });

  test("keeps a member's new photo, after the first", async () => {
    const { asha, bilal, first } = await aReportedPhoto();
    const second = await setNewPhoto(asha);

    await report(bilal, 'profile', asha);

    expect(await theQueue()).toMatchObject([{ files: [first, second] }]);
  });

  test("keeps a group's new photo", async () => {
    const { asha, bilal, group } = await aGroup();
    await report(bilal, 'group', group);
    const photo = await setNewPhoto(asha, `/conversations/${group.id}`);

    await report(bilal, 'group', group);

    expect(await theQueue()).toMatchObject([{ files: [photo] }]);
  });

  test('keeps the messages that the reporter now includes', async () => {
    const { asha, bilal, chat, ashaPhone } = await aReportedPhoto();
    await ashaPhone.send(chat, 'Watch out');

    await report(bilal, 'profile', asha, 'Spam', { include_context: true });

    expect(await theQueue()).toMatchObject([{ context: [{ text: 'Watch out' }] }]);
  });

  test("counts the reporter's reason once", async () => {
    const { asha, bilal } = await aReportedPhoto();
    await asha.http.patch('/me').send({ display_name: 'Rude name' });

    await report(bilal, 'profile', asha);

    expect(await theQueue()).toMatchObject([{ reasons: [{ reason: 'Spam', count: 1 }] }]);
  });

  test('does not keep the first photo out of the queue when its dismissal is undone', async () => {
    const { asha, bilal, first, settle, review } = await aReportedPhoto();
    await settle('dismiss');
    const second = await setNewPhoto(asha);
    await report(bilal, 'profile', asha);

    await review('undo', 'dismiss');

    expect(await theQueue()).toMatchObject([{ files: [first, second] }]);
  });

  test('with the same evidence does not stop a dismissal from being undone', async () => {
    const { asha, bilal, settle, review } = await aReportedPhoto();
    await settle('dismiss');
    await report(bilal, 'profile', asha);

    expect((await review('undo', 'dismiss')).status).toBe(204);
  });
});

describe('the messages before a reported one', () => {
  async function reportTheEighth(fields) {
    const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
    for (const text of ['1', '2', '3', '4', '5', '6']) await ashaPhone.send(chat, text);
    await bilalPhone.send(chat, 'Stop');
    const eighth = await ashaPhone.send(chat, 'No');
    await ashaPhone.send(chat, 'Later');

    await report(bilal, 'message', eighth, 'Spam', fields);
    return (await theQueue())[0];
  }

  test('stay private by default', async () => {
    expect((await reportTheEighth({})).context).toEqual([]);
  });

  test('come along, five of them, if the reporter chooses', async () => {
    const { context } = await reportTheEighth({ include_context: true });

    expect(context.map(line => line.text)).toEqual(['3', '4', '5', '6', 'Stop']);
    expect(context.at(-1)).toEqual({ by_author: false, text: 'Stop' });
  });
});

describe('a shared clip', () => {
  async function aReportedShare(caption = null) {
    const scene = await aChat();
    const chitra = await aFriendOf(scene.asha);
    await insertFriendship(server.database, [chitra.id, scene.bilal.id]);
    const { body: clip } = await publish(chitra, 'clip', [await upload(chitra, await aVideo())]);
    const message = await scene.ashaPhone.send(scene.chat, caption, { post_id: clip.id });

    return withReport({ ...scene, chitra, clip }, 'message', message);
  }

  test('shows its real author', async () => {
    const { chitra, clip } = await aReportedShare();

    expect(await theQueue()).toMatchObject([{ target_id: clip.id, author: { id: chitra.id } }]);
  });

  test('is itself hidden', async () => {
    const { asha, clip, settle } = await aReportedShare();

    await settle('hide');

    expect((await asha.http.get(`/posts/${clip.id}`)).status).toBe(404);
  });

  test('leaves the sender to answer for their own words', async () => {
    const { asha } = await aReportedShare('This is you');

    const theirs = (await theQueue()).find(item => item.author.id === asha.id);

    expect(theirs).toMatchObject({ texts: ['This is you'], files: [] });
  });
});

describe('the order of the queue', () => {
  async function reportEach(reasons) {
    const reporter = await aMember();

    for (const reason of reasons) await report(reporter, 'profile', await aMember(), reason);
  }

  test('is child safety and self-harm first, and then the oldest', async () => {
    await reportEach(['Spam', 'Child safety', 'Scam or fraud', 'Suicide or self-harm']);

    const reasons = (await theQueue()).map(item => item.reasons[0].reason);

    expect(reasons).toEqual(['Child safety', 'Suicide or self-harm', 'Spam', 'Scam or fraud']);
  });

  test('holds across pages', async () => {
    await reportEach(['Spam', ...Array(21).fill('Child safety')]);
    const moderator = await aMember({ role: 'moderator' });
    const { body } = await moderator.http.get('/reports');

    const rest = await itemsOf(moderator, `/reports?cursor=${body.next_cursor}`);

    expect(rest.map(item => item.is_urgent)).toEqual([true, false]);
  });

  test('follows a second, urgent report by the same member', async () => {
    const [asha, bilal] = [await aMember(), await aMember()];
    await report(bilal, 'profile', asha, 'Spam');

    await report(bilal, 'profile', asha, 'Child safety');

    expect(await theQueue()).toMatchObject([{ is_urgent: true, reporter_count: 1 }]);
  });
});
