import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Gradient } from '../theme/tokens';
import { GradientFill } from './GradientFill';

interface Props {
  gradient?: Gradient;
  children: ReactNode;
}

/** The one gradient card that leads a screen. */
export function HeroCard({ gradient = 'dusk', children }: Props): ReactNode {
  return (
    <View className="overflow-hidden rounded-3xl">
      <GradientFill gradient={gradient} />
      <View className="gap-3 p-5">{children}</View>
    </View>
  );
}
