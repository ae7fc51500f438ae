import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { MAX_STORED_BYTES } from '../src/modules/media/quota.service';
import { aChat, aMember, queryAsOwner } from './support/builders';
import { upload } from './support/files';
import { captureLogs } from './support/logs';
import { testMediaStore } from './support/mediaStoreSuite';
import { server, withServer } from './support/server';

withServer({ logger: captureLogs().logger });

const TEN_BYTES = Buffer.from('0123456789');

function leaveTenBytesTo(member) {
  return queryAsOwner(sql`
    insert into attachments (id, owner_id, url, mime, name, kind, size_bytes)
    select gen_random_uuid(), ${member.id}, '', '', '', 'file',
           ${MAX_STORED_BYTES / 64} - case when part = 1 then 10 else 0 end
    from generate_series(1, 64) part`);
}

function fillTheDiskOnce() {
  jest.spyOn(server.mediaStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
}

describe('the folder store', () => {
  testMediaStore(() => server.mediaStore);
});

describe("a member's room", () => {
  test('is not exceeded by one byte', async () => {
    const asha = await aMember();
    await leaveTenBytesTo(asha);

    expect((await upload(asha, Buffer.alloc(11))).error.code).toBe('storage_full');
  });

  test('goes to just one of the files that arrive together', async () => {
    const asha = await aMember();
    await leaveTenBytesTo(asha);

    const answers = await Promise.all(range(5).map(() => upload(asha, TEN_BYTES)));

    expect(answers.filter(answer => answer.id)).toHaveLength(1);
  });

  test('comes back when a file is deleted for everyone', async () => {
    const { asha, chat, ashaPhone } = await aChat();
    await leaveTenBytesTo(asha);
    const file = await upload(asha, TEN_BYTES);
    const message = await ashaPhone.send(chat, 'Notes', { attachment_id: file.id });

    await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'everyone' });

    expect(await upload(asha, TEN_BYTES)).toHaveProperty('id');
  });

  test('is not taken by an upload that failed', async () => {
    const asha = await aMember();
    await leaveTenBytesTo(asha);
    fillTheDiskOnce();
    await upload(asha, TEN_BYTES);

    expect(await upload(asha, TEN_BYTES)).toHaveProperty('id');
  });
});

test('a full disk fails the upload clearly', async () => {
  fillTheDiskOnce();

  expect((await upload(await aMember(), TEN_BYTES)).error.code).toBe('storage_unavailable');
});
