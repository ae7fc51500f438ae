import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Text } from '@shared/components/Text';
import { colors } from '@shared/theme/tokens';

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

  return (
    <View className="gap-3">
      <ChaiGlass />
      <Text role="heading" variant="hero" maxFontSizeMultiplier={1.2}>
        {t('auth.headline')}
        {'\n'}
        <Text variant="hero" color="accent">
          {t('auth.headlineEnd')}
        </Text>
      </Text>
      <Text color="secondary">{t('auth.pitch')}</Text>
    </View>
  );
}

/** Tapri's mark: a glass of chai that is also a speech bubble. */
function ChaiGlass(): ReactNode {
  return (
    <Svg width={88} height={96} viewBox="0 0 88 96">
      <Path
        d="M36 6c5 6-5 10 0 17M52 6c5 6-5 10 0 17"
        fill="none"
        stroke={colors.pink}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M21 32h46l-6 42H39L25 84l2-12z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {[34, 44, 54].map(x => (
        <Circle key={x} cx={x} cy={52} r={3.4} fill={colors['on-accent']} />
      ))}
    </Svg>
  );
}
