import type { NewProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@shared/components/FormField';

import { HandleField } from './HandleField';

export function ProfileFields({ control }: { control: Control<NewProfile> }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        control={control}
        name="display_name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <HandleField control={control} />
    </>
  );
}
