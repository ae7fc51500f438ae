import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useGuardedPress } from '../hooks/useTapGuard';

/** A `Pressable` that takes a double tap as one. It is for rows, which do not shrink when pressed. */
export function TapArea(props: PressableProps): ReactNode {
  return <Pressable {...props} {...useGuardedPress(props)} />;
}
