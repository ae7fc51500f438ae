import type { Point } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Text } from '@shared/components/Text';

import { usePinnedPlace } from '../hooks/usePlaces';
import type { PickedPlace } from '../pickedPlace';
import { PinnedMap } from './PinnedMap';

const ALL_OF_INDIA = { start: { lat: 21.15, lng: 79.09 }, span: 30 };
const NEIGHBOURHOOD_SPAN = 0.03;

interface Props {
  start?: Point;
  onPick: (place: PickedPlace) => void;
}

/** The map moves under a pin that stays at its centre. */
export function PinView({ start, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const firstView = start ? { start, span: NEIGHBOURHOOD_SPAN } : ALL_OF_INDIA;
  const [centre, setCentre] = useState(firstView.start);
  const place = usePinnedPlace(centre);

  return (
    <>
      <PinnedMap {...firstView} onMove={setCentre} className="mx-4 flex-1" />

      <Footer>
        <View className="pt-2">
          <Text aria-live="polite" variant="strong" numberOfLines={1}>
            {place?.name ?? t('places.pinnedSpot')}
          </Text>
          <Text variant="detail" color="secondary">
            {t('places.mapHint')}
          </Text>
        </View>
        <Button
          label={t('places.usePin')}
          size="large"
          isBusy={!place}
          onPress={() => place && onPick(place)}
        />
      </Footer>
    </>
  );
}
