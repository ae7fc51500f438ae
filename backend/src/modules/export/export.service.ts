import { Readable } from 'node:stream';

import type { Attachment, ExportSize } from '@tapri/contract';
import { count, eq, sql } from 'drizzle-orm';
import sanitize from 'sanitize-filename';

import type { Actor } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import { firstOrNotFound } from '../../db/rows';
import { attachmentFields } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { EXPORT_PARTS } from './exportParts';
import { toJson, type Requester } from './readers';
import type { ZipEntry } from './zip';

export function measureExport(me: Actor): Promise<ExportSize> {
  return me.db
    .select({
      file_count: count(),
      size_bytes: sql`coalesce(sum(${attachments.size_bytes}), 0)`.mapWith(Number),
    })
    .from(attachments)
    .where(eq(attachments.owner_id, me.id))
    .then(firstOrNotFound);
}

export async function* exportEntries(
  requester: Requester,
  store: MediaStore,
): AsyncIterable<ZipEntry> {
  for (const [name, read] of Object.entries(EXPORT_PARTS)) yield { name, content: read(requester) };

  yield* fileEntries(await requester.asMember(listOwnFiles), store);
}

function listOwnFiles(me: Actor): Promise<Attachment[]> {
  return me.db
    .select(attachmentFields)
    .from(attachments)
    .where(eq(attachments.owner_id, me.id))
    .orderBy(attachments.created_at);
}

/** Each file, then an index that says where in the zip each one is. */
async function* fileEntries(files: Attachment[], store: MediaStore): AsyncIterable<ZipEntry> {
  const index: (Attachment & { path: string | null })[] = [];

  for (const file of files) {
    const path = `files/${sanitize(`${index.length + 1}-${file.name}`)}`;
    const content = await store.read(file.id).catch(nullIfMissing);

    if (content) yield { name: path, content };
    index.push({ ...file, path: content && path });
  }

  yield { name: 'files.json', content: Readable.from(toJson(index)) };
}

/** The member may delete a file during a long download, and a failed upload has no bytes. */
function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;

  return null;
}
