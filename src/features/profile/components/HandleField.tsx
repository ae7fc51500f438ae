import type { NewProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@shared/components/FormField';
import { Icon } from '@shared/components/Icon';

import { useHandleAvailability } from '../hooks/useHandleAvailability';

export function HandleField({ control }: { control: Control<NewProfile> }): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useHandleAvailability(useWatch({ control, name: 'handle' }));

  return (
    <FormField
      control={control}
      name="handle"
      label={t('profile.handle')}
      hint={t('profile.handleHint')}
      error={isAvailable === false ? t('errors.handle_taken') : undefined}
      prefix="@"
      trailing={
        isAvailable && (
          <Icon name="check-circle" color="success" label={t('profile.handleAvailable')} />
        )
      }
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
