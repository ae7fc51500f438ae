import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { DateField } from '@shared/components/DateField';
import { useErrorText } from '@shared/i18n/useErrorText';

import type { PeriodControl } from '../../hooks/usePeriodForm';

export function PeriodDates({ control }: { control: PeriodControl }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // A change to either date can settle the other's error.
  const start = useController({ control, name: 'start_date', rules: { deps: 'end_date' } });
  const end = useController({ control, name: 'end_date', rules: { deps: 'start_date' } });

  return (
    <>
      <DateField
        label={t('vitals.period.start')}
        placeholder={t('vitals.period.start')}
        error={start.fieldState.error && errorText(start.fieldState.error.message)}
        day={start.field.value}
        suggestedDay={start.field.value}
        onChange={start.field.onChange}
      />
      <View>
        <DateField
          label={t('vitals.period.end')}
          placeholder={t('vitals.period.noEnd')}
          error={end.fieldState.error && errorText(end.fieldState.error.message)}
          day={end.field.value ?? ''}
          suggestedDay={start.field.value}
          onChange={end.field.onChange}
        />
        {end.field.value !== null && (
          <Button
            variant="quiet"
            size="small"
            label={t('vitals.period.clearEnd')}
            onPress={() => end.field.onChange(null)}
            className="mt-1 self-end"
          />
        )}
      </View>
    </>
  );
}
