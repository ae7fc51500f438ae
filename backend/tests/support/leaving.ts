import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import StreamZip from 'node-stream-zip';

import { purgeDeletedAccounts } from '../../src/modules/deletion/deletion.jobs';
import { purgeUnusedFiles } from '../../src/modules/media/media.jobs';
import { inScratchFolder } from '../../src/modules/media/scratchFolder';
import { queryAsOwner } from './builders';
import { download } from './files';
import { server } from './server';

export function deleteAccount(member) {
  return member.http.delete('/me').expect(204);
}

/** Runs the jobs as they would run some time after the member's deletion. */
export async function purgeAfter(interval: string, member) {
  await queryAsOwner(sql`
    update pending_purges set deleted_at = now() - ${interval}::interval
    where profile_id = ${member.id}`);

  await purgeDeletedAccounts(server);
  await purgeUnusedFiles(server);
}

/** The member's export, as a zip reader that checks checksums opens it. */
export async function exportOf(member) {
  const { body } = await download(member, '/me/export').expect('Content-Type', 'application/zip');
  const entries = {};

  await inScratchFolder(async folder => {
    const file = path.join(folder, 'export.zip');
    await writeFile(file, body);

    const zip = new StreamZip.async({ file });
    for (const name of Object.keys(await zip.entries())) entries[name] = await zip.entryData(name);
    await zip.close();
  });

  return {
    entries,
    json: (name: string) => JSON.parse(entries[name]),
    text: Object.values(entries).join(),
  };
}
