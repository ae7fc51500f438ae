import { addYears } from 'date-fns/addYears';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@shared/components/DateField';
import { TimeField } from '@shared/components/TimeField';
import { useErrorText } from '@shared/i18n/useErrorText';
import { fromDay, toDay } from '@shared/utils/days';

import type { PlanControl } from '../hooks/usePlanForm';

export function StartFields({ control }: { control: PlanControl }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'starts_at' });
  const start = new Date(value);

  function change(day: Date, time: Date): void {
    onChange(set(day, { hours: time.getHours(), minutes: time.getMinutes() }).toISOString());
  }

  return (
    <>
      <DateField
        label={t('cards.plan.day')}
        day={toDay(start)}
        latestDay={toDay(addYears(new Date(), 1))}
        onChange={day => change(fromDay(day), start)}
      />
      <TimeField
        label={t('cards.plan.time')}
        time={start}
        error={error && errorText(error.message)}
        onChange={time => change(start, time)}
      />
    </>
  );
}
