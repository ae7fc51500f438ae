import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { aChat, aMember, historyOf, itemsOf } from './support/builders';
import { download } from './support/files';
import { anUploadedPhoto, report } from './support/posts';
import { server, withServer } from './support/server';

withServer();

async function aReportedMessage() {
  const scene = await aChat();
  const photo = await anUploadedPhoto(scene.asha);
  await scene.ashaPhone.send(scene.chat, 'private');
  const message = await scene.ashaPhone.send(scene.chat, 'rude', { attachment_id: photo.id });
  const filed = await report(scene.bilal, 'message', message);
  const moderator = await aMember({ role: 'moderator' });
  const hide = () => moderator.http.post(`/reports/${filed.id}/hide`).expect(204);

  return { ...scene, photo, message, moderator, hide };
}

test('a moderator sees the reported message and nothing else of its chat', async () => {
  const { moderator, photo } = await aReportedMessage();

  const [newest] = await itemsOf(moderator, '/reports');

  expect(newest).toMatchObject({ target_type: 'message', texts: ['rude'], files: [photo] });
  expect(await moderator.query(sql`select * from messages`)).toEqual([]);
});

test('deleting a reported message does not erase the evidence', async () => {
  const { ashaPhone, message, moderator, photo } = await aReportedMessage();

  await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'everyone' });
  await purgeUnusedFiles(server);

  expect((await itemsOf(moderator, '/reports'))[0].texts).toEqual(['rude']);
  expect((await download(moderator, photo.url)).status).toBe(200);
});

test('Hide erases the message and its file from the chat', async () => {
  const { bilal, chat, photo, hide } = await aReportedMessage();

  await hide();

  expect(await historyOf(bilal, chat)).toMatchObject([
    { body: 'private' },
    { body: null, attachment: null, deleted_for_all: true },
  ]);
  expect((await download(bilal, photo.url)).status).toBe(404);
});

test('Hide reaches an open chat through catch-up', async () => {
  const { bilal, bilalPhone, chat, message, hide } = await aReportedMessage();

  await hide();

  const { revision } = (await bilalPhone.received('conversation.changed')).at(-1);
  const { body } = await bilal.http
    .post('/catch-up')
    .send({ revisions: { [chat.id]: revision - 1 } });
  expect(body.changes[0].messages).toMatchObject([{ id: message.id, deleted_for_all: true }]);
});

test('someone outside the chat cannot report its message', async () => {
  const { message } = await aReportedMessage();

  expect((await report(await aMember(), 'message', message)).error.code).toBe('not_found');
});

test('a message that is already deleted cannot be reported', async () => {
  const { bilal, message, hide } = await aReportedMessage();
  await hide();

  expect((await report(bilal, 'message', message)).error.code).toBe('message_deleted');
});
