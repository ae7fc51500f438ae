import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { ChaiGlass } from '@shared/components/ChaiGlass';
import { Text } from '@shared/components/Text';
import { colors } from '@shared/theme/tokens';

const HEIGHT_FOR_THE_FULL_PITCH = 680;

export function BrandGlow(): ReactNode {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="glow" cx="100%" cy="0%" fx="100%" fy="0%" r="100%">
          <Stop offset="0" stopColor={colors['hero-end']} stopOpacity={0.75} />
          <Stop offset="1" stopColor={colors['hero-end']} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="55%" fill="url(#glow)" />
    </Svg>
  );
}

export function BrandPitch(): ReactNode {
  const { t } = useTranslation();
  const hasRoom = useWindowDimensions().height >= HEIGHT_FOR_THE_FULL_PITCH;
  const variant = hasRoom ? 'hero' : 'display';

  return (
    <View className="gap-3">
      <ChaiGlass size={hasRoom ? undefined : 40} />
      <Text role="heading" variant={variant} maxFontSizeMultiplier={1.2}>
        {t('auth.headline')}
        {'\n'}
        <Text variant={variant} color="accent">
          {t('auth.headlineEnd')}
        </Text>
      </Text>
      <Text color="secondary">{t('auth.pitch')}</Text>
    </View>
  );
}
