import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { MAX_FILE_BYTES, UPLOAD_PART_BYTES, type UploadProgress } from '@tapri/contract';
import { and, desc, eq, gt, inArray, isNull } from 'drizzle-orm';
import { range } from 'es-toolkit';

import type { Actor, AsMember } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import { NOW } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { uploads } from './media.tables';
import { assertRoomFor } from './quota.service';

export const MAX_UNFINISHED_UPLOADS = 10;

type Upload = typeof uploads.$inferSelect;

interface Part {
  id: string;
  offset: number;
  path: string;
  size: number;
}

function partKeyOf(id: string, offset: number): string {
  return `${id}-part-${offset}`;
}

function partKeysOf({ id, size_bytes }: Upload): string[] {
  return range(0, size_bytes, UPLOAD_PART_BYTES).map(offset => partKeyOf(id, offset));
}

export function getUpload(me: Actor, id: string): Promise<Upload> {
  return me.db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), gt(uploads.purge_at, NOW)))
    .then(firstOrNotFound);
}

/** Safe to repeat, which is how a phone learns where to go on. */
export async function beginUpload(me: Actor, id: string, size: number): Promise<UploadProgress> {
  if (size > MAX_FILE_BYTES) throw new Refusal('file_too_large');

  const [begun] = await me.db
    .insert(uploads)
    .values({ id, owner_id: me.id, size_bytes: size })
    .onConflictDoNothing()
    .returning();
  if (begun) {
    await assertRoomFor(me, size);
    await dropOldestUploads(me);
  }

  const { size_bytes, received_bytes } = begun ?? (await getUpload(me, id));
  if (size_bytes !== size) throw new Refusal('wrong_part');

  return { received_bytes };
}

/** Refusing the newest instead would let a few cancelled uploads lock a member out for a day. */
async function dropOldestUploads(me: Actor): Promise<void> {
  const oldest = me.db
    .select({ id: uploads.id })
    .from(uploads)
    .where(isNull(uploads.stored_as))
    .orderBy(desc(uploads.purge_at))
    .offset(MAX_UNFINISHED_UPLOADS);

  await me.db.update(uploads).set({ purge_at: NOW }).where(inArray(uploads.id, oldest));
}

/** Parts come in order. One that has come before changes nothing. */
export async function addPart(
  asMember: AsMember,
  store: MediaStore,
  { id, offset, path, size }: Part,
): Promise<UploadProgress> {
  const { size_bytes, received_bytes } = await asMember(me => getUpload(me, id));
  if (offset < received_bytes) return { received_bytes };

  const expectedSize = Math.min(UPLOAD_PART_BYTES, size_bytes - offset);
  if (offset > received_bytes || size !== expectedSize || size === 0)
    throw new Refusal('wrong_part');

  const progress = { received_bytes: offset + size };
  await store.write(partKeyOf(id, offset), createReadStream(path));
  await asMember(me =>
    me.db
      .update(uploads)
      .set(progress)
      .where(and(eq(uploads.id, id), eq(uploads.received_bytes, offset))),
  );

  return progress;
}

export async function joinParts(
  asMember: AsMember,
  store: MediaStore,
  upload: Upload,
  path: string,
): Promise<void> {
  if (upload.received_bytes < upload.size_bytes) throw new Refusal('parts_missing');

  async function* parts(): AsyncIterable<Buffer> {
    for (const key of partKeysOf(upload)) yield* await store.read(key);
  }

  await pipeline(parts, createWriteStream(path)).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;

    // A restored database can list parts that the store no longer has.
    await asMember(me =>
      me.db.update(uploads).set({ received_bytes: 0 }).where(eq(uploads.id, upload.id)),
    );
    throw new Refusal('parts_missing');
  });
}

export async function markStored(me: Actor, id: string, stored_as: string): Promise<void> {
  await me.db.update(uploads).set({ stored_as }).where(eq(uploads.id, id));
}

export async function removeParts(store: MediaStore, upload: Upload): Promise<void> {
  await Promise.all(partKeysOf(upload).map(key => store.remove(key)));
}
