import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { MAX_FILE_BYTES, type Attachment, type Devotional, type Tradition } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import type { Queries } from '../../db/database';
import { storeFile } from '../media/media.service';
import { attachments } from '../media/media.tables';
import { devotionals } from './faith.tables';

const NOT_ON_IPHONES = /ogg|webm/;

interface Recording {
  path: string;
  title: string;
  tradition?: Tradition;
}

export function listDevotionals({ db }: Pick<Actor, 'db'>): Promise<Devotional[]> {
  return db
    .select({
      id: devotionals.id,
      title: devotionals.title,
      tradition: devotionals.tradition,
      url: attachments.url,
      duration_s: sql<number>`${attachments.duration_s}`,
    })
    .from(devotionals)
    .innerJoin(attachments, eq(attachments.id, devotionals.attachment_id))
    .orderBy(devotionals.title, devotionals.id);
}

export async function addDevotional(
  owner: Queries,
  store: MediaStore,
  { path, ...fields }: Recording,
): Promise<void> {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) throw new Error('A recording may be 100 MB at most.');

  const { id } = await storeFile(store, { path, name: basename(path) }, async file => {
    assertPlayable(file);
    await owner.insert(attachments).values(file);
  });

  await owner.insert(devotionals).values({ ...fields, attachment_id: id });
}

function assertPlayable({ kind, mime, name, duration_s }: Attachment): void {
  if (kind !== 'audio' || !duration_s || NOT_ON_IPHONES.test(mime)) {
    throw new Error(`${name} is not audio that every phone plays. Give MP3, M4A, WAV or FLAC.`);
  }
}
