import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Summary } from '@shared/cards/cardKind';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

interface Props extends Summary {
  lines?: number;
  /** Comes before the summary, such as a tick or a name. */
  children?: ReactNode;
}

export function SummaryLine({ text, icon, lines = 1, children }: Props): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {children}
      {icon && <Icon name={icon} size={16} color="secondary" />}
      <Text variant="detail" color="secondary" numberOfLines={lines} className="shrink">
        {text}
      </Text>
    </View>
  );
}
