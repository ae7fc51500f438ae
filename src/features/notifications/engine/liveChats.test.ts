import { anAttachment, BILAL, ME } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aPocketedPhone } from '@test/pocketedPhone';
import { aRefusal, aServer } from '@test/server';

async function aPhoneWithAChat({ preferences = {}, chatFields = {} } = {}) {
  const server = aServer();
  const chat = server.addChat(BILAL, chatFields);
  Object.assign(server.routes['GET /notification-preferences'], preferences);
  const phone = await aPocketedPhone({ server });

  async function write(person, body, fields?) {
    const message = chat.write(person, body, fields);
    await settle(100);
    return message;
  }

  return { ...phone, chat, write };
}

test("another's messages notify, and the member's own do not", async () => {
  const { write, shown } = await aPhoneWithAChat();

  await write(ME, 'hi');
  await write(BILAL, 'chai?');

  expect(shown()).toMatchObject([{ title: 'Bilal Khan', thread: { lines: [{ text: 'chai?' }] } }]);
});

test('with previews off, the words stay out', async () => {
  const { write, shown } = await aPhoneWithAChat({ preferences: { show_previews: false } });

  await write(BILAL, 'chai?');

  expect(shown()).toMatchObject([{ body: 'New message' }]);
});

test.each([
  ['messages are turned off', { preferences: { messages: false } }],
  [
    'the chat is muted',
    { chatFields: { preferences: { muted: true, pinned: false, archived: false } } },
  ],
])('nothing shows when %s', async (_, setUp) => {
  const { write, shown } = await aPhoneWithAChat(setUp);

  await write(BILAL, 'chai?');

  expect(shown()).toEqual([]);
});

test('a mention notifies through mute', async () => {
  const preferences = { muted: true, pinned: false, archived: false };
  const { write, shown } = await aPhoneWithAChat({ chatFields: { preferences } });

  await write(BILAL, `@${ME.handle}`, { mentions: [{ handle: ME.handle, profile_id: ME.id }] });

  expect(shown()).toHaveLength(1);
});

test("a mention shows as its member's name", async () => {
  const { write, shown } = await aPhoneWithAChat();

  await write(BILAL, `@${ME.handle}?`, { mentions: [{ handle: ME.handle, profile_id: ME.id }] });

  expect(shown()).toMatchObject([{ body: `@${ME.display_name}?` }]);
});

test('a message that is deleted for everyone leaves the shade', async () => {
  const { server, write, shown } = await aPhoneWithAChat();
  const message = await write(BILAL, 'oops');

  server.socket.push('message.updated', { ...message, body: null, deleted_for_all: true });
  await settle();

  expect(shown()).toEqual([]);
});

test("only an album's first picture makes a sound", async () => {
  const { chat, write, shown } = await aPhoneWithAChat();

  await write(BILAL, null, { attachment: anAttachment({ album_id: chat.id }) });
  await write(BILAL, null, { attachment: anAttachment({ album_id: chat.id }) });

  expect(shown()).toMatchObject([{ body: 'Sent a photo', isQuiet: true }]);
});

test('previews that are turned off on another phone stop on this one', async () => {
  const { server, write, shown } = await aPhoneWithAChat();
  await write(BILAL, 'chai?');

  server.routes['GET /notification-preferences'].show_previews = false;
  server.socket.push('notifications.changed', {});
  await write(BILAL, 'a secret');

  expect(shown()).toMatchObject([{ body: 'New message' }]);
});

test('a message notifies without its words when the preferences cannot be had', async () => {
  const { server, write, shown } = await aPhoneWithAChat();
  server.routes['GET /notification-preferences'] = aRefusal('not_found');

  await write(BILAL, 'chai?');

  expect(shown()).toMatchObject([{ body: 'New message' }]);
});
