import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { ME, memberRole } from '../../db/policies';

export const attachmentKind = pgEnum('attachment_kind', ['image', 'video', 'audio', 'file']);

/**
 * Whatever uses a file points at it with a foreign key, which keeps it from being purged, and
 * links a policy to this table that lets those who see that thing see its file.
 */
export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    /** An account, since an avatar comes before its profile. Null for the operator's files. */
    owner_id: uuid(),
    url: text().notNull(),
    mime: text().notNull(),
    size_bytes: integer().notNull(),
    name: text().notNull(),
    kind: attachmentKind().notNull(),
    width: integer(),
    height: integer(),
    duration_s: real(),
    waveform: smallint().array(),
    placeholder: text(),
    album_id: uuid(),
    created_at: instant().notNull().default(NOW),
    /** When the file goes, unless something uses it then. */
    purge_at: instant().default(sql`now() + interval '1 day'`),
  },
  table => [
    index().on(table.owner_id),
    index()
      .on(table.purge_at)
      .where(sql`${table.purge_at} is not null`),
    pgPolicy('the owner sees it until it is due to go', {
      for: 'select',
      to: memberRole,
      using: sql`${table.owner_id} = ${ME} and coalesce(${table.purge_at} > now(), true)`,
    }),
    pgPolicy('a member uploads in their own name', {
      for: 'insert',
      to: memberRole,
      withCheck: sql`${table.owner_id} = ${ME}`,
    }),
  ],
);

/** A large file that arrives in parts, which wait in the media store. */
export const uploads = pgTable(
  'uploads',
  {
    /** The phone chooses it, and so can ask after a restart how much has arrived. */
    id: uuid().primaryKey(),
    owner_id: uuid().notNull(),
    size_bytes: integer().notNull(),
    received_bytes: integer().notNull().default(0),
    /** The file that it became. Not a foreign key, which would keep that file from being purged. */
    stored_as: uuid(),
    purge_at: instant()
      .notNull()
      .default(sql`now() + interval '1 day'`),
  },
  table => [
    index().on(table.owner_id),
    pgPolicy("an upload is its owner's alone", {
      to: memberRole,
      using: sql`${table.owner_id} = ${ME}`,
    }),
  ],
);

/** Files that were stored without being searched for a location. No member reads this table. */
export const uncleanFiles = pgTable('unclean_files', {
  id: uuid()
    .primaryKey()
    .references(() => attachments.id, { onDelete: 'cascade' }),
  /** It has a location that cannot be removed, so only its owner may download it. */
  is_withheld: boolean().notNull().default(false),
}).enableRLS();
