import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { colors } from '@shared/theme/tokens';

import { middleOf, PLOT_BOTTOM, PLOT_TOP, WEEK, type PlotProps } from './plot';
import { PlotLabel } from './PlotLabel';

const STUB_HEIGHT = 4;
const SHARE_OF_COLUMN = 0.62;

export function BarPlot({ points, columns, color, highlightedDay }: PlotProps): ReactNode {
  const highest = Math.max(1, ...points.map(point => point.value ?? 0));
  const heightOf = scaleLinear([0, highest], [0, PLOT_BOTTOM - PLOT_TOP]);
  const width = columns.bandwidth() * SHARE_OF_COLUMN;

  return points.map(({ day, value }) => {
    const middle = middleOf(columns, day);
    const height = Math.max(STUB_HEIGHT, heightOf(value ?? 0));
    const isGap = value === undefined;

    return (
      <G key={day}>
        <Rect
          x={middle - width / 2}
          y={PLOT_BOTTOM - height}
          width={width}
          height={height}
          rx={Math.min(width / 3.5, height / 2)}
          fill={isGap ? colors.highest : color}
          opacity={isGap || day === highlightedDay ? 1 : 0.55}
        />
        {!isGap && points.length <= WEEK && (
          <PlotLabel x={middle} y={PLOT_BOTTOM - height - 7}>
            {String(value)}
          </PlotLabel>
        )}
      </G>
    );
  });
}
