import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@shared/components/Icon';
import { useDevice } from '@shared/device/useDevice';

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
const START_DISTANCE = 12;
const BACK_GESTURE_EDGE = 28;

const ARROW_PLACE = {
  position: 'absolute',
  left: 16,
  top: 0,
  bottom: 0,
  justifyContent: 'center',
} as const;

interface Props {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: Props): ReactNode {
  const { tick } = useDevice().haptics;
  const distance = useSharedValue(0);

  // A finger that moves up, down or left first is scrolling, and the left edge is for going back.
  const swipe = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: START_DISTANCE,
    failOffsetX: -START_DISTANCE,
    failOffsetY: [-START_DISTANCE, START_DISTANCE],
    hitSlop: { left: -BACK_GESTURE_EDGE },
    onUpdate: ({ translationX }) => {
      'worklet';
      if (distance.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE) scheduleOnRN(tick);
      distance.set(clamp(translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: 150 }));
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const arrowStyle = useAnimatedStyle(() => ({ opacity: distance.get() / MAX_DISTANCE }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[ARROW_PLACE, arrowStyle]}>
          <Icon name="reply" color="accent" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
