import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { keyBy } from 'es-toolkit';

import type { Actor, AsMember } from '../../actor';
import { olderThan, type Cursor } from '../../db/cursor';
import type { Database } from '../../db/database';
import type { Session } from '../auth/sessions.service';

const PAGE_SIZE = 2000;

export interface Requester {
  database: Database;
  session: Session;
  asMember: AsMember;
}

/** Gives the text of one JSON file, a piece at a time. */
export type Reader = (requester: Requester) => AsyncIterable<string>;

interface OwnRows {
  owner: PgColumn;
  order: [time: PgColumn, id: PgColumn];
  columns: PgColumn[];
}

export function toJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** What a service answers under the member's access rules. Use it wherever other people appear. */
export function answerOf(service: (me: Actor) => Promise<unknown>): Reader {
  return async function* ({ asMember }) {
    yield toJson(await asMember(service));
  };
}

/**
 * Every row of one table that is the member's own, newest first and one to a line. It reads as the
 * owner, because the access rules hide some of them, such as messages in a group that they left.
 */
export function ownRows({ owner, order: [time, id], columns }: OwnRows): Reader {
  const fields = keyBy(columns, column => column.name);

  return async function* ({ database, session }) {
    const pageAfter = (cursor?: Cursor): Promise<{ row: unknown; cursor: Cursor }[]> =>
      database.asOwner
        .select({ row: fields, cursor: sql<Cursor>`array[${time}::text, ${id}::text]` })
        .from(owner.table)
        .where(and(eq(owner, session.account_id), olderThan(cursor, time, id)))
        .orderBy(desc(time), desc(id))
        .limit(PAGE_SIZE);

    let page = await pageAfter();
    yield '[';

    while (page.length > 0) {
      yield page.map(({ row }) => `\n  ${JSON.stringify(row)}`).join(',');

      page = await pageAfter(page.at(-1)?.cursor);
      if (page.length > 0) yield ',';
    }
    yield '\n]\n';
  };
}
