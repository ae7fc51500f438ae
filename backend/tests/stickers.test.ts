import { aChat, historyOf, itemsOf } from './support/builders';
import { anUploadedPhoto } from './support/posts';
import { withServer } from './support/server';

withServer();

const card = { kind: 'sticker' };

async function anOwnSticker() {
  const scene = await aChat();
  const picture = await anUploadedPhoto(scene.asha);
  const send = () => scene.ashaPhone.send(scene.chat, null, { card, attachment_id: picture.id });

  return { ...scene, picture, send, message: await send() };
}

test("one of the app's stickers needs no file", async () => {
  const { ashaPhone, bilal, chat } = await aChat();

  await ashaPhone.send(chat, null, { card: { ...card, emoji: '☕' } });

  expect(await historyOf(bilal, chat)).toMatchObject([{ card: { emoji: '☕' } }]);
});

test('a sticker with neither an emoji nor a picture is refused', async () => {
  const { ashaPhone, chat } = await aChat();

  expect((await ashaPhone.send(chat, null, { card })).error.code).toBe('not_a_photo');
});

test("a picture that was sent twice is once among its sender's stickers, and nobody else's", async () => {
  const { asha, bilal, picture, send } = await anOwnSticker();

  await send();

  expect(await itemsOf(asha, '/stickers')).toMatchObject([{ id: picture.id }]);
  expect(await itemsOf(bilal, '/stickers')).toEqual([]);
});

test('a sticker leaves the list with its last message', async () => {
  const { asha, ashaPhone, message } = await anOwnSticker();

  await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'me' });

  expect(await itemsOf(asha, '/stickers')).toEqual([]);
});
