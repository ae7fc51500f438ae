import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fromDay } from '@shared/utils/days';

import { middleOf, PLOT_HEIGHT, WEEK, type PlotProps } from './plot';
import { PlotLabel } from './PlotLabel';

const BASELINE = PLOT_HEIGHT - 5;
// The first label sits a few days in, so that it and the last stay inside the plot.
const FIRST_DATED_COLUMN = 4;

/** Names every day of a week, and every seventh day of a month. */
export function DayAxis({ columns }: Pick<PlotProps, 'columns'>): ReactNode {
  const { t } = useTranslation();
  const days = columns.domain();
  const isWeek = days.length <= WEEK;

  function nameOf(day: string): string {
    if (day === days.at(-1)) return t('common.today');

    return format(fromDay(day), isWeek ? 'EEE' : 'd MMM');
  }

  return days
    .filter((_day, column) => isWeek || column % WEEK === FIRST_DATED_COLUMN)
    .map(day => (
      <PlotLabel key={day} x={middleOf(columns, day)} y={BASELINE}>
        {nameOf(day)}
      </PlotLabel>
    ));
}
