import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors } from '../theme/tokens';

/** The one gradient card that leads a screen. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const gradientId = useId();

  return (
    <View className="overflow-hidden rounded-3xl">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors['hero-start']} />
            <Stop offset="1" stopColor={colors['hero-end']} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="gap-3 p-5">{children}</View>
    </View>
  );
}
