import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useErrorText } from '../i18n/useErrorText';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `Field` bound to a react-hook-form value, with that value's error beside it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorText = useErrorText();

  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error ? errorText(fieldState.error.message) : error}
    />
  );
}
