import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { aChat, aMember, queryAs, queryAsOwner } from './support/builders';
import { withServer } from './support/server';

withServer();

test('every table has row-level security', async () => {
  const unprotected = await queryAsOwner(sql`
    select tablename from pg_tables where schemaname = 'public' and not rowsecurity`);

  expect(unprotected).toEqual([]);
});

test('every function that runs as the owner has a fixed search path', async () => {
  const loose = await queryAsOwner(sql`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef
      and coalesce(proconfig::text, '') not like '%search_path%'`);

  expect(loose).toEqual([]);
});

test("a member's identity ends with their work", async () => {
  const { chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'hi');

  const identity = await queryAsOwner(sql`select current_member_id(), current_setting('role')`);

  expect(identity).toEqual([{ current_member_id: null, current_setting: 'none' }]);
});

describe('a query with no filter', () => {
  test.each(['conversations', 'members', 'messages', 'friendships', 'blocks'])(
    "finds nobody else's %s",
    async table => {
      const { asha, bilal, chat, ashaPhone } = await aChat();
      await ashaPhone.send(chat, 'private');
      await asha.http.put(`/blocks/${bilal.id}`);
      const everything = sql`select * from ${sql.identifier(table)}`;

      expect(await asha.query(everything)).not.toEqual([]);
      expect(await (await aMember()).query(everything)).toEqual([]);
    },
  );

  test.each(['accounts', 'sessions', 'sign_in_codes'])('cannot read %s at all', async table => {
    const asha = await aMember();

    const reading = asha.query(sql`select * from ${sql.identifier(table)}`);

    await expect(reading).rejects.toThrow('permission denied');
  });

  test("changes only the member's own profile", async () => {
    const { asha } = await aChat();

    const changed = await asha.query(sql`update profiles set display_name = 'x' returning id`);

    expect(changed).toEqual([{ id: asha.id }]);
  });

  test("moves only the member's own read mark", async () => {
    const { asha } = await aChat();

    const moved = await asha.query(
      sql`update members set last_read_at = now() returning profile_id`,
    );

    expect(moved).toEqual([{ profile_id: asha.id }]);
  });
});

describe('the database refuses a member who tries to', () => {
  test('set their own role', async () => {
    const asha = await aMember();

    const promoting = asha.query(sql`update profiles set role = 'moderator'`);

    await expect(promoting).rejects.toThrow('permission denied');
  });

  test('start out as a moderator', async () => {
    const profile = sql`
      insert into profiles (id, handle, display_name, birth_date, role)
      values (current_member_id(), 'asha', 'Asha', '2004-06-15', 'moderator')`;

    await expect(queryAs(randomUUID(), profile)).rejects.toThrow('row-level security');
  });

  test("join somebody else's chat", async () => {
    const [{ chat }, stranger] = [await aChat(), await aMember()];

    const joining = stranger.query(sql`
      insert into members (conversation_id, profile_id) values (${chat.id}, ${stranger.id})`);

    await expect(joining).rejects.toThrow('row-level security');
  });

  test("write in somebody else's name", async () => {
    const { asha, bilal, chat } = await aChat();

    const forging = asha.query(sql`
      insert into messages (conversation_id, sender_id, client_id, body, sent_at, revision)
      values (${chat.id}, ${bilal.id}, gen_random_uuid(), 'forged', now(), 1)`);

    await expect(forging).rejects.toThrow('row-level security');
  });

  test('make a friendship that nobody accepted', async () => {
    const [asha, stranger] = [await aMember(), await aMember()];

    const forcing = asha.query(sql`
      insert into friendships (requester_id, addressee_id, status)
      values (${asha.id}, ${stranger.id}, 'accepted')`);

    await expect(forcing).rejects.toThrow('row-level security');
  });
});
