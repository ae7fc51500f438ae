import { aChat, aFriendOf, historyOf } from './support/builders';
import { aVideo, download, upload } from './support/files';
import { publish } from './support/posts';
import { withServer } from './support/server';

withServer();

/** Asha sends Bilal a clip by someone who is her friend, and not his. */
async function aSharedClip() {
  const scene = await aChat();
  const chitra = await aFriendOf(scene.asha);
  const { body: clip } = await publish(chitra, 'clip', [await upload(chitra, await aVideo())]);
  const message = await scene.ashaPhone.send(scene.chat, null, { post_id: clip.id });

  return { ...scene, clip, message };
}

test('a shared clip arrives as a reference', async () => {
  const { bilalPhone, clip } = await aSharedClip();

  expect(await bilalPhone.received('message.new')).toMatchObject([
    { post_id: clip.id, body: null, attachment: null },
  ]);
});

test("sharing does not open a clip to someone who is not its author's friend", async () => {
  const { bilal, clip } = await aSharedClip();

  expect((await bilal.http.get(`/posts/${clip.id}`)).status).toBe(404);
  expect((await download(bilal, clip.media_urls[0])).status).toBe(404);
});

test('deleting the message for everyone drops the reference', async () => {
  const { ashaPhone, bilal, chat, message } = await aSharedClip();

  await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'everyone' });

  expect(await historyOf(bilal, chat)).toMatchObject([{ post_id: null }]);
});
