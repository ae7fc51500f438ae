import type { NewProfile } from '@tapri/contract';
import { subYears } from 'date-fns/subYears';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@shared/components/DateField';
import { useErrorText } from '@shared/i18n/useErrorText';
import { toDay } from '@shared/utils/days';

const TYPICAL_AGE = 20;

export function BirthDateField({ control }: { control: Control<NewProfile> }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { field, fieldState } = useController({ control, name: 'birth_date' });

  return (
    <DateField
      label={t('profile.birthDate')}
      placeholder={t('profile.birthDatePlaceholder')}
      hint={t('profile.birthDateHint')}
      error={fieldState.error && errorText(fieldState.error.message)}
      day={field.value}
      suggestedDay={toDay(subYears(new Date(), TYPICAL_AGE))}
      onChange={field.onChange}
    />
  );
}
