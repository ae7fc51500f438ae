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

const MAX_ZOOM = 5;
const STEP_ZOOM = 2.5;

export function toggleZoom(zoom: SharedValue<number>): void {
  'worklet';
  zoom.set(withTiming(zoom.get() > 1 ? 1 : STEP_ZOOM));
}

interface Props {
  zoom: SharedValue<number>;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ zoom, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const x = useSharedValue(0);
  const y = useSharedValue(0);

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
      { translateX: withinEdges(x.get(), width, zoom.get()) },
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
