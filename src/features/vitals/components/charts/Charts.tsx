import { MEASURES } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@shared/components/Chip';
import { EmptyState } from '@shared/components/EmptyState';

import { DAYS_KEPT, daysUpTo } from '../../store/days';
import { checkInOn, type HealthState } from '../../store/healthState';
import { ChartCard } from './ChartCard';
import { WEEK } from './plot';

/** A chart for each measure. The span that is chosen on the first holds for all. */
export function Charts({ health, today }: { health: HealthState; today: string }): ReactNode {
  const { t } = useTranslation();
  const [span, setSpan] = useState(WEEK);
  const days = daysUpTo(today, DAYS_KEPT);

  if (!days.some(day => checkInOn(health, day))) {
    return (
      <EmptyState
        icon="insights"
        title={t('vitals.charts.emptyTitle')}
        hint={t('vitals.charts.emptyHint')}
      />
    );
  }

  return MEASURES.map((measure, index) => (
    <ChartCard
      key={measure}
      measure={measure}
      today={today}
      points={days.slice(-span).map(day => ({ day, value: checkInOn(health, day)?.[measure] }))}
    >
      {index === 0 && (
        <ChipRow
          options={[WEEK, DAYS_KEPT]}
          selected={span}
          labelOf={count => t('vitals.charts.span', { count })}
          onSelect={setSpan}
        />
      )}
    </ChartCard>
  ));
}
