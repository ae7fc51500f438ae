import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '../theme/tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The bare text input in the app's type and colours. Its parent draws the box. */
export function Input({ className, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...props}
      className={clsx('min-w-0 flex-1 px-0 py-3 font-body text-[16px] text-text', className)}
    />
  );
}
