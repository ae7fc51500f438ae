import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Attachment } from '@tapri/contract';
import { and, eq, not } from 'drizzle-orm';
import { limitAsync } from 'es-toolkit';

import type { MediaStore } from '../../adapters/mediaStore';
import { describeError } from '../../config/logger';
import type { Stores } from '../../context';
import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { attachments, uncleanFiles } from './media.tables';
import { withoutLocation } from './prepare/location';
import { inScratchFolder } from './scratchFolder';

const FILES_PER_RUN = 100;

const isWaiting = not(uncleanFiles.is_withheld);

/** Removes the locations from files that were stored without being searched for one. */
export async function cleanStoredFiles(stores: Stores): Promise<void> {
  const { asOwner } = stores.database;
  const waiting = await asOwner.select().from(uncleanFiles).where(isWaiting).limit(FILES_PER_RUN);

  for (const { id } of waiting) {
    await cleanInTurn(stores, id).catch((error: unknown) =>
      stores.logger.error('file not cleaned', describeError(error)),
    );
  }
}

/**
 * A download or a copy does not wait for the job to reach its file. A copy is for others, and so
 * has no `readerId`.
 */
export async function cleanBeforeServing(
  stores: Stores,
  file: Attachment,
  readerId?: string,
): Promise<Attachment> {
  if (file.kind === 'image' || file.kind === 'video') return file;

  const { asOwner } = stores.database;
  if (await asOwner.$count(uncleanFiles, and(eq(uncleanFiles.id, file.id), isWaiting)))
    await cleanInTurn(stores, file.id);

  const { owner_id, size_bytes } = attachments;
  const now = await asOwner
    .select({ owner_id, size_bytes, is_withheld: uncleanFiles.is_withheld })
    .from(attachments)
    .leftJoin(uncleanFiles, eq(uncleanFiles.id, attachments.id))
    .where(eq(attachments.id, file.id))
    .then(firstOrNotFound);
  if (now.is_withheld && now.owner_id !== readerId) throw new Refusal('location_not_removable');

  return { ...file, size_bytes: now.size_bytes };
}

const cleanInTurn = limitAsync(
  ({ database, mediaStore }: Stores, id: string) =>
    database.inTransaction(db => cleanFile(db, mediaStore, id)),
  1,
);

/** Cleaning is safe to repeat, so neither a crash nor a backup between its steps does harm. */
async function cleanFile(db: Queries, store: MediaStore, id: string): Promise<void> {
  const thisFile = and(eq(uncleanFiles.id, id), isWaiting);
  const [waiting] = await db.select().from(uncleanFiles).where(thisFile).for('update');
  if (!waiting) return;

  const size_bytes = await cleanBytes(store, id).catch(nullIfLost);
  if (size_bytes === null) {
    await db.update(uncleanFiles).set({ is_withheld: true }).where(thisFile);
    return;
  }

  await db.update(attachments).set({ size_bytes }).where(eq(attachments.id, id));
  await db.delete(uncleanFiles).where(thisFile);
}

/** Resolves with the size of the clean file, or with null if it cannot be made clean. */
function cleanBytes(store: MediaStore, id: string): Promise<number | null> {
  return inScratchFolder(async folder => {
    const path = join(folder, 'stored');
    await pipeline(await store.read(id), createWriteStream(path));

    const cleanPath = await withoutLocation(path, folder);
    if (!cleanPath) return null;

    if (cleanPath !== path) await store.write(id, createReadStream(cleanPath));
    return (await stat(cleanPath)).size;
  });
}

/** A file that the store has lost must not hold up those behind it. */
function nullIfLost(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
