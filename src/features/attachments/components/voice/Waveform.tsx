import { WAVEFORM_BARS, WAVEFORM_PEAK } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const LOWEST_BAR = 4;
const TALLEST_BAR = 28;

export const WAVEFORM_WIDTH = WAVEFORM_BARS * 5;

/** `played` runs from 0 to 1. */
export function Waveform({ bars, played = 0 }: { bars: number[]; played?: number }): ReactNode {
  return (
    <View
      className="pointer-events-none h-11 flex-row items-center justify-between"
      style={{ width: WAVEFORM_WIDTH }}
    >
      {bars.map((level, index) => (
        <View
          key={index}
          className={clsx(
            'w-[3px] rounded-full',
            index < played * bars.length ? 'bg-accent' : 'bg-secondary',
          )}
          style={{ height: Math.max(LOWEST_BAR, (TALLEST_BAR * level) / WAVEFORM_PEAK) }}
        />
      ))}
    </View>
  );
}
