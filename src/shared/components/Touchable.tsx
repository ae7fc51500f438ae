import { cssInterop } from 'nativewind';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

import { useGuardedPress } from '../hooks/useTapGuard';

// Not a `transition-*` class: on a phone NativeWind would then animate the whole style and never
// unset a property, so a button that was disabled once would stay dim.
const TRANSITION = { transitionProperty: 'transform', transitionDuration: 120 } as const;
const AT_REST = { ...TRANSITION, transform: [{ scale: 1 }] };
const PRESSED = { ...TRANSITION, transform: [{ scale: 0.96 }] };

const AnimatedPressable = createAnimatedComponent(Pressable);
cssInterop(AnimatedPressable, { className: 'style' });

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. Otherwise a double tap is one. */
  isRepeatable?: boolean;
}

/** Whatever can be tapped: a button to screen readers, and it shrinks a little under the thumb. */
export function Touchable({ style, isRepeatable, onPressOut, ...props }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const guarded = useGuardedPress(props);
  const { onPress, onPressIn } = isRepeatable ? props : guarded;

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, isPressed ? PRESSED : AT_REST]}
      onPress={onPress}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
    />
  );
}
