import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFolderStore } from '../src/adapters/mediaStore';
import { backupCommand } from '../src/cli/backup.command';
import { moderatorsCommand } from '../src/cli/moderators.command';
import { withBackupLock } from '../src/db/locks';
import { readJournal, saveUnsaved } from '../src/modules/journal/journal.service';
import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { replayJournal } from '../src/modules/restore/replay.service';
import { backUp, dump, restore } from './support/backups';
import { aChat, aFriendOf, aMember, historyOf, itemsOf, twoFriends } from './support/builders';
import { runCommand } from './support/cli';
import { download, upload } from './support/files';
import { aGroup, startGroup } from './support/groups';
import { aMemberWithHealthData, checkIn } from './support/health';
import { captureLogs } from './support/logs';
import { publish, report } from './support/posts';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

/** Takes a backup, does the work, and restores that backup. */
async function thenRestore(work) {
  const restoreBackup = await backUp();

  await work();
  await restoreBackup();
}

async function aPostBy(member) {
  const { body } = await publish(member, 'moment', [], { text: 'hi' });

  return body;
}

describe('a restore', () => {
  test('brings back no deleted account', async () => {
    const { asha, bilal } = await twoFriends();

    await thenRestore(() => asha.http.delete('/me').expect(204));

    await asha.http.get('/me').expect(401);
    expect(await itemsOf(bilal, '/friendships')).toEqual([]);
  });

  test.each([
    ['everyone', [{ body: null, deleted_for_all: true }, { body: 'kept' }]],
    ['me', [{ body: 'kept' }]],
  ])('brings back no message that was deleted for %s', async (scope, history) => {
    const { asha, chat, ashaPhone } = await aChat();
    const [{ id }] = [await ashaPhone.send(chat, 'secret'), await ashaPhone.send(chat, 'kept')];

    await thenRestore(() => ashaPhone.ask('message.delete', { message_id: id, scope }));

    expect(await historyOf(asha, chat)).toMatchObject(history);
  });

  test('brings back no deleted post', async () => {
    const asha = await aMember();
    const [deleted, kept] = [await aPostBy(asha), await aPostBy(asha)];

    await thenRestore(() => asha.http.delete(`/posts/${deleted.id}`).expect(204));

    expect(await itemsOf(asha, '/posts?kind=moment')).toMatchObject([{ id: kept.id }]);
  });

  test('brings back no deleted health data', async () => {
    const { asha } = await aMemberWithHealthData();

    await thenRestore(() => asha.http.delete('/health-data').expect(204));

    expect(await itemsOf(asha, '/vitals')).toEqual([]);
  });

  test('brings back no deleted period', async () => {
    const { asha, log } = await aMemberWithHealthData();

    await thenRestore(() => asha.http.delete(`/cycles/${log.id}`).expect(204));

    expect(await itemsOf(asha, '/cycles')).toEqual([]);
  });

  test('revives no ended session', async () => {
    const asha = await aMember();

    await thenRestore(() => asha.http.post('/auth/sign-out').expect(204));

    expect((await asha.http.get('/me')).status).toBe(401);
  });

  test('undoes neither a block nor the lifting of one', async () => {
    const { asha, bilal, chitra } = await aGroup();

    await thenRestore(async () => {
      for (const { id } of [bilal, chitra]) await asha.http.put(`/blocks/${id}`);
      await asha.http.delete(`/blocks/${chitra.id}`);
    });

    expect(await itemsOf(asha, '/blocks')).toMatchObject([{ id: bilal.id }]);
  });

  test('puts nobody back in a group', async () => {
    const { asha, bilal, pathTo } = await aGroup();

    await thenRestore(() => asha.http.delete(pathTo(bilal)).expect(204));

    expect(await itemsOf(bilal, '/conversations')).toEqual([]);
  });

  test('lets nobody who was removed come back by the link', async () => {
    const { asha, bilal, group, pathTo } = await aGroup();
    const { body: link } = await asha.http.post(`/conversations/${group.id}/invite`).expect(200);

    await thenRestore(() => asha.http.delete(pathTo(bilal)).expect(204));

    expect((await bilal.http.post(`/group-invites/${link.code}/join`)).status).toBe(404);
  });

  test('undoes no block of a group', async () => {
    const { asha, bilal, group, pathTo } = await aGroup();

    await thenRestore(() => report(bilal, 'group', group, 'Spam', { block: true }));

    expect((await asha.http.put(pathTo(bilal))).body.error.code).toBe('member_unavailable');
  });

  test('gives no former moderator their role back', async () => {
    const asha = await aMember({ role: 'moderator' });

    await thenRestore(() => runCommand(moderatorsCommand, 'remove', asha.handle, '--by', 'Nisha'));

    expect((await asha.http.get('/me')).body.role).toBe('member');
  });

  test('passes over a group that was started after the backup', async () => {
    const { asha, bilal } = await twoFriends();

    await thenRestore(async () => {
      const { body: group } = await startGroup(asha, [bilal]).expect(200);
      await report(bilal, 'group', group, 'Spam', { block: true });
    });

    expect(await itemsOf(asha, '/conversations')).toEqual([]);
  });

  test('passes over people who joined after the backup', async () => {
    const { asha, pathTo } = await aGroup();

    await thenRestore(async () => {
      const newcomer = await aFriendOf(asha);
      await asha.http.put(pathTo(newcomer)).expect(204);
      await asha.http.delete(pathTo(newcomer)).expect(204);
      await asha.http.put(`/blocks/${newcomer.id}`);
      await newcomer.http.delete('/me');
    });

    expect(await itemsOf(asha, '/blocks')).toEqual([]);
  });

  test('keeps a block that was made while the store was away', async () => {
    const { asha, bilal } = await twoFriends();

    await thenRestore(async () => {
      jest.spyOn(server.mediaStore, 'write').mockRejectedValueOnce(new Error('ECONNREFUSED'));
      await asha.http.put(`/blocks/${bilal.id}`).expect(204);
      await saveUnsaved(server);
    });

    expect(await itemsOf(asha, '/blocks')).toMatchObject([{ id: bilal.id }]);
  });
});

test('an ordinary start deletes nothing again', async () => {
  const asha = await aMember();
  await asha.http.delete('/health-data');
  const { health_cleared_at } = (await asha.http.get('/me')).body;
  await checkIn(asha, { health_cleared_at }).expect(200);

  await replayJournal(server);

  expect(await itemsOf(asha, '/vitals')).toHaveLength(1);
});

test('the journal names a deleted message by its id alone', async () => {
  const { chat, ashaPhone } = await aChat();
  const { id } = await ashaPhone.send(chat, 'secret');

  await ashaPhone.ask('message.delete', { message_id: id, scope: 'everyone' });

  expect((await readJournal(server.mediaStore)).at(-1).parts).toEqual(['message-deleted', id]);
});

describe('a backup', () => {
  function runBackup(steps: string) {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIR: '.',
    });

    return backupCommand().parseAsync([steps], { from: 'user' });
  }

  test('keeps a file that is deleted meanwhile until it has finished', async () => {
    const { asha, chat, ashaPhone } = await aChat();
    const file = await upload(asha, Buffer.from('notes'));
    const { id } = await ashaPhone.send(chat, '', { attachment_id: file.id });
    const isStored = () =>
      server.mediaStore.read(file.id).then(
        bytes => Boolean(bytes.destroy()),
        () => false,
      );
    let during;

    await withBackupLock(server.databaseUrl, async () => {
      await ashaPhone.ask('message.delete', { message_id: id, scope: 'everyone' });
      await purgeUnusedFiles(server);
      during = await isStored();
    });
    await purgeUnusedFiles(server);

    expect([during, await isStored()]).toEqual([true, false]);
  });

  test('taken by the documented steps restores with its files', async () => {
    const asha = await aMember();
    const folder = await mkdtemp(path.join(tmpdir(), 'tapri-backup-'));
    await restore(await dump(), createFolderStore(`${folder}/live`));
    const file = await upload(asha, Buffer.from('notes'));

    await runBackup(
      `cd ${folder} && pg_dump --file dump "${server.databaseUrl}" && cp -R live copy`,
    );
    await restore(await readFile(`${folder}/dump`, 'utf8'), createFolderStore(`${folder}/copy`));

    expect((await download(asha, file.url)).status).toBe(200);
    await rm(folder, { recursive: true });
  });

  test('fails when one of its steps does', async () => {
    await expect(runBackup('exit 1')).rejects.toThrow('The backup failed');
  });
});
