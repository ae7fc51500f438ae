import { predictNextStart, type CycleLog } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { fromDay } from '@shared/utils/days';

import { daysBetween } from '../../store/days';

export function Prediction({ logs, today }: { logs: CycleLog[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const start = predictNextStart(logs);

  function distanceTo(day: string): string {
    const count = daysBetween(today, day);

    if (count === 0) return t('vitals.cycle.dueToday');
    if (count > 0) return t('vitals.cycle.dueIn', { count });
    return t('vitals.cycle.overdue', { count: -count });
  }

  return (
    <View className="shrink grow gap-0.5">
      <Text variant="overline" color="secondary">
        {t('vitals.cycle.nextPeriod')}
      </Text>
      <Text variant="title">
        {start
          ? t('vitals.cycle.around', { date: dates.date(fromDay(start)) })
          : t('vitals.cycle.logMore')}
      </Text>
      <Text variant="detail" color="secondary">
        {start ? distanceTo(start) : t('vitals.cycle.logMoreHint')}
      </Text>
    </View>
  );
}
