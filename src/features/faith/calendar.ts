import type { Festival, Tradition, Verse } from '@tapri/contract';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { fromDay, toDay } from '@shared/utils/days';

const FIRST_DAY = '1970-01-01';

/** The traditions take turns by day, and each goes through all its verses before it repeats. */
export function verseFor(today: Date, verses: Verse[], traditions: Tradition[]): Verse | undefined {
  const dayNumber = differenceInCalendarDays(today, fromDay(FIRST_DAY));
  const tradition = traditions[dayNumber % traditions.length];
  const ownVerses = verses.filter(verse => verse.tradition === tradition);

  return ownVerses[Math.floor(dayNumber / traditions.length) % ownVerses.length];
}

/** From today, for one year. */
export function upcoming(today: Date, festivals: Festival[], traditions: Tradition[]): Festival[] {
  const [from, until] = [toDay(today), toDay(addYears(today, 1))];

  return festivals.filter(
    ({ tradition, date }) => traditions.includes(tradition) && date >= from && date < until,
  );
}
