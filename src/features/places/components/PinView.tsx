import type { Point } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/useDevice';

import { usePinnedPlace } from '../hooks/usePlaces';
import type { PickedPlace } from '../pickedPlace';

const ALL_OF_INDIA = { start: { lat: 21.15, lng: 79.09 }, span: 30 };
const NEIGHBOURHOOD_SPAN = 0.03;
const PIN_SIZE = 48;

// The tip of the icon is this far below its centre.
const PIN_TIP = (PIN_SIZE * 10) / 24;

interface Props {
  start?: Point;
  onPick: (place: PickedPlace) => void;
}

/** The map moves under a pin that stays at its centre. */
export function PinView({ start, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useDevice();
  const firstView = start ? { start, span: NEIGHBOURHOOD_SPAN } : ALL_OF_INDIA;
  const [centre, setCentre] = useState(firstView.start);
  const place = usePinnedPlace(centre);

  return (
    <>
      <View className="mx-4 flex-1 items-center justify-center overflow-hidden rounded-card bg-surface">
        {PinMap && <PinMap {...firstView} onMove={setCentre} />}
        <View className="pointer-events-none" style={{ bottom: PIN_TIP }}>
          <Icon name="place" size={PIN_SIZE} color="pink" />
        </View>
      </View>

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
