import type { CycleLog } from '@tapri/contract';
import { clsx } from 'clsx';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { fromDay, toDay } from '@shared/utils/days';

import { logCovering, predictedDays } from '../../store/cycleDays';
import { CalendarDay, DAY_MARKS, type DayMark } from './CalendarDay';

function weeksOf(month: Date): Date[][] {
  const dates = eachDayOfInterval({ start: startOfWeek(month), end: endOfWeek(endOfMonth(month)) });

  return chunk(dates, 7);
}

export function CycleCalendar({ logs, today }: { logs: CycleLog[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => startOfMonth(fromDay(today)));
  const weeks = weeksOf(month);
  const predicted = predictedDays(logs);

  function markOf(day: string): DayMark | null {
    if (logCovering(logs, day, today)) return 'logged';

    return predicted.includes(day) ? 'predicted' : null;
  }

  function cellFor(date: Date): ReactNode {
    const day = toDay(date);
    if (!isSameMonth(date, month)) return <View key={day} className="flex-1" />;

    return <CalendarDay key={day} day={day} today={today} mark={markOf(day)} />;
  }

  return (
    <View className="rounded-card bg-surface px-1 pb-4 pt-1">
      <View className="flex-row items-center">
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={t('vitals.cycle.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" variant="strong" className="flex-1 text-center">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={t('vitals.cycle.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>

      <View aria-hidden className="flex-row pb-2">
        {weeks[0]?.map(date => (
          <Text
            key={toDay(date)}
            variant="caption"
            color="secondary"
            className="flex-1 text-center"
          >
            {format(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} className="flex-row">
          {week.map(cellFor)}
        </View>
      ))}

      <View aria-hidden className="flex-row flex-wrap justify-center gap-4 pt-1">
        <LegendItem mark="logged" />
        <LegendItem mark="predicted" />
      </View>
    </View>
  );
}

function LegendItem({ mark }: { mark: DayMark }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <View className={clsx('h-4 w-4 rounded-full', DAY_MARKS[mark])} />
      <Text variant="caption" color="secondary">
        {t(`vitals.cycle.${mark}`)}
      </Text>
    </View>
  );
}
