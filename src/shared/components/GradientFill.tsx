import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { gradients, type Gradient } from '../theme/tokens';

/** Fills its parent, behind whatever follows it. */
export function GradientFill({ gradient }: { gradient: Gradient }): ReactNode {
  const id = useId();
  const [start, end] = gradients[gradient];

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={start} />
          <Stop offset="1" stopColor={end} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
