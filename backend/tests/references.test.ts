import { range } from 'es-toolkit';

import { aChat, aFriendOf, aMember, historyOf, itemsOf, startChat } from './support/builders';
import { download, upload } from './support/files';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

describe('a reply', () => {
  test('points at the message that it quotes', async () => {
    const { asha, chat, ashaPhone, bilalPhone } = await aChat();
    const question = await ashaPhone.send(chat, 'at 8?');

    await bilalPhone.send(chat, 'done', { reply_to_id: question.id });

    expect((await historyOf(asha, chat))[1].reply_to_id).toBe(question.id);
  });

  test('cannot quote from another chat', async () => {
    const { asha, chat, ashaPhone } = await aChat();
    const { body: otherChat } = await startChat(asha, await aFriendOf(asha));
    const elsewhere = await ashaPhone.send(otherChat, 'private');

    expect((await ashaPhone.send(chat, 'look', { reply_to_id: elsewhere.id })).error.code).toBe(
      'not_found',
    );
  });

  test('does not open the quoted message to someone who joined after it', async () => {
    const { asha, group, pathTo } = await aGroup();
    const [phone, dev] = [await asha.connect(), await aFriendOf(asha)];
    const earlier = await phone.send(group, 'before');
    await asha.http.put(pathTo(dev));
    await phone.send(group, 'as I said', { reply_to_id: earlier.id });

    expect((await dev.http.get(`/messages/${earlier.id}`)).status).toBe(404);
  });
});

describe('a file in a chat', () => {
  async function ashaSendsAFile() {
    const scene = await aChat();
    const file = await upload(scene.asha, Buffer.from('notes'), 'notes.txt');
    await scene.ashaPhone.send(scene.chat, undefined, { attachment_id: file.id });
    return { ...scene, file };
  }

  test('arrives live as it stands in history', async () => {
    const { bilal, chat, bilalPhone, file } = await ashaSendsAFile();

    const history = await historyOf(bilal, chat);

    expect(history).toMatchObject([{ attachment: file }]);
    expect(await bilalPhone.received('message.new')).toEqual(history);
  });

  test('opens for members of the chat only', async () => {
    const { bilal, file } = await ashaSendsAFile();

    expect((await download(bilal, file.url)).status).toBe(200);
    expect((await download(await aMember(), file.url)).status).toBe(404);
  });

  test('cannot be sent on by someone who does not own it', async () => {
    const { chat, bilalPhone, file } = await ashaSendsAFile();

    expect((await bilalPhone.send(chat, '', { attachment_id: file.id })).error.code).toBe(
      'not_found',
    );
  });
});

describe('a star', () => {
  async function bilalStars() {
    const scene = await aChat();
    const message = await scene.ashaPhone.send(scene.chat, 'keep this');
    await scene.bilal.http.put(`/stars/${message.id}`).expect(204);
    return { ...scene, message };
  }

  test('lists the message for that member alone', async () => {
    const { asha, bilal } = await bilalStars();

    expect(await itemsOf(bilal, '/stars')).toMatchObject([{ body: 'keep this' }]);
    expect(await itemsOf(asha, '/stars')).toEqual([]);
  });

  test('can be taken off', async () => {
    const { bilal, message } = await bilalStars();

    await bilal.http.delete(`/stars/${message.id}`).expect(204);

    expect(await itemsOf(bilal, '/stars/ids')).toEqual([]);
  });

  test('cannot be put on a message in somebody else’s chat', async () => {
    const { message } = await bilalStars();

    expect((await (await aMember()).http.put(`/stars/${message.id}`)).status).toBe(404);
  });
});

test('history pages forward from a message', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  const [first] = await Promise.all(range(60).map(number => ashaPhone.send(chat, String(number))));

  const page = await itemsOf(bilal, `/conversations/${chat.id}/messages?after=${first.sent_at}`);

  expect(page.map(message => message.body)).toEqual(range(1, 51).map(String));
});
