import { MEASURE_RANGES } from '@tapri/contract';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@shared/theme/tokens';

import { middleOf, PLOT_BOTTOM, PLOT_TOP, WEEK, type PlotProps, type Point } from './plot';

const { min, max } = MEASURE_RANGES.mood;
const yOf = scaleLinear([min, max], [PLOT_BOTTOM - 6, PLOT_TOP - 6]);

/** For the scales of five. The line breaks at a day without a check-in. */
export function LinePlot({ points, columns, color, highlightedDay }: PlotProps): ReactNode {
  const path = line<Point>()
    .defined(point => point.value !== undefined)
    .x(point => middleOf(columns, point.day))
    .y(point => yOf(point.value ?? min))(points);

  return (
    <>
      {range(min, max + 1).map(level => (
        <Line key={level} x1={0} x2="100%" y1={yOf(level)} y2={yOf(level)} stroke={colors.raised} />
      ))}
      {path !== null && <Path d={path} fill="none" stroke={color} strokeWidth={2.5} />}
      {points.map(
        ({ day, value }) =>
          value !== undefined && (
            <Circle
              key={day}
              cx={middleOf(columns, day)}
              cy={yOf(value)}
              r={points.length <= WEEK ? 5 : 3}
              fill={day === highlightedDay ? color : colors.surface}
              stroke={color}
              strokeWidth={2}
            />
          ),
      )}
    </>
  );
}
