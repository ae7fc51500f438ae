import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

// No `transition-*` class: on a phone NativeWind would hand the whole style to Reanimated, which
// never unsets a property, so a button that was disabled once would stay dim.
const PRESS = 'scale-100 active:scale-pressed';

/** Whatever can be tapped: a button to screen readers, and it shrinks a little under the thumb. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return <Pressable role="button" {...props} className={clsx(PRESS, className)} />;
}
