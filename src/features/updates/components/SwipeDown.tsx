import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const START_DISTANCE = 16;
const CLOSE_DISTANCE = 120;

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** Follows a thumb downwards, and closes when let go far enough. */
export function SwipeDown({ onClose, children }: Props): ReactNode {
  const drop = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const swipe = usePanGesture({
    activeOffsetY: START_DISTANCE,
    onUpdate: event => {
      'worklet';
      drop.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && drop.get() > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else drop.set(withTiming(0));
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}
