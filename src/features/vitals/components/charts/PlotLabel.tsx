import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { colors, fonts } from '@shared/theme/tokens';

export function PlotLabel(props: TextProps): ReactNode {
  return (
    <Text
      fill={colors.secondary}
      fontFamily={fonts.body}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}
