import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { colors, type Color } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

const SIDE = 96;
const ICON = { size: 24, left: 36, top: 41 };

interface Props {
  size?: number;
  color?: Color;
  /** Shown on the glass in place of its three dots. */
  icon?: IconName;
  isSteaming?: boolean;
}

/** Tapri's mark: a glass of chai that is also a speech bubble. */
export function ChaiGlass({
  size = SIDE,
  color = 'accent',
  icon,
  isSteaming = true,
}: Props): ReactNode {
  const scale = size / SIDE;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`-4 0 ${SIDE} ${SIDE}`}>
        {isSteaming && (
          <Path
            d="M36 6c5 6-5 10 0 17M52 6c5 6-5 10 0 17"
            fill="none"
            stroke={colors[color === 'pink' ? 'accent' : 'pink']}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        <Path
          d="M21 32h46l-6 42H39L25 84l2-12z"
          fill={colors[color]}
          stroke={colors[color]}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        {!icon &&
          [34, 44, 54].map(x => (
            <Circle key={x} cx={x} cy={52} r={3.4} fill={colors['on-accent']} />
          ))}
      </Svg>
      {icon && (
        <View className="absolute" style={{ left: ICON.left * scale, top: ICON.top * scale }}>
          <Icon name={icon} size={ICON.size * scale} color="on-accent" />
        </View>
      )}
    </View>
  );
}
