import { useState, type ReactNode } from 'react';

import { FieldFrame, type FieldText } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface FieldProps extends InputProps, FieldText {
  prefix?: string;
  trailing?: ReactNode;
}

export function Field({
  label,
  hidesLabel,
  hint,
  error,
  prefix,
  trailing,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      hidesLabel={hidesLabel}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {prefix !== undefined && <Text color="secondary">{prefix}</Text>}
      <Input
        {...input}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}
