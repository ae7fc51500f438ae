import { TRADITIONS, type Language, type Tradition, type Verse } from '@tapri/contract';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';

import type { Actor } from '../../actor';
import type { Queries } from '../../db/database';
import { verses } from './faith.tables';
import { bundledVerses } from './verses/bundled';

const DAYS_PER_LIST = 14;
const BATCH_SIZE = 1000;

const DAY_IN_INDIA = sql<number>`(now() at time zone 'Asia/Kolkata')::date - date '1970-01-01'`;

type StoredVerse = typeof verses.$inferSelect;
export type NewVerse = Omit<typeof verses.$inferInsert, 'tradition' | 'position'>;

/**
 * For each tradition, the operator's verses or else the bundled ones. The phone picks one a day, so
 * it gets a fortnight's worth of a long list, and the next fortnight the next ones.
 */
export async function listVerses(me: Actor, language: Language): Promise<Verse[]> {
  const imports = await me.db
    .select({ tradition: verses.tradition, size: count(), day: DAY_IN_INDIA })
    .from(verses)
    .groupBy(verses.tradition);
  const imported = new Map<Tradition, StoredVerse[]>();

  for (const { tradition, size, day } of imports) {
    const first = day - (day % DAYS_PER_LIST);
    const positions = range(first, first + DAYS_PER_LIST).map(each => each % size);
    const isDue = and(eq(verses.tradition, tradition), inArray(verses.position, positions));

    imported.set(
      tradition,
      await me.db.select().from(verses).where(isDue).orderBy(verses.position),
    );
  }

  return TRADITIONS.flatMap(
    tradition =>
      imported.get(tradition)?.map(verse => toVerse(verse, language)) ??
      bundledVerses(tradition, language),
  );
}

/** With no verses, the tradition goes back to its bundled ones. */
export async function replaceVerses(
  owner: Queries,
  tradition: Tradition,
  newVerses: NewVerse[],
): Promise<void> {
  const rows = newVerses.map((verse, position) => ({ ...verse, tradition, position }));

  await owner.transaction(async db => {
    // Two imports at once would both insert a first verse.
    await db.execute(sql`lock table ${verses} in exclusive mode`);
    await db.delete(verses).where(eq(verses.tradition, tradition));

    for (const batch of chunk(rows, BATCH_SIZE)) await db.insert(verses).values(batch);
  });
}

function toVerse(verse: StoredVerse, language: Language): Verse {
  const hindi = language === 'hi' ? verse : undefined;

  return {
    tradition: verse.tradition,
    reference: hindi?.reference_hi ?? verse.reference,
    text: hindi?.meaning_hi ?? verse.meaning,
    original: verse.original ?? undefined,
    transliteration: verse.transliteration ?? undefined,
    credit: verse.credit,
  };
}
