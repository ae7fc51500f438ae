import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@shared/components/FormField';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function UpiIdField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      {...props}
      label={t('bills.upiId.label')}
      hint={t('bills.upiId.hint')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
