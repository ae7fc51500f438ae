import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@shared/theme/tokens';

// A player reports four times a second, and the bar glides from one report to the next.
const GLIDE = { duration: 250, easing: Easing.linear };
const FILL = { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' };

/** How much has played, from 0 to 1. */
export function PlaybackBar({ share }: { share: number }): ReactNode {
  const played = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(share, GLIDE) }] }));

  return (
    <View className="h-[3px] grow overflow-hidden rounded-full bg-text/30">
      <Animated.View style={[FILL, played]} />
    </View>
  );
}
