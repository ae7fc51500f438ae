import type { WeatherHour } from '@tapri/contract';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { colors } from '@shared/theme/tokens';

import type { Report } from '../hooks/useWeather';
import { HourColumn } from './HourColumn';

const COLUMN_WIDTH = 52;
const CURVE_HEIGHT = 88;
const DOT_RADIUS = 5;
const CURVE_MARGIN = 2 * DOT_RADIUS;

interface Props {
  report: Report;
  selected: WeatherHour;
  onSelect: (hour: WeatherHour) => void;
}

/** A column for each hour, with the temperature curve drawn across the foot of them all. */
export function HourChart({ report, selected, onSelect }: Props): ReactNode {
  const columnWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const hours = [report.current, ...report.hours];
  const temperatures = hours.map(hour => hour.temperature_c);

  const scale = scaleLinear(
    [Math.min(...temperatures), Math.max(...temperatures)],
    [CURVE_HEIGHT - CURVE_MARGIN, CURVE_MARGIN],
  );
  const xOf = (hour: WeatherHour): number => (hours.indexOf(hour) + 0.5) * columnWidth;
  const yOf = (hour: WeatherHour): number => scale(hour.temperature_c);
  const curve = line(xOf, yOf).curve(curveMonotoneX)(hours) ?? '';

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="p-2">
        <View role="radiogroup" className="flex-row">
          {hours.map(hour => (
            <HourColumn
              key={hour.time}
              report={report}
              hour={hour}
              width={columnWidth}
              curve={{ above: yOf(hour), below: CURVE_HEIGHT - yOf(hour) + DOT_RADIUS }}
              isSelected={hour === selected}
              onPress={() => onSelect(hour)}
            />
          ))}

          <View className="pointer-events-none absolute bottom-0">
            <Svg width={hours.length * columnWidth} height={CURVE_HEIGHT}>
              <Path
                d={curve}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
              <Circle cx={xOf(selected)} cy={yOf(selected)} r={DOT_RADIUS} fill={colors.accent} />
            </Svg>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
