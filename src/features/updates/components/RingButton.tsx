import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { colors } from '@shared/theme/tokens';

interface Props {
  name: string;
  label: string;
  isUnseen?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RingButton({ name, label, isUnseen, onPress, children }: Props): ReactNode {
  const gradientId = useId();

  return (
    <Touchable aria-label={label} onPress={onPress} className="w-[72px] items-center gap-1">
      <View className="h-16 w-16 items-center justify-center">
        <Svg width={64} height={64} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.pink} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={32}
            cy={32}
            r={30}
            fill="none"
            stroke={isUnseen ? `url(#${gradientId})` : colors.highest}
            strokeWidth={isUnseen ? 3 : 2}
          />
        </Svg>
        {children}
      </View>
      <Text
        variant={isUnseen ? 'badge' : 'caption'}
        color={isUnseen ? 'text' : 'secondary'}
        numberOfLines={1}
      >
        {name}
      </Text>
    </Touchable>
  );
}
