import type { CycleLog } from '@tapri/contract';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useAppNavigation } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { useSymptomLabel } from '../../hooks/useSymptomLabel';

// Older periods are reached through the calendar.
const PERIODS_LISTED = 12;

export function PeriodHistory({ logs }: { logs: CycleLog[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const symptomLabel = useSymptomLabel();
  if (logs.length === 0) return null;

  function datesOf({ start_date, end_date }: CycleLog): string {
    const start = fromDay(start_date);
    if (!end_date) return t('vitals.cycle.started', { start: format(start, 'd MMM yyyy') });

    return t('vitals.cycle.range', {
      start: format(start, 'd MMM'),
      end: format(fromDay(end_date), 'd MMM yyyy'),
    });
  }

  return (
    <Section title={t('vitals.cycle.history')}>
      <RowGroup>
        {logs.slice(0, PERIODS_LISTED).map(log => (
          <ListRow
            key={log.id}
            title={datesOf(log)}
            subtitle={log.symptoms.map(symptomLabel).join(', ') || undefined}
            trailing={<Icon name="chevron-right" color="secondary" />}
            onPress={() => navigation.navigate('Period', { day: log.start_date })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
