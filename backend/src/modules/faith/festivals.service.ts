import { TRADITIONS, type Festival, type Language, type Tradition } from '@tapri/contract';
import { sortBy } from 'es-toolkit';

import type { ServerOptions } from '../../context';
import { FESTIVAL_DATES, LAST_GAZETTED_DAY } from './festivals.data';

const WARNING_MONTHS = 6;

/** In date order. Without a year, it lists every year in the table. */
export function listFestivals(language: Language, year = ''): Festival[] {
  const festivals = TRADITIONS.flatMap(tradition => festivalsOf(tradition, language));
  const inYear = festivals.filter(({ date }) => date.startsWith(year));

  return sortBy(inYear, ['date']);
}

export async function warnOfFewFestivals(
  { logger }: Pick<ServerOptions, 'logger'>,
  now = new Date(),
): Promise<void> {
  const lastDay = listFestivals('en').at(-1)?.date ?? '';
  const horizon = new Date(now);
  horizon.setUTCMonth(horizon.getUTCMonth() + WARNING_MONTHS);

  if (lastDay < horizon.toISOString()) {
    logger.warn('the festival table has under six months left', { lastDay });
  }
}

function festivalsOf(tradition: Tradition, language: Language): Festival[] {
  return FESTIVAL_DATES[tradition].flatMap(({ dates, ...names }) =>
    dates.map(date => ({
      name: names[language],
      date,
      tradition,
      is_expected: isExpected(tradition, date),
    })),
  );
}

/** Muslim dates wait on the moon, and Christian ones follow a fixed rule. */
function isExpected(tradition: Tradition, date: string): boolean {
  if (tradition === 'muslim') return true;

  return tradition !== 'christian' && date > LAST_GAZETTED_DAY;
}
