import { sql } from 'drizzle-orm';

import { aChat, aMember, itemsOf, queryAsOwner } from './support/builders';
import { withServer } from './support/server';

withServer();

describe('presence', () => {
  test('a ping shows a member online to friends for 60 seconds', async () => {
    const { ashaPhone, bilalPhone } = await aChat();

    await ashaPhone.ask('presence.ping');

    const [presence] = await bilalPhone.received('presence');
    expect(Date.parse(presence.online_until) - Date.parse(presence.last_seen)).toBe(60_000);
  });

  test.each([
    [50, 1],
    [61, 0],
  ])('a friend active %i seconds ago makes a list of %i online', async (seconds, online) => {
    const { asha, bilal } = await aChat();
    await queryAsOwner(sql`
      update profiles set last_seen = now() - make_interval(secs => ${seconds}) where id = ${asha.id}`);

    expect(await itemsOf(bilal, '/presence')).toHaveLength(online);
  });

  test("a friend's profile has their last-seen time", async () => {
    const { asha, bilal, ashaPhone } = await aChat();
    await ashaPhone.ask('presence.ping');

    expect((await bilal.http.get(`/profiles/${asha.id}`)).body.last_seen).toMatch(/\.\d{3}Z$/);
  });

  test('a stranger gets no last-seen time', async () => {
    const { asha, ashaPhone } = await aChat();
    await ashaPhone.ask('presence.ping');
    const stranger = await aMember();

    expect((await stranger.http.get(`/profiles/${asha.id}`)).body.last_seen).toBeNull();
  });

  test('a hidden last-seen time reaches no friend', async () => {
    const { asha, bilal, ashaPhone, bilalPhone } = await aChat();
    await asha.http.patch('/me').send({ show_last_seen: false });

    await ashaPhone.ask('presence.ping');

    expect(await bilalPhone.received('presence')).toMatchObject([{ last_seen: null }]);
    expect((await bilal.http.get(`/profiles/${asha.id}`)).body.last_seen).toBeNull();
  });
});

describe('typing', () => {
  test('reaches the other person', async () => {
    const { asha, chat, ashaPhone, bilalPhone } = await aChat();

    await ashaPhone.ask('typing', { conversation_id: chat.id });

    expect(await bilalPhone.received('typing')).toEqual([
      { conversation_id: chat.id, profile_id: asha.id },
    ]);
  });

  test('from outside the chat reaches nobody', async () => {
    const { chat, bilalPhone } = await aChat();
    const strangerPhone = await (await aMember()).connect();

    await strangerPhone.ask('typing', { conversation_id: chat.id });

    expect(await bilalPhone.received('typing')).toEqual([]);
  });
});
