import { sql } from 'drizzle-orm';
import {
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
