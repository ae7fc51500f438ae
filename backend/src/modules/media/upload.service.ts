import { join } from 'node:path';

import type { Attachment } from '@tapri/contract';
import { eq } from 'drizzle-orm';

import type { AsMember } from '../../actor';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { getAttachment, recordUpload, storeFile, type IncomingFile } from './media.service';
import { attachments } from './media.tables';
import { getUpload, joinParts, markStored, removeParts } from './parts.service';
import { inScratchFolder } from './scratchFolder';

/** Stores a file as the member's, whether it came whole or in parts. */
export async function acceptFile(
  { database, mediaStore }: Context,
  asMember: AsMember,
  incoming: IncomingFile,
): Promise<Attachment> {
  let recordedId: string | undefined;

  try {
    return await storeFile(mediaStore, incoming, async file => {
      await asMember(me => recordUpload(me, file));
      recordedId = file.id;
    });
  } catch (error) {
    if (recordedId) await abandonUpload(database, recordedId);
    throw error;
  }
}

/** Hands an upload that failed to the next purge. From now on it takes none of its owner's room. */
async function abandonUpload({ asOwner }: Database, id: string): Promise<void> {
  await asOwner
    .update(attachments)
    .set({ purge_at: attachments.created_at })
    .where(eq(attachments.id, id));
}

/** A repeat gets the first result. */
export async function acceptParts(
  context: Context,
  asMember: AsMember,
  uploadId: string,
  fields: Omit<IncomingFile, 'path'>,
): Promise<Attachment> {
  const upload = await asMember(me => getUpload(me, uploadId));
  const { stored_as } = upload;
  if (stored_as) return asMember(me => getAttachment(me, stored_as));

  const attachment = await inScratchFolder(async folder => {
    const path = join(folder, 'joined');

    await joinParts(asMember, context.mediaStore, upload, path);
    return acceptFile(context, asMember, { ...fields, path });
  });

  await asMember(me => markStored(me, uploadId, attachment.id));
  await removeParts(context.mediaStore, upload);
  return attachment;
}
