import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Whatever can be tapped: a button to screen readers, and it shrinks a little under the thumb. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      className={clsx(
        'scale-100 transition-transform duration-press active:scale-pressed',
        className,
      )}
    />
  );
}
