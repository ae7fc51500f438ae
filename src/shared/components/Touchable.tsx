import { cssInterop } from 'nativewind';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

// Not a `transition-*` class: on a phone NativeWind would then animate the whole style and never
// unset a property, so a button that was disabled once would stay dim.
const TRANSITION = { transitionProperty: 'transform', transitionDuration: 120 } as const;
const AT_REST = { ...TRANSITION, transform: [{ scale: 1 }] };
const PRESSED = { ...TRANSITION, transform: [{ scale: 0.96 }] };

const AnimatedPressable = createAnimatedComponent(Pressable);
cssInterop(AnimatedPressable, { className: 'style' });

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: a button to screen readers, and it shrinks a little under the thumb. */
export function Touchable({ style, onPressIn, onPressOut, ...props }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, isPressed ? PRESSED : AT_REST]}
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
