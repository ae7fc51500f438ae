import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';

import { colors } from '../theme/tokens';

const SIDE = 220;
// The standard asks for a margin of four squares.
const MARGIN = 4;

interface Props {
  value: string;
  /** What a screen reader says in its place. */
  label: string;
}

/** Dark on light, since many scanners cannot read the reverse. */
export function QrCode({ value, label }: Props): ReactNode {
  const { size, path } = useMemo(() => draw(value), [value]);

  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-card bg-text">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.ground} />
      </Svg>
    </View>
  );
}

function draw(value: string): { size: number; path: string } {
  const { size, data } = encode(value, { ecc: 'M', border: MARGIN });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return { size, path: squares.join('') };
}
