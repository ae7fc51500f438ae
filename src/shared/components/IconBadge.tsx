import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Color } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

const FAINT = '2e';

interface Props {
  icon: IconName;
  color?: Color;
  size?: number;
}

/** An icon on a faint square of its own colour. */
export function IconBadge({ icon, color = 'accent', size = 40 }: Props): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: colors[color] + FAINT,
      }}
    >
      <Icon name={icon} color={color} size={size * 0.55} />
    </View>
  );
}
