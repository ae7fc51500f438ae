import { sql } from 'drizzle-orm';

import { aChat, aMember, historyOf, itemsOf, signIn, twoFriends } from './support/builders';
import { anActiveCall, anotherPhoneOf, dial, updateAfter } from './support/calls';
import { httpWith } from './support/clients';
import { download } from './support/files';
import { aGroup } from './support/groups';
import { aMemberWithHealthData } from './support/health';
import { deleteAccount } from './support/leaving';
import { anUploadedPhoto, aPost } from './support/posts';
import { withServer } from './support/server';
import { columnsHolding } from './support/tables';

withServer();

describe('as soon as an account is deleted', () => {
  test('its token is refused', async () => {
    const asha = await aMember();

    await deleteAccount(asha);

    expect((await asha.http.get('/me')).status).toBe(401);
  });

  test('its other devices are cut off', async () => {
    const asha = await aMember();
    const { socket } = await anotherPhoneOf(asha);
    const closed = new Promise(resolve => socket.on('disconnect', resolve));

    await deleteAccount(asha);

    expect(await closed).toBe('io server disconnect');
  });

  test('its profile and avatar are hidden', async () => {
    const { asha, bilal } = await twoFriends();
    const avatar = await anUploadedPhoto(asha);
    await asha.http.patch('/me').send({ avatar_id: avatar.id }).expect(200);

    await deleteAccount(asha);

    expect((await bilal.http.get(`/profiles/${asha.id}`)).status).toBe(404);
    expect((await download(bilal, avatar.url)).status).toBe(404);
  });

  test('no search finds it', async () => {
    const { asha, bilal } = await twoFriends();

    await deleteAccount(asha);

    expect(await itemsOf(bilal, `/profiles?q=${asha.handle}`)).toEqual([]);
    expect(await itemsOf(bilal, '/profiles?q=deleted')).toEqual([]);
  });

  test('its posts and their photos are hidden', async () => {
    const { asha, bilal, photo, path } = await aPost();

    await deleteAccount(asha);

    expect((await bilal.http.get(path)).status).toBe(404);
    expect((await download(bilal, photo.url)).status).toBe(404);
  });

  test('its health rows are gone', async () => {
    const { asha } = await aMemberWithHealthData();

    await deleteAccount(asha);

    expect(await columnsHolding(asha.id)).toEqual([
      'pending_purges.profile_id',
      'profiles.handle',
      'profiles.id',
    ]);
  });

  test('its friends are told', async () => {
    const { asha, bilalPhone } = await aChat();

    await deleteAccount(asha);

    expect(await bilalPhone.received('friendship.changed')).toEqual([{ profile_id: asha.id }]);
  });

  test('its friends lose it from their list', async () => {
    const { asha, bilal } = await twoFriends();

    await deleteAccount(asha);

    expect(await itemsOf(bilal, '/friendships')).toEqual([]);
  });

  test('its group goes on under a new admin', async () => {
    const { asha, bilal } = await aGroup();

    await deleteAccount(asha);

    const [group] = await itemsOf(bilal, '/conversations');
    expect(group.members.map(member => member.role).sort()).toEqual(['admin', 'member']);
  });

  test('its call ends', async () => {
    const { asha, bilalPhone } = await anActiveCall();

    const call = await updateAfter(bilalPhone, () => deleteAccount(asha));

    expect(call.status).toBe('ended');
  });

  test('a request that was under way cannot name the profile again', async () => {
    const asha = await aMember();

    await deleteAccount(asha);

    expect(await asha.query(sql`update profiles set display_name = 'Asha' returning id`)).toEqual(
      [],
    );
  });
});

describe('in a direct chat with a deleted member', () => {
  let asha, bilal, chat, bilalPhone, revisionBefore;

  beforeEach(async () => {
    const people = await aChat();
    ({ asha, bilal, chat, bilalPhone } = people);
    await people.ashaPhone.send(chat, 'bye');
    [{ revision: revisionBefore }] = await itemsOf(bilal, '/conversations');

    await deleteAccount(asha);
  });

  test('their messages stay', async () => {
    expect(await historyOf(bilal, chat)).toMatchObject([{ body: 'bye', sender_id: asha.id }]);
  });

  test('a cached chat catches up with "Deleted user"', async () => {
    const { body } = await bilal.http
      .post('/catch-up')
      .send({ revisions: { [chat.id]: revisionBefore } });

    const names = body.changes[0].conversation.members.map(({ profile }) => profile.display_name);
    expect(names).toEqual([bilal.display_name, 'Deleted user']);
  });

  test('nobody can write to them', async () => {
    expect((await bilalPhone.send(chat, 'hello?')).error.code).toBe('member_unavailable');
  });

  test('nobody can call them', async () => {
    expect((await dial(bilalPhone, chat)).error.code).toBe('member_unavailable');
  });

  test('nobody can befriend them', async () => {
    expect((await bilal.http.post('/friendships').send({ profile_id: asha.id })).status).toBe(404);
  });

  test('the chat goes when the other person leaves too', async () => {
    await deleteAccount(bilal);

    expect(await columnsHolding(chat.id)).toEqual([]);
  });

  test('the same number and handle sign up again as a stranger', async () => {
    const { token } = await signIn(asha.identifier);
    const stranger = { http: httpWith(token) };
    const fields = { display_name: 'Asha', handle: asha.handle, birth_date: asha.birth_date };

    const { body: profile } = await stranger.http.post('/me').send(fields).expect(200);

    expect(profile.id).not.toBe(asha.id);
    expect(await itemsOf(stranger, '/conversations')).toEqual([]);
  });
});
