import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Gradient } from '../theme/tokens';
import { GradientFill } from './GradientFill';

interface Props {
  gradient?: Gradient;
  isCompact?: boolean;
  children: ReactNode;
}

/** The one gradient card that leads a screen. */
export function HeroCard({ gradient = 'dusk', isCompact, children }: Props): ReactNode {
  return (
    <View className="overflow-hidden rounded-3xl">
      <GradientFill gradient={gradient} />
      <View className={isCompact ? 'px-4 py-3' : 'gap-3 p-5'}>{children}</View>
    </View>
  );
}
