import { sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { smallKeyOf } from '../src/modules/media/media.service';
import { aChat, aMember, historyOf, itemsOf, queryAsOwner } from './support/builders';
import { aBusyMember } from './support/busyMember';
import { aSplit } from './support/cards';
import { download, upload } from './support/files';
import { deleteAccount, purgeAfter } from './support/leaving';
import { captureLogs } from './support/logs';
import { aPost, report } from './support/posts';
import { server, withServer } from './support/server';
import { columnsHolding, columnsNamingMembers } from './support/tables';
import { aLivelyGroup } from './support/together';

const { logger, logText } = captureLogs();

withServer({ logger });

// Their messages and amounts, the anonymous sender, and others' chats and calls that point to it.
const WHAT_STAYS = [
  'balances.profile_id',
  'calls.started_by',
  'conversations.created_by',
  'conversations.pair',
  'ledger_entries.author_id',
  'ledger_entries.payer_id',
  'ledger_entries.shares',
  'messages.card',
  'messages.notice',
  'messages.sender_id',
  'profiles.handle',
  'profiles.id',
];

describe('for a member who has used everything', () => {
  let asha, bilal, filledBefore, files;

  beforeAll(async () => {
    ({ asha, bilal } = await aBusyMember());
    filledBefore = await columnsHolding(asha.id);
    files = await queryAsOwner(sql`select id from attachments where owner_id = ${asha.id}`);

    await deleteAccount(asha);
    await purgeAfter('15 days', asha);
  });

  // When this fails for a new table, fill it in `aBusyMember` and add a step to `PURGE_STEPS`.
  test('every column that can name a member named them', async () => {
    expect(difference(await columnsNamingMembers(), filledBefore)).toEqual([
      'pending_purges.profile_id',
    ]);
  });

  test('the purge leaves only their messages and the anonymous sender', async () => {
    expect(await columnsHolding(asha.id)).toEqual(WHAT_STAYS);
  });

  test.each(['identifier', 'handle', 'display_name'])('their %s is in no table', async field => {
    expect(await columnsHolding(asha[field])).toEqual([]);
  });

  test('the anonymous sender keeps nothing of theirs', async () => {
    const [sender] = await queryAsOwner(sql`select * from profiles where id = ${asha.id}`);

    expect(sender).toEqual({
      id: asha.id,
      handle: `deleted-${asha.id}`,
      display_name: 'Deleted user',
      avatar_id: null,
      avatar_url: null,
      bio: '',
      birth_date: '1900-01-01',
      role: 'member',
      last_seen: null,
      show_last_seen: false,
      findable_by_number: false,
      cycle_tracking: false,
      health_cleared_at: null,
      created_at: expect.stringMatching(/^19/),
      is_deleted: true,
    });
  });

  test('none of their files is left', async () => {
    const keys = files.flatMap(({ id }) => [id, smallKeyOf(id)]);

    const reads = await Promise.allSettled(keys.map(key => server.mediaStore.read(key)));

    expect(new Set(reads.map(read => read.status))).toEqual(new Set(['rejected']));
  });

  test('their friend keeps his own post and its photo', async () => {
    const [post] = await itemsOf(bilal, '/posts?kind=moment');

    expect((await download(bilal, post.media_urls[0])).status).toBe(200);
  });

  test('their friend keeps the group call in his history', async () => {
    expect(await itemsOf(bilal, '/calls')).toMatchObject([{ kind: 'group' }]);
  });
});

test('a member who wrote nothing leaves no row at all', async () => {
  const asha = await aMember();
  await deleteAccount(asha);

  await purgeAfter('1 hour', asha);

  expect(await columnsHolding(asha.id)).toEqual([]);
});

test('a purge that is cut short is finished by the next run', async () => {
  const { asha } = await aBusyMember();
  await deleteAccount(asha);
  await queryAsOwner(sql`alter table comments rename to out_of_reach`);
  await purgeAfter('15 days', asha);
  await queryAsOwner(sql`alter table out_of_reach rename to comments`);

  await purgeAfter('15 days', asha);

  expect(logText()).toContain('account purge failed');
  expect(await columnsHolding(asha.id)).toEqual(WHAT_STAYS);
});

describe('a file that they sent', () => {
  async function sendAndLeave(caption) {
    const { asha, bilal, chat, ashaPhone } = await aChat();
    const file = await upload(asha, Buffer.from('notes'));
    await ashaPhone.send(chat, caption, { attachment_id: file.id });
    await deleteAccount(asha);
    const [held] = await itemsOf(bilal, '/conversations');

    await purgeAfter('1 hour', asha);
    return { bilal, held };
  }

  test('leaves its caption, also in a cached chat', async () => {
    const { bilal, held } = await sendAndLeave('my notes');

    const { body } = await bilal.http
      .post('/catch-up')
      .send({ revisions: { [held.id]: held.revision } });

    expect(body.changes[0].messages).toMatchObject([
      { body: 'my notes', attachment: null, deleted_for_all: false },
    ]);
  });

  test('becomes a deleted message when it had no caption', async () => {
    const { bilal, held } = await sendAndLeave(undefined);

    expect(await historyOf(bilal, held)).toMatchObject([{ deleted_for_all: true }]);
  });
});

test.each(['asha', 'bilal'])('an open report keeps its evidence when %s leaves', async leaver => {
  const scene = await aPost();
  await report(scene.bilal, 'post', scene.post);
  await deleteAccount(scene[leaver]);

  await purgeAfter('13 days', scene[leaver]);

  const moderator = await aMember({ role: 'moderator' });
  expect((await download(moderator, scene.photo.url)).status).toBe(200);
});

test('a purge that waits for a report changes no chat again', async () => {
  const { asha, bilal, send, respond } = await aLivelyGroup();
  await respond(bilal, await send(asha, aSplit([asha, bilal])), { paid: true });
  await report(asha, 'profile', bilal);
  await deleteAccount(bilal);
  await purgeAfter('1 hour', bilal);
  const [{ revision }] = await itemsOf(asha, '/conversations');

  await purgeAfter('1 hour', bilal);

  expect(await itemsOf(asha, '/conversations')).toMatchObject([{ revision }]);
});
