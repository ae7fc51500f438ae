import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@shared/components/Field';

import type { SignInValues } from '../hooks/useSignInForm';

export const SIGN_IN_METHODS = ['phone', 'email'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

const KEYPADS = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email' },
} as const;

interface Props {
  control: Control<SignInValues>;
  method: SignInMethod;
  onSubmit: () => void;
}

export function IdentifierField({ control, method, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'identifier' });
  const assumesIndia = method === 'phone' && !field.value.trimStart().startsWith('+');

  return (
    <Field
      {...KEYPADS[method]}
      hidesLabel
      label={t(`auth.${method}.label`)}
      placeholder={t(`auth.${method}.label`)}
      prefix={assumesIndia ? '+91' : undefined}
      error={fieldState.error && t(`errors.invalid_${method}`)}
      autoCapitalize="none"
      autoCorrect={false}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
