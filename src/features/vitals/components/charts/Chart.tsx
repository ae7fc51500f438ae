import type { Measure } from '@tapri/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { colors } from '@shared/theme/tokens';

import { MEASURE_LOOKS } from '../measureLooks';
import { BarPlot } from './BarPlot';
import { DayAxis } from './DayAxis';
import { LinePlot } from './LinePlot';
import { columnsFor, PLOT_HEIGHT, type Point } from './plot';

const PLOTS = { sleep_h: BarPlot, mood: LinePlot, energy: LinePlot, water_glasses: BarPlot };

interface Props {
  measure: Measure;
  points: Point[];
  today: string;
  selectedDay: string | undefined;
  labelOf: (point: Point) => string;
  onSelect: (day: string | undefined) => void;
}

/** A drawing over a row of buttons, one a day. Their labels are what a screen reader gets. */
export function Chart({
  measure,
  points,
  today,
  selectedDay,
  labelOf,
  onSelect,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const columns = columnsFor(points, width);
  const Plot = PLOTS[measure];

  return (
    <View
      className="flex-row"
      style={{ height: PLOT_HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {points.map(point => (
        <Pressable
          key={point.day}
          role="button"
          aria-label={labelOf(point)}
          onPress={() => onSelect(point.day === selectedDay ? undefined : point.day)}
          className={clsx(
            'flex-1 rounded-lg active:bg-raised',
            point.day === selectedDay ? 'bg-raised' : 'bg-transparent',
          )}
        />
      ))}

      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg width={width} height={PLOT_HEIGHT}>
          <Plot
            points={points}
            columns={columns}
            color={colors[MEASURE_LOOKS[measure].color]}
            highlightedDay={selectedDay ?? today}
          />
          <DayAxis columns={columns} />
        </Svg>
      </View>
    </View>
  );
}
