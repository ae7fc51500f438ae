import { randomUUID } from 'node:crypto';

import { hasSmallVersion, type Attachment } from '@tapri/contract';

import type { AsMember } from '../../actor';
import type { Stores } from '../../context';
import { cleanBeforeServing } from './cleaning.service';
import { recordUpload, smallKeyOf } from './media.service';

/** Makes a copy that the member owns, and that is purged like an upload if nothing uses it. */
export async function copyFile(
  asMember: AsMember,
  stores: Stores,
  original: Attachment,
): Promise<Attachment> {
  const { mediaStore: store } = stores;
  const file = await cleanBeforeServing(stores, original);
  const id = randomUUID();
  const copy = { ...file, id, url: file.url.replace(file.id, id) };

  await asMember(me => recordUpload(me, copy));
  await store.copy(file.id, id);
  if (hasSmallVersion(file)) await store.copy(smallKeyOf(file.id), smallKeyOf(id));

  return copy;
}
