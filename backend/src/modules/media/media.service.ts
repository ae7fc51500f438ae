import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import type { Attachment, UploadFields } from '@tapri/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import { firstOrNotFound, isAnyOf } from '../../db/rows';
import { attachments } from './media.tables';
import { prepareFile, type Source } from './prepare';
import { assertRoomFor } from './quota.service';
import { inScratchFolder } from './scratchFolder';

export const attachmentFields = omit(getTableColumns(attachments), [
  'owner_id',
  'created_at',
  'purge_at',
]);

export type IncomingFile = Source & UploadFields;

export function smallKeyOf(id: string): string {
  return `${id}-small`;
}

/**
 * Prepares a file and stores it. `record` inserts its row, and runs before any bytes are stored,
 * so that the purge job finds whatever a crash leaves behind.
 */
export function storeFile(
  store: MediaStore,
  incoming: IncomingFile,
  record: (attachment: Attachment) => Promise<unknown>,
): Promise<Attachment> {
  return inScratchFolder(async folder => {
    const { path, smallPath, extension, ...facts } = await prepareFile(incoming, folder);
    const id = randomUUID();
    const attachment: Attachment = {
      id,
      // iOS plays a video only from an address that ends in its extension.
      url: `/media/${id}.${extension}`,
      name: incoming.name,
      size_bytes: (await stat(path)).size,
      width: null,
      height: null,
      duration_s: null,
      waveform: facts.kind === 'audio' ? (incoming.waveform ?? null) : null,
      placeholder: null,
      album_id: incoming.album_id ?? null,
      ...facts,
    };

    await record(attachment);
    try {
      await store.write(id, createReadStream(path));
      if (smallPath) await store.write(smallKeyOf(id), createReadStream(smallPath));
    } catch (error) {
      await removeBytes(store, id);
      throw error;
    }

    return attachment;
  });
}

export async function recordUpload(me: Actor, attachment: Attachment): Promise<void> {
  await assertRoomFor(me, attachment.size_bytes);
  await me.db.insert(attachments).values({ ...attachment, owner_id: me.id });
}

export async function removeBytes(store: MediaStore, id: string): Promise<void> {
  await Promise.all([store.remove(id), store.remove(smallKeyOf(id))]);
}

export function getAttachment(me: Actor, id: string): Promise<Attachment> {
  return me.db
    .select(attachmentFields)
    .from(attachments)
    .where(eq(attachments.id, id))
    .then(firstOrNotFound);
}

/** The files that the member may see among `ids`, by id. */
export async function findAttachments(
  me: Actor,
  ids: string[],
): Promise<Map<string | null, Attachment>> {
  if (ids.length === 0) return new Map();

  const files = await me.db
    .select(attachmentFields)
    .from(attachments)
    .where(isAnyOf(attachments.id, ids));
  return new Map(files.map(file => [file.id, file]));
}

/** A foreign key ignores the access rules, so check with this before pointing one at a file. */
export function getOwnAttachment(me: Actor, id: string): Promise<Attachment> {
  return me.db
    .select(attachmentFields)
    .from(attachments)
    .where(and(eq(attachments.id, id), eq(attachments.owner_id, me.id)))
    .then(firstOrNotFound);
}
