import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinnedMap, type PickedPlace } from '@features/places';
import { Text } from '@shared/components/Text';

const STREET_SPAN = 0.005;

/** The exact point that a card is about to share. */
export function DropPreview({ drop }: { drop: PickedPlace }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-3 px-4 pb-2">
      <PinnedMap
        start={drop}
        span={STREET_SPAN}
        onMove={noop}
        className="pointer-events-none h-44"
      />
      <Text color="secondary">
        {t(drop.source === 'device' ? 'rides.card.isHere' : 'rides.card.isPin')}
      </Text>
    </View>
  );
}
