import { sql } from 'drizzle-orm';

import { aChat, aHandle, aMember, queryAsOwner } from './support/builders';
import { accept, aGroupOf, aRingingCall, dial, hangUp } from './support/calls';
import { RIDE } from './support/cards';
import { aPhoto, upload } from './support/files';
import { startGroup } from './support/groups';
import { anUploadedPhoto } from './support/posts';
import { openChannel, registerToken } from './support/pushes';
import { withServer } from './support/server';

withServer();

/** A direct chat, with Bilal's phone listening for pushes. */
async function aChatWithPushes(preferences = {}) {
  const people = await aChat();
  await people.bilal.http.patch('/notification-preferences').send(preferences).expect(200);

  return { ...people, channel: await openChannel(people.bilal) };
}

async function previewsOn(channel) {
  return (await channel.last('chat')).unread.map(message => message.preview);
}

test("only an album's first picture is news", async () => {
  const { asha, chat, ashaPhone, channel } = await aChatWithPushes();
  const [trip, party] = [crypto.randomUUID(), crypto.randomUUID()];

  for (const album_id of [trip, trip, trip, party]) {
    const photo = await upload(asha, await aPhoto(8, 8).toBuffer(), 'photo', { album_id });
    await ashaPhone.send(chat, null, { attachment_id: photo.id });
  }

  const pushes = (await channel.received('chat')).filter(push => push.unread.length > 0);
  expect(pushes.map(push => push.has_news)).toEqual([true, false, false, true]);
});

describe('a token', () => {
  test('that nobody registered opens no channel', async () => {
    await expect(openChannel(await aMember(), 'made up')).rejects.toThrow('Sign in to continue.');
  });

  test('cannot be taken over by another member', async () => {
    const token = await registerToken(await aMember());
    const other = await aMember();

    const answer = await other.http.put('/device-token').send({ token, platform: 'ios' });

    expect(answer.status).toBe(400);
  });

  test('goes at sign-out, and its channel closes', async () => {
    const asha = await aMember();
    const { socket } = await openChannel(asha);
    const closed = new Promise(resolve => socket.on('disconnect', resolve));

    await asha.http.post('/auth/sign-out');

    expect(await closed).toBe('io server disconnect');
    expect(
      await queryAsOwner(sql`select from device_tokens where profile_id = ${asha.id}`),
    ).toEqual([]);
  });
});

describe("a chat's push", () => {
  test('holds its unread messages, oldest first', async () => {
    const { chat, ashaPhone, channel } = await aChatWithPushes();

    await ashaPhone.send(chat, 'hi');
    await ashaPhone.send(chat, 'chai?');

    expect(await previewsOn(channel)).toEqual(['hi', 'chai?']);
  });

  test('calls a mentioned member by the name that they have now', async () => {
    const { chat, people, phones } = await aGroupOf(3);
    const token = await registerToken(people[2]);
    await phones[0].send(chat, `ask @${people[1].handle}, not @nobody`);
    await people[1].http.patch('/me').send({ display_name: 'Bilal Khan', handle: aHandle() });

    const channel = await openChannel(people[2], token);

    expect(await previewsOn(channel)).toEqual(['ask @Bilal Khan, not @nobody']);
  });

  test.each([
    [true, 'ride'],
    [false, null],
  ])('with previews set to %s calls a ride card %s', async (show_previews, kind) => {
    const { chat, ashaPhone, channel } = await aChatWithPushes({ show_previews });

    await ashaPhone.send(chat, null, { card: RIDE });

    expect((await channel.last('chat')).unread[0].card_kind).toBe(kind);
  });

  test.each([
    [{}, 'image'],
    [{ show_previews: false }, null],
  ])('with %j says that a photo is of the kind %j', async (preferences, file_kind) => {
    const { asha, chat, ashaPhone, channel } = await aChatWithPushes(preferences);
    const photo = await anUploadedPhoto(asha);

    const { id } = await ashaPhone.send(chat, null, { attachment_id: photo.id });

    expect((await channel.last('chat')).unread).toMatchObject([{ id, file_kind }]);
  });

  test("is not sent for the member's own message", async () => {
    const { chat, bilalPhone, channel } = await aChatWithPushes();
    await channel.received('chat');

    await bilalPhone.send(chat, 'hi');

    expect(await channel.received('chat')).toEqual([]);
  });

  test('is followed by word of a read on another device', async () => {
    const { chat, ashaPhone, bilalPhone, channel } = await aChatWithPushes();
    const { id, sent_at } = await ashaPhone.send(chat, 'hi');

    await bilalPhone.ask('read', { conversation_id: chat.id, message_id: id });

    expect(await channel.received('chat_read')).toMatchObject([{ last_read_at: sent_at }]);
  });

  test('is emptied when the member is removed from the group', async () => {
    const { chat, people, phones } = await aGroupOf(3);
    const channel = await openChannel(people[2]);
    await phones[0].send(chat, 'hi');

    await people[0].http.delete(`/conversations/${chat.id}/members/${people[2].id}`);

    expect(await previewsOn(channel)).toEqual([]);
  });

  test.each([
    ['everyone', 'ashaPhone'],
    ['me', 'bilalPhone'],
  ])('loses a message that is deleted for %s', async (scope, deleter) => {
    const { chat, channel, ...phones } = await aChatWithPushes();
    await phones.ashaPhone.send(chat, 'hi');
    const { id } = await phones.ashaPhone.send(chat, 'oops');
    expect(await previewsOn(channel)).toEqual(['hi', 'oops']);

    await phones[deleter].ask('message.delete', { message_id: id, scope });

    expect(await previewsOn(channel)).toEqual(['hi']);
  });

  test.each([
    [{ show_previews: false }, [null]],
    [{ messages: false }, []],
  ])('follows the preference %j', async (preferences, previews) => {
    const { chat, ashaPhone, channel } = await aChatWithPushes(preferences);

    await ashaPhone.send(chat, 'private');

    expect(await previewsOn(channel)).toEqual(previews);
  });

  test('leaves out someone whom the member blocked, in a group', async () => {
    const { chat, people, phones } = await aGroupOf(3);
    await people[2].http.put(`/blocks/${people[0].id}`);
    const channel = await openChannel(people[2]);

    await phones[0].send(chat, 'from the blocked');
    await phones[1].send(chat, 'from a friend');

    expect(await channel.last('chat')).toMatchObject({
      title: 'Goa Plan',
      unread: [{ preview: 'from a friend' }],
    });
  });
});

describe('a call', () => {
  test('is pushed as a ring, and then as missed', async () => {
    const { chat, ashaPhone, channel } = await aChatWithPushes();

    const call = await dial(ashaPhone, chat);
    expect(await channel.last('ring')).toMatchObject({ call: { id: call.id } });
    await hangUp(ashaPhone, call);

    expect(await channel.last('missed_call')).toMatchObject({ call: { id: call.id } });
  });

  test('stops ringing once it is answered', async () => {
    const { chat, ashaPhone, bilalPhone, channel } = await aChatWithPushes();

    const call = await accept(bilalPhone, await dial(ashaPhone, chat));

    expect(await channel.last('ring_over')).toMatchObject({ call_id: call.id });
  });

  test('is not pushed to someone who turned calls off', async () => {
    const { chat, ashaPhone, channel } = await aChatWithPushes({ calls: false });

    const call = await dial(ashaPhone, chat);
    expect(await channel.received('ring')).toEqual([]);
    await hangUp(ashaPhone, call);

    expect(await channel.received('missed_call')).toEqual([]);
  });
});

test('a friend request is pushed, and withdrawn when it is taken back', async () => {
  const [asha, bilal] = [await aMember({ display_name: 'Asha Rao' }), await aMember()];
  const channel = await openChannel(bilal);

  const { body: request } = await asha.http.post('/friendships').send({ profile_id: bilal.id });
  expect(await channel.last('friend_request')).toMatchObject({ name: 'Asha Rao' });
  await asha.http.delete(`/friendships/${request.id}`);

  expect(await channel.last('friend_request_over')).toMatchObject({ profile_id: asha.id });
});

describe('a channel that opens late', () => {
  test("catches up on each chat's messages", async () => {
    const { asha, bilal, chat, ashaPhone } = await aChat();
    const { body: group } = await startGroup(asha, [bilal]);
    const token = await registerToken(bilal);
    await ashaPhone.send(chat, 'hi');
    await ashaPhone.send(group, 'train?');

    const channel = await openChannel(bilal, token);

    expect(await channel.received('chat')).toMatchObject([
      { title: null, unread: [{ preview: 'hi' }] },
      { title: 'Goa Plan', unread: [{ preview: 'train?' }] },
    ]);
  });

  test('catches up on a ring', async () => {
    const { bilal } = await aRingingCall();

    const channel = await openChannel(bilal);

    expect(await channel.received('ring')).toHaveLength(1);
  });
});

test("one member's preferences change nobody else's", async () => {
  const { asha, bilal } = await aChatWithPushes({ calls: false });
  const preferencesOf = async member => (await member.http.get('/notification-preferences')).body;

  expect(await preferencesOf(bilal)).toMatchObject({
    messages: true,
    calls: false,
    show_previews: true,
  });
  expect(await preferencesOf(asha)).toMatchObject({
    messages: true,
    calls: true,
    show_previews: true,
  });
});
