import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedPlace } from '@features/places';
import { Card } from '@shared/components/Card';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

const ROWS = [
  { end: 'pickup', icon: 'my-location', color: 'success' },
  { end: 'drop', icon: 'place', color: 'pink' },
] as const;

export type End = 'pickup' | 'drop';
export type Ends = Partial<Record<End, PickedPlace>>;

interface Props {
  ends: Ends;
  onChange: (end: End) => void;
  onSwap: () => void;
}

export function TripCard({ ends, onChange, onSwap }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        {ROWS.map(({ end, icon, color }) => (
          <Touchable
            key={end}
            className="min-h-11 flex-row items-center gap-3"
            onPress={() => onChange(end)}
          >
            <Icon name={icon} size={20} color={color} />
            <View className="flex-1">
              <Text variant="caption" color="secondary">
                {t(`rides.ends.${end}`)}
              </Text>
              <Text variant="strong" color={ends[end] ? 'text' : 'accent'} numberOfLines={2}>
                {ends[end]?.name ?? t(`rides.unset.${end}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>

      <IconButton
        icon="swap-vert"
        variant="tonal"
        label={t('rides.swap')}
        disabled={!ends.pickup && !ends.drop}
        onPress={onSwap}
      />
    </Card>
  );
}
