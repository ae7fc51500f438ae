import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldText {
  label: string;
  /** For a field whose purpose the screen already shows. Screen readers still get the label. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends FieldText {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, box and message that every kind of field shares. */
export function FieldFrame({
  label,
  hidesLabel,
  hint,
  error,
  isFocused,
  children,
}: Props): ReactNode {
  const restingBorder = isFocused ? 'border-accent' : 'border-raised';

  return (
    <View className="gap-2">
      {!hidesLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-14 flex-row items-center gap-2 rounded-card border-2 bg-surface px-4',
          error ? 'border-danger' : restingBorder,
        )}
      >
        {children}
      </View>
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        hint !== undefined && (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
