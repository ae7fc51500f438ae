import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
}

export function ProgressBar({ share, label }: Props): ReactNode {
  const percent = Math.round(share * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-highest"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
