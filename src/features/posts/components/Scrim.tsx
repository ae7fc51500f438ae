import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@shared/theme/tokens';

/** Shades the top and foot of a full-screen picture, so that words stay readable over it. */
export const Scrim = memo(function Scrim(): ReactNode {
  const gradientId = useId();

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={colors.ground} stopOpacity={0.7} />
            <Stop offset="0.3" stopColor={colors.ground} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.ground} stopOpacity={0} />
            <Stop offset="0.82" stopColor={colors.ground} stopOpacity={0.75} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
