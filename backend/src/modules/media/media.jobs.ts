import { eq, lte } from 'drizzle-orm';

import type { MediaStore } from '../../adapters/mediaStore';
import { describeError } from '../../config/logger';
import type { ServerOptions } from '../../context';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/database';
import { isBackupUnderWay } from '../../db/locks';
import { breaksForeignKey } from '../../db/rows';
import { removeBytes } from './media.service';
import { attachments, uploads } from './media.tables';
import { removeParts } from './parts.service';

const isDue = lte(attachments.purge_at, NOW);

export async function purgeUnusedFiles(options: ServerOptions): Promise<void> {
  const { database, mediaStore, logger } = options;
  const due = await database.asOwner.select({ id: attachments.id }).from(attachments).where(isDue);

  for (const { id } of due) {
    await database
      .inTransaction(db => purgeFile(db, mediaStore, id))
      .catch((error: unknown) => logger.error('file purge failed', describeError(error)));
  }

  await purgeOldUploads(options);
}

async function purgeOldUploads({ database, mediaStore }: ServerOptions): Promise<void> {
  const due = await database.asOwner.select().from(uploads).where(lte(uploads.purge_at, NOW));

  for (const upload of due) {
    await removeParts(mediaStore, upload);
    await database.asOwner.delete(uploads).where(eq(uploads.id, upload.id));
  }
}

/** The row goes for good only after the bytes have, so an interrupted purge is run again. */
async function purgeFile(db: Queries, store: MediaStore, id: string): Promise<void> {
  if (await isBackupUnderWay(db)) return;

  if (await deleteUnlessUsed(db, id)) await removeBytes(store, id);
}

/** Foreign keys decide what is in use, so no table that uses files can be overlooked. */
async function deleteUnlessUsed(db: Queries, id: string): Promise<boolean> {
  const thisFile = eq(attachments.id, id);
  await db.update(attachments).set({ purge_at: null }).where(thisFile);

  try {
    await db.transaction(savepoint => savepoint.delete(attachments).where(thisFile));
    return true;
  } catch (error) {
    if (breaksForeignKey(error)) return false;
    throw error;
  }
}
