import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_DISTANCE } from './Zoomable';

// A drag down there belongs to the player's seek bar.
const CONTROLS_HEIGHT = 120;

interface Props {
  /** 1 is on to the next picture, and -1 is back. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Lets a video be swiped aside like a photo. */
export function Swipeable({ onSwipe, children }: Props): ReactNode {
  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    hitSlop: { bottom: -CONTROLS_HEIGHT },
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
