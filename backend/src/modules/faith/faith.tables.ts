import { TRADITIONS } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { pgEnum, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { memberRole } from '../../db/policies';
import { attachments } from '../media/media.tables';

export const tradition = pgEnum('tradition', TRADITIONS);

export const devotionals = pgTable(
  'devotionals',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    tradition: tradition(),
    attachment_id: uuid()
      .notNull()
      .unique()
      .references(() => attachments.id),
  },
  () => [pgPolicy('members see them all', { for: 'select', to: memberRole, using: sql`true` })],
);

export const recordingAccess = pgPolicy('members hear every devotional', {
  for: 'select',
  to: memberRole,
  using: sql`exists (select from ${devotionals} where ${devotionals.attachment_id} = ${attachments.id})`,
}).link(attachments);
