import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { purgeUnusedFiles } from '../src/modules/media/media.jobs';
import { aChat, aFriendOf, historyOf, startChat } from './support/builders';
import { aSplit, RIDE } from './support/cards';
import { download } from './support/files';
import { anUploadedPhoto } from './support/posts';
import { server, withServer } from './support/server';

withServer();

/** Asha has sent Bilal a photo, which he can forward to Chitra. */
async function aPhotoToForward() {
  const scene = await aChat();
  const chitra = await aFriendOf(scene.bilal);
  const { body: onward } = await startChat(scene.bilal, chitra);
  const photo = await anUploadedPhoto(scene.asha);
  const original = await scene.ashaPhone.send(scene.chat, 'sunset', { attachment_id: photo.id });
  const address = { conversation_id: onward.id, client_id: randomUUID() };

  return {
    ...scene,
    chitra,
    onward,
    photo,
    forward: (message = original, phone = scene.bilalPhone) =>
      phone.ask('message.forward', { ...address, message_id: message.id }),
    deleteOriginal: () =>
      scene.ashaPhone.ask('message.delete', { message_id: original.id, scope: 'everyone' }),
  };
}

test('a forward is marked, and holds a copy of the file that the forwarder owns', async () => {
  const { bilal, chitra, onward, forward } = await aPhotoToForward();

  await forward();

  expect(await historyOf(chitra, onward)).toMatchObject([
    { sender_id: bilal.id, body: 'sunset', forwarded: true },
  ]);
  expect(
    await chitra.query(sql`select owner_id from attachments where owner_id is not null`),
  ).toEqual([{ owner_id: bilal.id }]);
});

test('the copy and its small version outlive the original', async () => {
  const { asha, chitra, onward, photo, forward, deleteOriginal } = await aPhotoToForward();
  const { body: bytes } = await download(asha, photo.url);
  await forward();

  await deleteOriginal();
  await purgeUnusedFiles(server);

  const [{ attachment }] = await historyOf(chitra, onward);
  expect((await download(chitra, attachment.url)).body).toEqual(bytes);
  expect((await download(chitra, `${attachment.url}?size=small`)).status).toBe(200);
});

test('a repeat gets the first acknowledgement, even once the original has gone', async () => {
  const { chitra, onward, forward, deleteOriginal } = await aPhotoToForward();
  const first = await forward();
  await deleteOriginal();

  expect(await forward()).toEqual(first);
  expect(await historyOf(chitra, onward)).toHaveLength(1);
});

test('a forward keeps a card and drops a quote', async () => {
  const { ashaPhone, chat, chitra, onward, forward } = await aPhotoToForward();
  const quoted = await ashaPhone.send(chat, 'private');

  await forward(await ashaPhone.send(chat, null, { card: RIDE, reply_to_id: quoted.id }));

  expect(await historyOf(chitra, onward)).toMatchObject([{ card: RIDE, reply_to_id: null }]);
});

test('nobody forwards a message that they cannot see', async () => {
  const { ashaPhone, chat, chitra, forward } = await aPhotoToForward();

  const answer = await forward(await ashaPhone.send(chat, 'private'), await chitra.connect());

  expect(answer.error.code).toBe('not_found');
});

test('a deleted message cannot be forwarded', async () => {
  const { forward, deleteOriginal } = await aPhotoToForward();
  await deleteOriginal();

  expect((await forward()).error.code).toBe('message_deleted');
});

test('a split cannot be forwarded', async () => {
  const { asha, bilal, ashaPhone, chat, forward } = await aPhotoToForward();

  const answer = await forward(await ashaPhone.send(chat, null, { card: aSplit([asha, bilal]) }));

  expect(answer.error.code).toBe('not_forwardable');
});

test('a block stops a forward', async () => {
  const { bilal, chitra, forward } = await aPhotoToForward();
  await chitra.http.put(`/blocks/${bilal.id}`);

  expect((await forward()).error.code).toBe('member_unavailable');
});

test('a forward cannot be edited', async () => {
  const { bilalPhone, forward } = await aPhotoToForward();
  const { id } = await forward();

  const answer = await bilalPhone.ask('message.edit', { message_id: id, body: 'sunrise' });

  expect(answer.error.code).toBe('forward_not_editable');
});

test('a forward carries the words that the forwarder saw, not a later edit', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();
  const { id: message_id } = await ashaPhone.send(chat, 'as seen');
  await ashaPhone.ask('message.edit', { message_id, body: 'edited since' });

  const address = { conversation_id: chat.id, client_id: randomUUID() };
  const { message } = await bilalPhone.ask('message.forward', {
    ...address,
    message_id,
    body: 'as seen',
  });

  expect(message.body).toBe('as seen');
});
