import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM = 5;
const STEP_ZOOM = 2.5;
export const SWIPE_DISTANCE = 64;

export function toggleZoom(zoom: SharedValue<number>): void {
  'worklet';
  zoom.set(withTiming(zoom.get() > 1 ? 1 : STEP_ZOOM));
}

interface Props {
  zoom: SharedValue<number>;
  /** 1 is on to the next picture, and -1 is back. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to look around. Unzoomed, a sideways drag is a swipe. */
export function Zoomable({ zoom, onSwipe, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pull = useSharedValue(0);

  function withinEdges(offset: number, side: number, scale: number): number {
    'worklet';
    const slack = (side * (scale - 1)) / 2;
    return clamp(offset, -slack, slack);
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      zoom.set(clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM));
    },
  });
  const drag = usePanGesture({
    onUpdate: event => {
      'worklet';
      x.set(withinEdges(x.get() + event.changeX, width, zoom.get()));
      y.set(withinEdges(y.get() + event.changeY, height, zoom.get()));
      pull.set(zoom.get() === 1 && event.numberOfPointers === 1 ? pull.get() + event.changeX : 0);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(pull.get()) >= SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(pull.get()));
      pull.set(withTiming(0));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      toggleZoom(zoom);
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width, zoom.get()) + pull.get() },
      { translateY: withinEdges(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
