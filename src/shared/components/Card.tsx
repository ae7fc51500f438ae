import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ className, onPress, ...props }: Props): ReactNode {
  const classes = clsx('rounded-card bg-surface p-4', className);

  if (onPress) return <Touchable {...props} onPress={onPress} className={classes} />;
  return <View {...props} className={classes} />;
}
