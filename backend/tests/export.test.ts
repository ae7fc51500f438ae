import { once } from 'node:events';
import { get } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';

import { aChat, aMember, queryAsOwner } from './support/builders';
import { aBusyMember } from './support/busyMember';
import { aPhoto, download, upload } from './support/files';
import { aGroup } from './support/groups';
import { aMemberWithHealthData, CHECK_IN, logPeriod } from './support/health';
import { exportOf } from './support/leaving';
import { captureLogs } from './support/logs';
import { agePost, aPost, report } from './support/posts';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

afterEach(() => jest.restoreAllMocks());

// After an abort, `fetch` opens a spare connection that would keep the server from closing.
async function startExport({ token }) {
  const request = get(`${server.url}/me/export`, { headers: { Authorization: `Bearer ${token}` } });
  const [response] = await once(request, 'response');

  return response;
}

test('it holds the profile and the number', async () => {
  const asha = await aMember();

  const { json } = await exportOf(asha);

  expect(json('profile.json')).toMatchObject({ handle: asha.handle, birth_date: asha.birth_date });
  expect(json('account.json')).toMatchObject([{ identifier: asha.identifier }]);
});

test('it holds the health data', async () => {
  const { asha, log } = await aMemberWithHealthData();

  const { json } = await exportOf(asha);

  expect(json('vitals.json')).toMatchObject([CHECK_IN]);
  expect(json('cycles.json')).toEqual([log]);
});

test('no part is empty for a member who has used everything', async () => {
  const { entries, json } = await exportOf((await aBusyMember()).asha);

  const parts = Object.keys(entries).filter(name => name.endsWith('.json'));

  expect(parts.filter(name => json(name).length === 0)).toEqual([]);
});

test('it holds a photo as it is stored', async () => {
  const asha = await aMember();
  const photo = await upload(asha, await aPhoto().toBuffer(), 'sunset.jpg');

  const { entries } = await exportOf(asha);

  expect(entries['files/1-sunset.jpg']).toEqual((await download(asha, photo.url)).body);
});

test.each([
  ['नोट्स 📚.pdf', 'notes', 'files/1-नोट्स 📚.pdf'],
  ['empty', '', 'files/1-empty'],
  ['what? a:b*.txt', 'text', 'files/1-what ab.txt'],
])('the file "%s" keeps its bytes under a name that unpacks anywhere', async (name, text, path) => {
  const asha = await aMember();
  await upload(asha, Buffer.from(text), name);

  const { entries, json } = await exportOf(asha);

  expect(json('files.json')).toMatchObject([{ name, path }]);
  expect(String(entries[path])).toBe(text);
});

test('two files with one name are both there', async () => {
  const asha = await aMember();
  for (const text of ['first', 'second']) await upload(asha, Buffer.from(text), 'notes.txt');

  const { entries, json } = await exportOf(asha);

  expect(json('files.json').map(file => String(entries[file.path]))).toEqual(['first', 'second']);
});

test('it holds each of 5,000 messages once, though they share a time', async () => {
  const { asha, chat } = await aChat();
  await queryAsOwner(sql`
    insert into messages (conversation_id, sender_id, client_id, body, sent_at, revision)
    select ${chat.id}, ${asha.id}, gen_random_uuid(), number, now(), number
    from generate_series(1, 5000) number`);

  const bodies = (await exportOf(asha)).json('messages.json').map(message => message.body);

  expect([bodies.length, new Set(bodies).size]).toEqual([5000, 5000]);
});

test('it holds what they wrote in a group that they left', async () => {
  const { bilal, group, pathTo } = await aGroup();
  await (await bilal.connect()).send(group, 'count me out');
  await bilal.http.delete(pathTo(bilal)).expect(204);

  expect((await exportOf(bilal)).text).toContain('count me out');
});

test('it holds an Update that has expired and is still stored', async () => {
  const { asha, post } = await aPost('update');
  await agePost(post, 25);

  expect((await exportOf(asha)).json('posts.json')).toMatchObject([{ id: post.id }]);
});

test('it holds nothing that is private to someone else', async () => {
  const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
  const file = await upload(bilal, Buffer.from('secret file'));
  await queryAsOwner(sql`update profiles set birth_date = '1999-09-09' where id = ${bilal.id}`);
  await bilal.http.patch('/me').send({ cycle_tracking: true });
  await logPeriod(bilal, { symptoms: ['secret symptom'] }).expect(200);
  await report(
    asha,
    'message',
    await bilalPhone.send(chat, 'secret words', { attachment_id: file.id }),
  );
  await report(bilal, 'message', await ashaPhone.send(chat, 'hi'), 'secret reason');

  const { text } = await exportOf(asha);

  expect(text).not.toMatch(/secret|1999-09-09|token/);
  expect(text).not.toContain(bilal.identifier);
});

test('its size counts only their own files', async () => {
  const { asha, bilal, photo } = await aPost();

  expect((await asha.http.get('/me/export/size')).body).toEqual({
    file_count: 1,
    size_bytes: photo.size_bytes,
  });
  expect((await bilal.http.get('/me/export/size')).body).toEqual({ file_count: 0, size_bytes: 0 });
});

describe('with a file', () => {
  let asha, file;

  beforeEach(async () => {
    asha = await aMember();
    file = await upload(asha, Buffer.from('notes'));
  });

  test('that has just been purged, the index says that it is missing', async () => {
    await server.mediaStore.remove(file.id);

    expect((await exportOf(asha)).json('files.json')).toMatchObject([{ id: file.id, path: null }]);
  });

  test('that cannot be read, the download fails rather than look complete', async () => {
    const broken = new Readable({ read: () => broken.destroy(new Error('disk failed')) });
    jest.spyOn(server.mediaStore, 'read').mockResolvedValue(broken);

    const response = await startExport(asha);

    await expect(buffer(response)).rejects.toThrow('aborted');
  });

  test('on its way out, hanging up closes it', async () => {
    const endless = new PassThrough();
    const closed = new Promise(resolve => endless.on('close', resolve));
    jest.spyOn(server.mediaStore, 'read').mockResolvedValue(endless);
    const [response] = await Promise.all([startExport(asha), once(endless, 'resume')]);

    response.destroy();

    await expect(closed).resolves.toBeUndefined();
  });
});
