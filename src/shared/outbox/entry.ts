import { isErrorCode, type ErrorCode } from '@tapri/contract';
import * as z from 'zod';

import { localFileSchema } from '../device/media';

export const entrySchema = z.object({
  /** For something new, this is also its client id, which makes it safe to send twice. */
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  /** Its place in the outbox. The phone's clock can jump, so it is not a time. */
  position: z.int(),
  writtenAt: z.string(),
  /** Why it was refused. It then waits for the member, and holds up nothing. */
  failure: z.custom<ErrorCode>(isErrorCode).nullable().catch('internal_error'),
  /** Uploaded before the entry is sent, and erased when it leaves the outbox. */
  files: z.array(localFileSchema),
  /** The server's ids for the files that it has so far. */
  uploadIds: z.array(z.string()),
});

export interface Entry<Payload = unknown> extends z.infer<typeof entrySchema> {
  payload: Payload;
}

type Deed<Payload> = Pick<Entry<Payload>, 'payload' | 'files'>;

/**
 * What an entry is to the member. When it is refused, a `change` is undone with a toast and a
 * `mark` is forgotten. The others are the member's own work, and stay for them to retry or delete.
 */
export type Nature = 'message' | 'post' | 'comment' | 'checkIn' | 'change' | 'mark';

export interface Kind<Payload = unknown> {
  /** Saved with each entry, so it changes only through a migration. */
  name: string;
  nature: Nature;
  schema: z.ZodType<Payload>;
  /** Entries of one lane go in order, and lanes go side by side. */
  laneOf(payload: NoInfer<Payload>): string;
  /** For a kind of which only the latest counts: an entry replaces one with the same subject. */
  subjectOf?(payload: NoInfer<Payload>): string;
  /**
   * Whether a new entry makes one that waits pointless, which is then discarded. An entry without
   * files overtakes an upload, so it must cancel any upload that would undo it.
   */
  cancels?(added: Deed<NoInfer<Payload>>, waiting: Deed<NoInfer<Payload>>): boolean;
}

export type EntryOf<Of extends Kind> = Entry<z.infer<Of['schema']>>;

/** Gives a kind's functions the type of its schema. */
export function defineKind<Payload>(kind: Kind<Payload>): Kind<Payload> {
  return kind;
}

export function isOfKind<Payload>(kind: Kind<Payload>, entry: Entry): entry is Entry<Payload> {
  return entry.kind === kind.name;
}

export function entriesOf<Payload>(kind: Kind<Payload>, entries: Entry[]): Entry<Payload>[] {
  return entries.filter(entry => isOfKind(kind, entry));
}

export function hasFilesToUpload({ files, uploadIds }: Entry): boolean {
  return uploadIds.length < files.length;
}
