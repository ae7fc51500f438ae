import type { Measure } from '@tapri/contract';
import { mean, round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@shared/components/Card';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { fromDay } from '@shared/utils/days';

import { Chart } from './Chart';
import { DayReadout } from './DayReadout';
import type { Point } from './plot';

interface Props {
  measure: Measure;
  points: Point[];
  today: string;
  /** Controls beside the title. */
  children?: ReactNode;
}

export function ChartCard({ measure, points, today, children }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [selectedDay, setSelectedDay] = useState<string>();

  const title = t(`vitals.measures.${measure}`);
  const selected = points.find(point => point.day === selectedDay);
  const values = points.flatMap(point => point.value ?? []);

  function amountOf(count: number | undefined): string {
    if (count === undefined) return t('vitals.charts.noCheckIn');

    return t(`vitals.amounts.${measure}`, { count });
  }

  function labelOf({ day, value }: Point): string {
    return t('vitals.charts.dayLabel', {
      measure: title,
      day: dates.day(fromDay(day)),
      amount: amountOf(value),
    });
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <View>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {values.length > 0
              ? t('vitals.charts.average', { amount: amountOf(round(mean(values), 1)) })
              : t('vitals.charts.nothingInSpan')}
          </Text>
        </View>
        {children}
      </View>

      <Chart
        measure={measure}
        points={points}
        today={today}
        selectedDay={selected?.day}
        labelOf={labelOf}
        onSelect={setSelectedDay}
      />

      {selected && (
        <DayReadout
          point={selected}
          points={points}
          amount={amountOf(selected.value)}
          onSelect={setSelectedDay}
        />
      )}
    </Card>
  );
}
