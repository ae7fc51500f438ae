import { createContext, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import type { TapGuard, Touch } from '../utils/doubleTap';
import { useProvided } from './useProvided';

type PressHandlers = Pick<PressableProps, 'onPress' | 'onPressIn'>;

export const TapGuardContext = createContext<TapGuard | null>(null);

export function useTapGuard(): TapGuard {
  return useProvided(TapGuardContext);
}

/** A pressable's handlers, deaf to the second half of a double tap. */
export function useGuardedPress({ onPress, onPressIn }: PressHandlers): PressHandlers {
  const guard = useTapGuard();
  const touch = useRef<Touch>(undefined);

  function pressIn(event: GestureResponderEvent): void {
    touch.current = event.nativeEvent;
    onPressIn?.(event);
  }

  function press(event: GestureResponderEvent): void {
    // A screen reader presses without a touch.
    const isAdmitted = !touch.current || guard.admits(touch.current);

    touch.current = undefined;
    if (isAdmitted) onPress?.(event);
  }

  return { onPressIn: pressIn, onPress: press };
}
