import { TRADITIONS, type Festival, type Tradition } from '@tapri/contract';
import { sortBy } from 'es-toolkit';

import { FESTIVAL_DATES, LAST_GAZETTED_DAY } from './festivals.data';

/** In date order. Without a year, it lists every year in the table. */
export function listFestivals(year = ''): Festival[] {
  const festivals = TRADITIONS.flatMap(festivalsOf).filter(({ date }) => date.startsWith(year));

  return sortBy(festivals, ['date']);
}

function festivalsOf(tradition: Tradition): Festival[] {
  return Object.entries(FESTIVAL_DATES[tradition]).flatMap(([name, dates]) =>
    dates.map(date => ({ name, date, tradition, is_expected: isExpected(tradition, date) })),
  );
}

/** Muslim dates wait on the moon, and Christian ones follow a fixed rule. */
function isExpected(tradition: Tradition, date: string): boolean {
  if (tradition === 'muslim') return true;

  return tradition !== 'christian' && date > LAST_GAZETTED_DAY;
}
